import { type CalendarDate, countDaysBetween } from '../dates/calendarDate';
import { formatDaysAgo } from './durations';

/** "Talked 6 weeks ago". Travelling west can put `date` after `today`, which reads as today. */
export function formatLastContact(date: CalendarDate, today: CalendarDate): string {
  return `Talked ${formatDaysAgo(Math.max(0, countDaysBetween(date, today)))}`;
}
