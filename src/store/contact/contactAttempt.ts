import type { ContactChannel } from '../../domain/contact/createContactUrl';
import { type CalendarDate, toCalendarDate } from '../../domain/dates/calendarDate';
import type { Store } from '../store';

/**
 * The app must enter the background this soon after a launch. iOS asks for confirmation before a
 * call while the app stays in the foreground, so a later departure means that the user declined.
 */
export const HANDOVER_TIMEOUT_MS = 60_000;

/** After this long, the user is unlikely to remember whether the attempt succeeded. */
export const CONTACT_ATTEMPT_TIMEOUT_MS = 3 * 24 * 60 * 60 * 1000;

/** A call, message or email that was handed to another app. Its outcome is unknown. */
export interface ContactAttempt {
  personId: string;
  channel: ContactChannel;
  date: CalendarDate;
}

interface PendingAttempt {
  attempt: ContactAttempt;
  startTimeMs: number;
  hasLeftApp: boolean;
}

const pendingAttempts = new WeakMap<Store, PendingAttempt>();

export function startContactAttempt(store: Store, personId: string, channel: ContactChannel): void {
  const now = store.services.clock.getNow();
  const attempt = { personId, channel, date: toCalendarDate(now) };
  pendingAttempts.set(store, { attempt, startTimeMs: now.getTime(), hasLeftApp: false });
}

export function cancelContactAttempt(store: Store): void {
  pendingAttempts.delete(store);
}

/** Calls `onReturn` once per attempt, on return to the app. Returns a function that stops. */
export function watchContactAttempts(
  store: Store,
  onReturn: (attempt: ContactAttempt) => void,
): () => void {
  return store.services.appLifecycle.subscribe((state) => {
    const pending = pendingAttempts.get(store);
    if (!pending) return;
    const elapsedMs = store.services.clock.getNow().getTime() - pending.startTimeMs;
    if (state === 'background') {
      pending.hasLeftApp = elapsedMs <= HANDOVER_TIMEOUT_MS;
      return;
    }
    cancelContactAttempt(store);
    if (pending.hasLeftApp && elapsedMs <= CONTACT_ATTEMPT_TIMEOUT_MS) onReturn(pending.attempt);
  });
}
