import type { AppRecords } from '../data/appData';
import { mergeById } from './mergeById';
import { mergeCircles } from './mergeCircles';
import { remapCircleIds } from './remapCircleIds';

/**
 * Returns the union of both sides, with the local settings. Moments merge across all people, so a
 * moment that has a different `personId` on each side ends up on one timeline only.
 */
export function mergeRecords(local: AppRecords, backup: AppRecords): AppRecords {
  const { circles, circleIdMap } = mergeCircles(local.circles, backup.circles);
  const people = mergeById(local.people, backup.people);
  return {
    people: people.map((person) => remapCircleIds(person, circleIdMap)),
    moments: mergeById(local.moments, backup.moments),
    circles,
    trips: mergeById(local.trips, backup.trips),
    settings: local.settings,
  };
}
