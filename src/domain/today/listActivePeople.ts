import type { AppData } from '../data/appData';
import type { Person } from '../people/person';

const activePeopleCache = new WeakMap<AppData['people'], readonly Person[]>();

/** Lists everyone who is not archived. The same `people` map gives the same array. */
export function listActivePeople({ people }: Pick<AppData, 'people'>): readonly Person[] {
  const activePeople =
    activePeopleCache.get(people) ??
    Array.from(people.values()).filter((person) => !person.isArchived);
  activePeopleCache.set(people, activePeople);
  return activePeople;
}
