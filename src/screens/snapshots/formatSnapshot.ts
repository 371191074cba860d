import {
  type CalendarDate,
  countDaysBetween,
  toCalendarDate,
} from '../../domain/dates/calendarDate';
import type { DateFormatter } from '../../domain/formatting/createDateFormatter';
import { formatCount, formatPersonCount } from '../../domain/formatting/formatCount';
import type { Snapshot } from '../../store/snapshots/snapshot';

const RECENT_DAY_NAMES = ['Today', 'Yesterday'];

/** Examples: "Yesterday, 9:41 am", "8 Jan, 9:41 am". */
export function formatSnapshotTime(
  snapshot: Snapshot,
  today: CalendarDate,
  { formatShortDate, formatTime }: DateFormatter,
): string {
  const instant = new Date(snapshot.createdAt);
  const date = toCalendarDate(instant);
  const dayText = RECENT_DAY_NAMES[countDaysBetween(date, today)] ?? formatShortDate(date, today);
  return `${dayText}, ${formatTime(instant.getHours(), instant.getMinutes())}`;
}

/** Example: "128 people, 1,204 moments". */
export function formatSnapshotCounts({ personCount, momentCount }: Snapshot): string {
  return `${formatPersonCount(personCount)}, ${formatCount(momentCount, 'moment')}`;
}
