import { addToGroup } from '../data/addToGroup';
import type { AppData } from '../data/appData';
import type { Person } from '../people/person';

/** A circle without members has no entry. */
export function groupPeopleByCircleId(people: AppData['people']): Map<string, Person[]> {
  const groups = new Map<string, Person[]>();
  for (const person of people.values()) {
    for (const circleId of person.circleIds) addToGroup(groups, circleId, person);
  }
  return groups;
}
