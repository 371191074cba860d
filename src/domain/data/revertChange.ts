import { compareMoments, type Moment } from '../moments/moment';
import type { Person } from '../people/person';
import { type AppData, getMoments, sortCircles } from './appData';

export interface DataChange {
  readonly before: AppData;
  readonly after: AppData;
}

/**
 * Returns `current` without the effects of `change`. Edits made since `change` are kept: a field
 * is restored only if it still has the value that `change` gave it.
 */
export function revertChange(current: AppData, change: DataChange): AppData {
  const { before, after } = change;
  if (current === after) return before;

  const circles = sortCircles(revertList(current.circles, before.circles, after.circles));
  const people = revertMap(current.people, before.people, after.people);
  removeUnknownCircleIds(people, new Set(circles.map(({ id }) => id)));
  return {
    people,
    momentsByPersonId: revertMoments(current, change, people),
    circles,
    trips: revertList(current.trips, before.trips, after.trips),
    settings: revertFields(current.settings, before.settings, after.settings),
  };
}

function revertMoments(
  current: AppData,
  { before, after }: DataChange,
  people: ReadonlyMap<string, Person>,
): Map<string, readonly Moment[]> {
  const momentsByPersonId = new Map<string, readonly Moment[]>();
  for (const personId of people.keys()) {
    const beforeMoments = getMoments(before, personId);
    const afterMoments = getMoments(after, personId);
    const currentMoments = getMoments(current, personId);
    const moments =
      beforeMoments === afterMoments
        ? currentMoments
        : revertList(currentMoments, beforeMoments, afterMoments).sort(compareMoments);
    if (moments.length > 0) momentsByPersonId.set(personId, moments);
  }
  return momentsByPersonId;
}

function removeUnknownCircleIds(people: Map<string, Person>, knownIds: ReadonlySet<string>): void {
  const isKnownId = (id: string): boolean => knownIds.has(id);
  for (const person of people.values()) {
    if (person.circleIds.every(isKnownId)) continue;
    people.set(person.id, { ...person, circleIds: person.circleIds.filter(isKnownId) });
  }
}

function revertList<Item extends { id: string }>(
  current: readonly Item[],
  before: readonly Item[],
  after: readonly Item[],
): Item[] {
  const indexById = (items: readonly Item[]): Map<string, Item> =>
    new Map(items.map((item) => [item.id, item]));
  return [...revertMap(indexById(current), indexById(before), indexById(after)).values()];
}

function revertMap<Item extends object>(
  current: ReadonlyMap<string, Item>,
  before: ReadonlyMap<string, Item>,
  after: ReadonlyMap<string, Item>,
): Map<string, Item> {
  const reverted = new Map(current);
  after.forEach((_, id) => {
    if (!before.has(id)) reverted.delete(id);
  });
  before.forEach((beforeItem, id) => {
    const afterItem = after.get(id);
    const currentItem = current.get(id);
    if (!afterItem) reverted.set(id, currentItem ?? beforeItem);
    else if (currentItem) reverted.set(id, revertFields(currentItem, beforeItem, afterItem));
  });
  return reverted;
}

function revertFields<Item extends object>(current: Item, before: Item, after: Item): Item {
  if (before === after) return current;
  if (current === after) return before;
  const reverted = { ...current };
  for (const key of Object.keys(before) as (keyof Item)[]) {
    if (current[key] === after[key]) reverted[key] = before[key];
  }
  return reverted;
}
