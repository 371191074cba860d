import type { CalendarDate } from '../dates/calendarDate';
import { isContactKind, type Moment } from '../moments/moment';

/**
 * Returns the newest contact on or before `today` that says what it was about, which a bare
 * "Talked today" does not. `moments` must be ordered newest first.
 */
export function findLastConversation(
  moments: readonly Moment[],
  today: CalendarDate,
): Moment | undefined {
  return moments.find(
    ({ date, kind, note }) =>
      date <= today && isContactKind(kind) && (kind !== 'Contact' || note !== null),
  );
}
