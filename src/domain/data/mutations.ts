import type { Circle } from '../circles/circle';
import type { Timestamp } from '../dates/calendarDate';
import { compareMoments, type Moment } from '../moments/moment';
import type { Person } from '../people/person';
import { type AppData, getMoments, groupMomentsByPersonId, sortCircles } from './appData';

// Each function returns new data and leaves its arguments unchanged. "Put" inserts a record, or
// replaces the record that has the same id.

export function putPeople(data: AppData, records: readonly Person[]): AppData {
  if (records.length === 0) return data;
  const people = new Map(data.people);
  for (const person of records) people.set(person.id, person);
  return { ...data, people };
}

/** Also removes the people's moments. */
export function removePeople(data: AppData, personIds: readonly string[]): AppData {
  const people = new Map(data.people);
  const momentsByPersonId = new Map(data.momentsByPersonId);
  for (const personId of personIds) {
    people.delete(personId);
    momentsByPersonId.delete(personId);
  }
  return { ...data, people, momentsByPersonId };
}

/** A moment replaces only a moment of the same person. */
export function putMoments(data: AppData, records: readonly Moment[]): AppData {
  if (records.length === 0) return data;
  const momentsByPersonId = new Map(data.momentsByPersonId);
  for (const [personId, moments] of groupMomentsByPersonId(records)) {
    const merged = putRecords(getMoments(data, personId), moments);
    momentsByPersonId.set(personId, merged.sort(compareMoments));
  }
  return { ...data, momentsByPersonId };
}

export function removeMoment(data: AppData, moment: Moment): AppData {
  const remaining = getMoments(data, moment.personId).filter(({ id }) => id !== moment.id);
  const momentsByPersonId = new Map(data.momentsByPersonId);
  if (remaining.length > 0) momentsByPersonId.set(moment.personId, remaining);
  else momentsByPersonId.delete(moment.personId);
  return { ...data, momentsByPersonId };
}

export function putCircles(data: AppData, records: readonly Circle[]): AppData {
  return { ...data, circles: sortCircles(putRecords(data.circles, records)) };
}

/** Also removes `circleId` from every person who has it. */
export function removeCircle(data: AppData, circleId: string, now: Timestamp): AppData {
  const formerMembers = [...data.people.values()]
    .filter((person) => person.circleIds.includes(circleId))
    .map((person) => ({
      ...person,
      circleIds: person.circleIds.filter((id) => id !== circleId),
      updatedAt: now,
    }));
  const circles = data.circles.filter(({ id }) => id !== circleId);
  return putPeople({ ...data, circles }, formerMembers);
}

export function putRecords<Item extends { id: string }>(
  existing: readonly Item[],
  records: readonly Item[],
): Item[] {
  return [...new Map([...existing, ...records].map((record) => [record.id, record])).values()];
}
