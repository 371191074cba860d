import { memoizeByIdentity } from '../caching/memoizeByIdentity';
import type { AppData } from '../data/appData';
import type { Person } from '../people/person';

const filterActivePeople = memoizeByIdentity((people: AppData['people']): readonly Person[] =>
  Array.from(people.values()).filter((person) => !person.isArchived),
);

/** Lists everyone who is not archived. The same `people` map gives the same array. */
export function listActivePeople({ people }: Pick<AppData, 'people'>): readonly Person[] {
  return filterActivePeople(people);
}
