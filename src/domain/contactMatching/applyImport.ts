import type { ImportIssue } from '../contactImport/importedContact';
import { type AppData, getMoments } from '../data/appData';
import { putCircles, putMoments, putPeople } from '../data/mutations';
import type { Timestamp } from '../dates/calendarDate';
import type { Moment } from '../moments/moment';
import { createPerson, type Person, type PersonFields } from '../people/person';
import { PERSON_LIMITS } from '../people/personLimits';
import type { TaskRunner } from '../tasks/taskRunner';
import { addToCircles, applyEntry, hasVisibleChange } from './applyEntry';
import { CircleRegistry } from './circleRegistry';
import type { ImportBatch } from './importBatch';
import type { ImportEntry } from './importEntry';

export interface ImportInput {
  entries: readonly ImportEntry[];
  batch: ImportBatch;
  photoNamesByEntryId: ReadonlyMap<string, string>;
  now: Timestamp;
  createId(): string;
}

export interface ImportCounts {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** Cards that were combined with an earlier card of the same source. */
  repeatedCardCount: number;
  momentCount: number;
  circleCount: number;
}

export interface ImportResult {
  data: AppData;
  counts: ImportCounts;
  issues: ImportIssue[];
}

/** Returns `data` with a person added or filled in for each entry. */
export async function applyImport(
  data: AppData,
  { entries, batch, photoNamesByEntryId, now, createId }: ImportInput,
  runner: TaskRunner,
): Promise<ImportResult> {
  const circles = new CircleRegistry(data.circles, createId, now);
  const batchCircleNames = batch.circleName === null ? [] : [batch.circleName];
  const changedPeople = new Map<string, Person>();
  const momentsByPersonId = new Map<string, Moment[]>();
  const issues: ImportIssue[] = [];
  const counts = { addedCount: 0, updatedCount: 0, unchangedCount: 0, repeatedCardCount: 0 };

  for (const [index, { id: entryId, cards, match }] of entries.entries()) {
    const existing =
      match && (changedPeople.get(match.person.id) ?? data.people.get(match.person.id));
    const before = existing ?? createPerson(createId(), getInitialFields(cards), now);
    const report = (reason: string): void => void issues.push({ subject: before.name, reason });
    const context = { createId, circles, report };
    const addedMoments = momentsByPersonId.get(before.id) ?? [];

    const photoUri = before.photoUri ?? photoNamesByEntryId.get(entryId) ?? null;
    const applied = applyEntry(
      addToCircles({ ...before, photoUri }, batchCircleNames, context),
      [...getMoments(data, before.id), ...addedMoments],
      cards,
      context,
    );
    const { person, newMoments } = applied;

    if (!existing) {
      const hasSourceInterval = person.contactIntervalDays !== null;
      changedPeople.set(person.id, hasSourceInterval ? person : { ...person, ...batch.interval });
      counts.addedCount += 1;
    } else if (hasVisibleChange(before, applied)) {
      changedPeople.set(person.id, { ...person, updatedAt: now });
      counts.updatedCount += 1;
    } else {
      if (person.sourceIds !== before.sourceIds) changedPeople.set(person.id, person);
      counts.unchangedCount += 1;
    }
    counts.repeatedCardCount += cards.length - 1;
    const recordFields = { personId: person.id, createdAt: now, updatedAt: now };
    for (const moment of newMoments) {
      addedMoments.push({ id: createId(), ...moment, ...recordFields });
    }
    momentsByPersonId.set(person.id, addedMoments);
    if (runner.isYieldDue()) await runner.yieldNow(index / entries.length);
  }

  const { newCircles } = circles;
  const moments = [...momentsByPersonId.values()].flat();
  const dataWithCircles = newCircles.length > 0 ? putCircles(data, newCircles) : data;
  return {
    data: putMoments(putPeople(dataWithCircles, [...changedPeople.values()]), moments),
    counts: { ...counts, momentCount: moments.length, circleCount: newCircles.length },
    issues,
  };
}

/** Returns the fields that `fillPerson` never changes, and the notes of all cards if they fit. */
function getInitialFields(cards: ImportEntry['cards']): Partial<PersonFields> {
  const [{ name, isArchived }] = cards;
  const notes = [...new Set(cards.flatMap((card) => card.notes ?? []))].join('\n\n');
  const canKeepNotes = notes !== '' && notes.length <= PERSON_LIMITS.notesLength;
  return { name, isArchived, notes: canKeepNotes ? notes : null };
}
