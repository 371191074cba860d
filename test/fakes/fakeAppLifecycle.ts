import type { AppLifecycle, LifecycleState } from '../../src/services/appLifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  emitState(state: LifecycleState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = new Set<(state: LifecycleState) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitState: (state) => listeners.forEach((listener) => listener(state)),
  };
}
