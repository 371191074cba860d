import { addDays, addMonths, type CalendarDate } from '../dates/calendarDate';

export const SNOOZE_DURATIONS = ['day', 'week', 'month'] as const;

export type SnoozeDuration = (typeof SNOOZE_DURATIONS)[number];

/** Returns the first day on which a person who is snoozed on `today` is listed again. */
export function getSnoozeEndDate(duration: SnoozeDuration, today: CalendarDate): CalendarDate {
  if (duration === 'month') return addMonths(today, 1);
  return addDays(today, duration === 'week' ? 7 : 1);
}
