import type { ContactAttempt } from '../../domain/contact/contactAttempt';
import type { ContactChannel } from '../../domain/contact/createContactUrl';
import { toCalendarDate } from '../../domain/dates/calendarDate';
import type { LifecycleState } from '../../services/appLifecycle';
import { updateDeviceState } from '../changes';
import type { Store } from '../store';

/**
 * The app must enter the background this soon after a launch. iOS asks for confirmation before a
 * call while the app stays in the foreground, so a later departure means that the user declined.
 */
const HANDOVER_TIMEOUT_MS = 60_000;

/** After this long, the user is unlikely to remember whether the attempt succeeded. */
const CONTACT_ATTEMPT_TIMEOUT_MS = 3 * 24 * 60 * 60 * 1000;

export function startContactAttempt(store: Store, personId: string, channel: ContactChannel): void {
  const now = store.services.clock.getNow();
  const attempt = { personId, channel, date: toCalendarDate(now) };
  updateDeviceState(store, {
    pendingContactAttempt: { attempt, startTimeMs: now.getTime(), hasLeftApp: false },
  });
}

export function cancelContactAttempt(store: Store): void {
  updateDeviceState(store, { pendingContactAttempt: null });
}

/**
 * Calls `onReturn` once per attempt, on return to the app or at its next start. Returns a function
 * that stops.
 */
export function watchContactAttempts(
  store: Store,
  onReturn: (attempt: ContactAttempt) => void,
): () => void {
  function handleLifecycleState(state: LifecycleState): void {
    const pending = store.state.deviceState.pendingContactAttempt;
    if (!pending) return;
    const elapsedMs = store.services.clock.getNow().getTime() - pending.startTimeMs;
    if (state === 'background') {
      const hasLeftApp = elapsedMs <= HANDOVER_TIMEOUT_MS;
      updateDeviceState(store, { pendingContactAttempt: { ...pending, hasLeftApp } });
      return;
    }
    cancelContactAttempt(store);
    if (pending.hasLeftApp && elapsedMs <= CONTACT_ATTEMPT_TIMEOUT_MS) onReturn(pending.attempt);
  }

  handleLifecycleState('foreground');
  return store.services.appLifecycle.subscribe(handleLifecycleState);
}
