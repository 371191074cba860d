import type { AppData } from '../data/appData';
import { putMoments, putPeople, removePeople } from '../data/mutations';
import type { CalendarDate, Timestamp } from '../dates/calendarDate';
import { MAX_MOMENT_NOTE_LENGTH, type Moment } from '../moments/moment';
import type { MergePlan } from './planMerge';

interface MergeContext {
  today: CalendarDate;
  now: Timestamp;
  createId(): string;
}

/** Values that exceed a limit of the merged person are kept as moments on their timeline. */
export function applyMerge(
  data: AppData,
  { person, removedPersonId, movedMoments, overflows }: MergePlan,
  { today, now, createId }: MergeContext,
): AppData {
  const recordFields = { personId: person.id, updatedAt: now };
  const overflowMoments = overflows.flatMap(({ label, values }) =>
    joinIntoNotes(values).map((note): Moment => ({
      id: createId(),
      date: today,
      title: `More ${label}, from a merged profile`,
      kind: 'Other',
      note,
      createdAt: now,
      ...recordFields,
    })),
  );
  const moments = movedMoments.map((moment) => ({ ...moment, ...recordFields }));
  const mergedPerson = {
    ...person,
    importantDates: replaceRepeatedIds(person.importantDates, createId),
    followUps: replaceRepeatedIds(person.followUps, createId),
    giftIdeas: replaceRepeatedIds(person.giftIdeas, createId),
    updatedAt: now,
  };
  const merged = putPeople(removePeople(data, [removedPersonId]), [mergedPerson]);
  return putMoments(merged, [...moments, ...overflowMoments]);
}

/** Two people share an item's id when a backup has brought one back after an earlier merge. */
function replaceRepeatedIds<Item extends { id: string }>(
  items: readonly Item[],
  createId: () => string,
): Item[] {
  return items.map((item, index) => {
    const isRepeated = items.findIndex(({ id }) => id === item.id) < index;
    return isRepeated ? { ...item, id: createId() } : item;
  });
}

/** Returns as few notes as hold `values`, one per line. */
function joinIntoNotes(values: readonly string[]): string[] {
  const notes: string[] = [];
  for (const value of values) {
    const lastNote = notes.at(-1);
    if (lastNote !== undefined && lastNote.length + value.length < MAX_MOMENT_NOTE_LENGTH) {
      notes[notes.length - 1] = `${lastNote}\n${value}`;
    } else {
      notes.push(value);
    }
  }
  return notes;
}
