import type { AppData } from '../data/appData';
import { type CountryGroup, groupPeopleByLocation } from './groupPeopleByLocation';

const groupsByPeople = new WeakMap<AppData['people'], readonly CountryGroup[]>();

/** `groupPeopleByLocation`, computed once for each version of `people` and shared by all screens. */
export function getLocationGroups(people: AppData['people']): readonly CountryGroup[] {
  let groups = groupsByPeople.get(people);
  if (!groups) {
    groups = groupPeopleByLocation(people.values());
    groupsByPeople.set(people, groups);
  }
  return groups;
}
