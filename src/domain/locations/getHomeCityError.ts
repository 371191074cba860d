import * as v from 'valibot';

import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_LOCATION_NAME_LENGTH,
} from '../validation/fieldSchemas';
import { resolveLocation } from './resolveLocation';

const homeCitySchema = v.object({
  city: createRequiredTextSchema('City', MAX_LOCATION_NAME_LENGTH),
  country: createOptionalTextSchema('Country', MAX_LOCATION_NAME_LENGTH),
});

/** A home city serves only to measure distance, so it must be one that the dataset resolves. */
export function getHomeCityError(location: { city: string; country: string }): string | null {
  const { city, candidates, countryKey, country } = resolveLocation(location);
  const { issues } = v.safeParse(homeCitySchema, location);
  if (issues) return issues[0].message;
  if (city) return null;
  if (countryKey && !country) return 'Keeper doesn’t know that country. Check its spelling.';
  if (candidates.length > 1) return 'Choose one of the cities below';
  return 'Keeper doesn’t know this place. Try the nearest large city.';
}
