import * as v from 'valibot';

import {
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  MAX_LOCATION_NAME_LENGTH,
  timestampSchema,
} from '../validation/fieldSchemas';

export const tripSchema = v.object({
  id: idSchema,
  city: createRequiredTextSchema('City', MAX_LOCATION_NAME_LENGTH),
  country: createOptionalTextSchema('Country', MAX_LOCATION_NAME_LENGTH),
  startDate: calendarDateSchema,
  /** Inclusive. */
  endDate: calendarDateSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Trip = Readonly<v.InferOutput<typeof tripSchema>>;
export type TripDates = Pick<Trip, 'startDate' | 'endDate'>;
