import { type CalendarDate, countDaysBetween, getDateParts } from '../dates/calendarDate';
import type { DateFormatter } from '../formatting/createDateFormatter';
import { formatDaysUntil } from '../formatting/durations';
import type { TripDates } from './trip';

/** "5–9 February", "28 Jan – 3 Feb". A date outside the year of `today` includes its year. */
export function formatTripDates(
  { startDate, endDate }: TripDates,
  today: CalendarDate,
  formatter: DateFormatter,
): string {
  const start = getDateParts(startDate);
  const end = getDateParts(endDate);
  if (start.year !== end.year || start.month !== end.month) {
    const startText = formatter.formatShortDate(startDate, today);
    return `${startText} – ${formatter.formatShortDate(endDate, today)}`;
  }

  const style = end.year === getDateParts(today).year ? 'dayMonth' : 'dayMonthYear';
  const endText = formatter.formatDate(endDate, style);
  if (startDate === endDate) return endText;
  // The day is the only number in most locales. Others, such as "2月9日", get both dates in full.
  const dayMatches = endText.match(/\b\d{1,2}\b/g);
  return dayMatches?.length === 1
    ? endText.replace(/\b\d{1,2}\b/, `${start.day}–${end.day}`)
    : `${formatter.formatDate(startDate, style)} – ${endText}`;
}

/** "Next trip · in 25 days" before the trip, and "Your trip · day 2 of 5" during it. */
export function formatTripCountdown(
  { startDate, endDate }: TripDates,
  today: CalendarDate,
): string {
  const daysUntilStart = countDaysBetween(today, startDate);
  if (daysUntilStart > 0) return `Next trip · ${formatDaysUntil(daysUntilStart)}`;
  if (startDate === endDate) return 'Your trip · today';
  return `Your trip · day ${1 - daysUntilStart} of ${countDaysBetween(startDate, endDate) + 1}`;
}
