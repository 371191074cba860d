import { memoizeByIdentity } from '../caching/memoizeByIdentity';
import type { AppData } from '../data/appData';
import { type CountryGroup, groupPeopleByLocation } from './groupPeopleByLocation';

/** `groupPeopleByLocation`, computed once for each version of `people` and shared by all screens. */
export const getLocationGroups = memoizeByIdentity(
  (people: AppData['people']): readonly CountryGroup[] => groupPeopleByLocation(people.values()),
);
