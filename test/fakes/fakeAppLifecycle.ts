import type { AppLifecycle, LifecycleState } from '../../src/services/appLifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  /** A device never reports one state twice in a row, so a repeat emits the other state first. */
  emitState(state: LifecycleState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = new Set<(state: LifecycleState) => void>();
  let lastState: LifecycleState | null = null;

  function emitState(state: LifecycleState): void {
    if (state === lastState) emitState(state === 'foreground' ? 'background' : 'foreground');
    lastState = state;
    listeners.forEach((listener) => listener(state));
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitState,
  };
}
