import { subscribe } from 'valtio';

import type { Store } from '../store';
import { syncNotifications } from './syncNotifications';

/** Keeps planning clear of start-up, of the tap that caused a change, and of its animation. */
export const SYNC_DELAY_MS = 1500;

/**
 * Synchronizes the schedule after loading, after a change of data, date or time zone, on foreground
 * and on background. Returns a stop function.
 */
export function startNotificationSync(store: Store): () => void {
  const { state, services } = store;
  const listInputs = (): unknown[] => [state.loadStatus, state.data, state.today, state.timeZone];
  let previousInputs = listInputs();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function syncNow(): void {
    clearTimeout(timer);
    void syncNotifications(store);
  }

  function syncAfterDelay(): void {
    clearTimeout(timer);
    timer = setTimeout(syncNow, SYNC_DELAY_MS);
  }

  const unsubscribeFromState = subscribe(state, () => {
    const inputs = listInputs();
    if (inputs.some((input, index) => input !== previousInputs[index])) syncAfterDelay();
    previousInputs = inputs;
  });
  // Timers stop in the background, so a waiting change is applied at once.
  const unsubscribeFromLifecycle = services.appLifecycle.subscribe((lifecycleState) =>
    lifecycleState === 'background' ? syncNow() : syncAfterDelay(),
  );
  syncAfterDelay();

  return () => {
    clearTimeout(timer);
    unsubscribeFromState();
    unsubscribeFromLifecycle();
  };
}
