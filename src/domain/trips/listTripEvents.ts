import { listEvents, type PersonEvent } from '../events/listEvents';
import type { Person } from '../people/person';
import { compareNames } from '../text/compareNames';
import type { Trip } from './trip';

/** Lists the birthdays and important dates of `people` during the stay, in date order. */
export function listTripEvents(trip: Trip, people: readonly Person[]): PersonEvent[] {
  return listEvents(people, trip.startDate, trip.endDate)
    .filter(({ age }) => age !== 0)
    .sort((first, second) => {
      if (first.date !== second.date) return first.date < second.date ? -1 : 1;
      return compareNames(first.person.name, second.person.name);
    });
}
