import { getCityGroupKey, getCountryGroupKey } from './groupPeopleByLocation';
import { type LocationText, resolveLocation } from './resolveLocation';

/** A country group, or one city group within it. */
export interface LocationGroupKeys {
  countryKey: string;
  /** `null` selects the whole country. */
  cityKey: string | null;
}

export interface LocationFilter extends LocationGroupKeys {
  /** The name of the selected city or country. */
  label: string;
}

/** Returns a function that tells whether a person or trip is in the group. `null` matches all. */
export function createLocationPredicate(
  keys: LocationGroupKeys | null,
): (text: LocationText) => boolean {
  if (keys === null) return () => true;
  return (text) => {
    const location = resolveLocation(text);
    return (
      getCountryGroupKey(location) === keys.countryKey &&
      (keys.cityKey === null || getCityGroupKey(location) === keys.cityKey)
    );
  };
}
