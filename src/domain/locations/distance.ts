import type { LocalePreferences } from '../formatting/localePreferences';

export interface Coordinates {
  readonly latitude: number;
  readonly longitude: number;
}

const EARTH_RADIUS_KM = 6371;
const KILOMETERS_PER_MILE = 1.609344;
const RADIANS_PER_DEGREE = Math.PI / 180;

const numberFormat = new Intl.NumberFormat('en');

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeDelta = (to.latitude - from.latitude) * RADIANS_PER_DEGREE;
  const longitudeDelta = (to.longitude - from.longitude) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin(latitudeDelta / 2) ** 2 +
    Math.cos(from.latitude * RADIANS_PER_DEGREE) *
      Math.cos(to.latitude * RADIANS_PER_DEGREE) *
      Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Rounds to tens from 100 upwards, because it measures between city centres: "110 km". */
export function formatDistance(
  distanceKm: number,
  unit: LocalePreferences['distanceUnit'],
): string {
  const distance = unit === 'mile' ? distanceKm / KILOMETERS_PER_MILE : distanceKm;
  const step = distance < 100 ? 1 : 10;
  const roundedDistance = Math.max(1, Math.round(distance / step) * step);
  return `${numberFormat.format(roundedDistance)} ${unit === 'mile' ? 'mi' : 'km'}`;
}
