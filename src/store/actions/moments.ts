import { endObsoleteSnoozes } from '../../domain/contact/endObsoleteSnoozes';
import { type AppData, getMoments } from '../../domain/data/appData';
import { putMoments, removeMoment } from '../../domain/data/mutations';
import type { Moment, MomentFields } from '../../domain/moments/moment';
import { hasContactMoment } from '../../domain/timeline/hasContactMoment';
import { applyChange, applyUndoableChange, getTimestamp } from '../changes';
import type { Store } from '../store';
import { showToast } from '../toasts';
import { describePeople } from './people';

/** Returns one new moment per person, without adding them to the store. */
export function createMoments(
  store: Store,
  personIds: readonly string[],
  fields: MomentFields,
): Moment[] {
  const now = getTimestamp(store);
  return personIds
    .filter((personId) => store.state.data.people.has(personId))
    .map((personId) => ({
      id: store.services.idGenerator.createId(),
      personId,
      ...fields,
      createdAt: now,
      updatedAt: now,
    }));
}

/** Adds a separate moment to the timeline of each person, with an Undo toast. */
export function addMoments(
  store: Store,
  personIds: readonly string[],
  fields: MomentFields,
  undoMessage: string,
): void {
  const moments = createMoments(store, personIds, fields);
  const { data, today } = store.state;
  const updatedData = endObsoleteSnoozes(
    putMoments(data, moments),
    personIds,
    today,
    getTimestamp(store),
  );
  applyUndoableChange(store, updatedData, undoMessage);
  store.services.haptics.playFeedback('success');
}

export function updateMoment(store: Store, moment: Moment, fields: MomentFields): void {
  const { data } = store.state;
  // An Undo can move the moment to another person, or remove its person, while the editor is open.
  const personId = findOwnerId(data, moment) ?? moment.personId;
  if (!data.people.has(personId)) return;
  const updatedMoment = { ...moment, ...fields, personId, updatedAt: getTimestamp(store) };
  applyChange(store, putMoments(data, [updatedMoment]));
}

export function deleteMoment(store: Store, moment: Moment): void {
  applyUndoableChange(store, removeMoment(store.state.data, moment), 'Moment deleted');
}

/** "Talked today": adds a Contact moment, at most once per person and day. */
export function recordContact(store: Store, personId: string): void {
  const { data, today } = store.state;
  if (hasContactMoment(getMoments(data, personId), today)) {
    showToast(store, 'Already noted for today');
    return;
  }
  const fields: MomentFields = { kind: 'Contact', date: today, title: 'Talked', note: null };
  addMoments(store, [personId], fields, `Talked to ${describePeople(store, [personId])} today`);
}

/** Searches all timelines only when the moment has left the one of `moment.personId`. */
function findOwnerId(data: AppData, moment: Moment): string | undefined {
  const isOwner = (personId: string): boolean =>
    getMoments(data, personId).some(({ id }) => id === moment.id);
  return isOwner(moment.personId) ? moment.personId : [...data.people.keys()].find(isOwner);
}
