// STUB
import type { Store } from '../store';

/** Returns a stop function. */
export function startNotificationSync(_store: Store): () => void {
  return () => {};
}
