import * as v from 'valibot';

import { countDaysBetween } from '../dates/calendarDate';
import { tripSchema } from './trip';

/** Within this length, a yearly date falls into a trip at most once. */
export const MAX_TRIP_LENGTH_DAYS = 365;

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
