import * as v from 'valibot';

import { mergeCircles } from '../backup/mergeCircles';
import { remapCircleIds } from '../backup/remapCircleIds';
import type { Circle } from '../circles/circle';
import { compareMoments, type Moment } from '../moments/moment';
import { hasValidBirthday } from '../people/listBirthdayErrors';
import { type Person, personSchema } from '../people/person';
import { type AppData, getMoments, sortCircles } from './appData';
import { revertFields } from './revertFields';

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

  const people = revertMap(current.people, before.people, after.people, revertPerson);
  const circles = reconcileCircles(
    revertList(current.circles, before.circles, after.circles),
    people,
  );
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

/**
 * Keeps `current` when the restored and the edited values are invalid together: a list that was
 * filled up meanwhile, or part of a birthday.
 */
function revertPerson(current: Person, before: Person, after: Person): Person {
  const reverted = revertFields(current, before, after);
  const isCombined = reverted !== before && reverted !== current;
  if (!isCombined) return reverted;
  return v.is(personSchema, reverted) && hasValidBirthday(reverted) ? reverted : current;
}

/**
 * Combines a restored circle with one that has taken its name meanwhile, and updates `people` so
 * that they refer only to the returned circles.
 */
function reconcileCircles(revertedCircles: Circle[], people: Map<string, Person>): Circle[] {
  const { circles, circleIdMap } = mergeCircles(sortCircles(revertedCircles), []);
  const knownIds = new Set(circles.map(({ id }) => id));
  const isKnownId = (id: string): boolean => knownIds.has(id);
  for (const person of people.values()) {
    if (person.circleIds.every(isKnownId)) continue;
    const circleIds = remapCircleIds(person, circleIdMap).circleIds.filter(isKnownId);
    people.set(person.id, { ...person, circleIds });
  }
  return sortCircles(circles);
}

function revertList<Item extends { id: string }>(
  current: readonly Item[],
  before: readonly Item[],
  after: readonly Item[],
): Item[] {
  const indexById = (items: readonly Item[]): Map<string, Item> =>
    new Map(items.map((item) => [item.id, item]));
  return [
    ...revertMap(indexById(current), indexById(before), indexById(after), revertFields).values(),
  ];
}

function revertMap<Item extends object>(
  current: ReadonlyMap<string, Item>,
  before: ReadonlyMap<string, Item>,
  after: ReadonlyMap<string, Item>,
  revertItem: (current: Item, before: Item, after: Item) => Item,
): Map<string, Item> {
  const reverted = new Map(current);
  after.forEach((_, id) => {
    if (!before.has(id)) reverted.delete(id);
  });
  before.forEach((beforeItem, id) => {
    const afterItem = after.get(id);
    const currentItem = current.get(id);
    if (!afterItem) reverted.set(id, currentItem ?? beforeItem);
    else if (currentItem) reverted.set(id, revertItem(currentItem, beforeItem, afterItem));
  });
  return reverted;
}
