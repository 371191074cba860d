import { putPeople, removePeople } from '../../domain/data/mutations';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import { getShortName } from '../../domain/people/names';
import { createPerson, type Person, type PersonFields } from '../../domain/people/person';
import type { EditedPersonFields } from '../../domain/personForm/parsePersonForm';
import { applyChange, applyUndoableChange, getTimestamp } from '../changes';
import type { Store } from '../store';

export function addPerson(
  store: Store,
  fields: Partial<PersonFields>,
  personId = store.services.idGenerator.createId(),
): Person {
  const person = createPerson(personId, fields, getTimestamp(store));
  applyChange(store, putPeople(store.state.data, [person]));
  return person;
}

/** Updates the person with `personId`, or adds one with that id. */
export function savePerson(store: Store, personId: string, fields: EditedPersonFields): void {
  const { people, circles } = store.state.data;
  // An Undo can remove a circle while the editor is open.
  const circleIds = fields.circleIds.filter((id) => circles.some((circle) => circle.id === id));
  if (people.has(personId)) updatePeople(store, [personId], () => ({ ...fields, circleIds }));
  else addPerson(store, { ...fields, circleIds }, personId);
}

/** Merges the result of `getFields` into each person. With `undoMessage`, shows an Undo toast. */
export function updatePeople(
  store: Store,
  personIds: readonly string[],
  getFields: (person: Person) => Partial<PersonFields>,
  undoMessage?: string,
): void {
  const updatedAt = getTimestamp(store);
  const people = findPeople(store, personIds).map((person) => ({
    ...person,
    ...getFields(person),
    updatedAt,
  }));
  const data = putPeople(store.state.data, people);
  if (undoMessage) applyUndoableChange(store, data, undoMessage);
  else applyChange(store, data);
}

export function deletePeople(store: Store, personIds: readonly string[]): void {
  const message = `${describePeople(store, personIds)} deleted`;
  applyUndoableChange(store, removePeople(store.state.data, personIds), message);
}

export function setPeopleArchived(
  store: Store,
  personIds: readonly string[],
  isArchived: boolean,
): void {
  const message = `${describePeople(store, personIds)} ${isArchived ? 'archived' : 'unarchived'}`;
  updatePeople(store, personIds, () => ({ isArchived }), message);
}

export function setPersonDeceased(store: Store, person: Person, isDeceased: boolean): void {
  const message = isDeceased ? `Keeping ${getShortName(person)} in memory` : '“In memory” removed';
  updatePeople(store, [person.id], () => ({ isDeceased }), message);
}

/** Returns the name of a single person, or a count such as "3 people". */
export function describePeople(store: Store, personIds: readonly string[]): string {
  const person = personIds.length === 1 ? findPeople(store, personIds)[0] : undefined;
  return person?.name ?? formatPersonCount(personIds.length);
}

function findPeople(store: Store, personIds: readonly string[]): Person[] {
  const { people } = store.state.data;
  return personIds.flatMap((personId) => people.get(personId) ?? []);
}
