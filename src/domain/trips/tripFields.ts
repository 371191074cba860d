import * as v from 'valibot';

import { addDays, type CalendarDate, countDaysBetween } from '../dates/calendarDate';
import { type TripDates, tripSchema } from './trip';

/** Within this length, a yearly date falls into a trip at most once. */
const MAX_TRIP_LENGTH_DAYS = 365;

/** The fields that the user edits, with the rules that span both dates. */
export const tripFieldsSchema = v.pipe(
  v.pick(tripSchema, ['city', 'country', 'startDate', 'endDate']),
  v.forward(
    v.partialCheck(
      [['startDate'], ['endDate']],
      ({ startDate, endDate }) => endDate >= startDate,
      'The last day can’t be before the first day',
    ),
    ['endDate'],
  ),
  v.forward(
    v.partialCheck(
      [['startDate'], ['endDate']],
      ({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_TRIP_LENGTH_DAYS,
      'A trip can last up to a year',
    ),
    ['endDate'],
  ),
);

export type TripFields = v.InferOutput<typeof tripFieldsSchema>;

/**
 * Sets the first day. A last day that is unset (empty) or would precede it moves too, keeping the
 * trip's length.
 */
export function moveTripStart({ startDate, endDate }: TripDates, date: CalendarDate): TripDates {
  if (endDate >= date) return { startDate: date, endDate };
  const nightCount = startDate && endDate ? countDaysBetween(startDate, endDate) : 0;
  return { startDate: date, endDate: addDays(date, Math.max(0, nightCount)) };
}
