import { compareByDateAndName } from '../events/compareByDateAndName';
import { listEvents, type PersonEvent } from '../events/listEvents';
import type { Person } from '../people/person';
import type { Trip } from './trip';

/** Lists the events of `people` during the stay, in date order, without a day of birth itself. */
export function listTripEvents(trip: Trip, people: readonly Person[]): PersonEvent[] {
  return listEvents(people, trip.startDate, trip.endDate)
    .filter(({ age }) => age !== 0)
    .sort(compareByDateAndName);
}
