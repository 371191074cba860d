export type LifecycleState = 'foreground' | 'background';

export interface AppLifecycle {
  /** Calls `listener` on each change of state. Returns a function that unsubscribes. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}
