import { memoizeByIdentity } from '../caching/memoizeByIdentity';
import type { Person } from '../people/person';
import { getNameEntry, sortNameEntries, sortPeopleByName } from '../people/sortPeopleByName';
import { createTaskRunner } from '../tasks/taskRunner';
import { foldText } from '../text/foldText';
import { listSearchFields } from './searchFields';

/** This many people with typical notes are indexed within a third of a frame. */
const MAX_IMMEDIATE_ENTRY_COUNT = 250;

type People = ReadonlyMap<string, Person>;

export interface SearchEntry {
  person: Person;
  /** The folded name and nickname, with a space before every word. */
  nameText: string;
  /** All folded searchable text, including `nameText`. */
  text: string;
}

const entriesByPerson = new WeakMap<Person, SearchEntry>();
const indexesByPeople = new WeakMap<People, readonly SearchEntry[]>();

/** Returns the entries in name order. An edit recomputes only the edited person's entry. */
export function getSearchIndex(people: People): readonly SearchEntry[] {
  const index = indexesByPeople.get(people) ?? sortPeopleByName(people).map(getSearchEntry);
  indexesByPeople.set(people, index);
  return index;
}

/** Returns an index of names and nicknames, which is quick to build for a sorted list. */
export const getNameIndex = memoizeByIdentity((people: People): readonly SearchEntry[] =>
  sortNameEntries(people).map(({ person, foldedName }) => {
    const nameText = createNameText(foldedName, person.nickname);
    return { person, nameText, text: nameText };
  }),
);

/** Returns whether `getSearchIndex` would return without a noticeable delay. */
export function isSearchIndexReady(people: People): boolean {
  if (indexesByPeople.has(people)) return true;
  let missingEntryCount = 0;
  for (const person of people.values()) {
    if (!entriesByPerson.has(person)) missingEntryCount += 1;
    if (missingEntryCount > MAX_IMMEDIATE_ENTRY_COUNT) return false;
  }
  return true;
}

/** Builds the index in time slices, so that neither the People tab nor a keystroke has to. */
export async function prepareSearchIndex(people: People, signal?: AbortSignal): Promise<void> {
  const runner = createTaskRunner({ signal });
  for (const person of people.values()) {
    getSearchEntry(person);
    if (runner.isYieldDue()) await runner.yieldNow();
  }
  await runner.yieldNow();
  sortPeopleByName(people);
  await runner.yieldNow();
  getSearchIndex(people);
}

function getSearchEntry(person: Person): SearchEntry {
  let entry = entriesByPerson.get(person);
  if (!entry) {
    const nameText = createNameText(getNameEntry(person).foldedName, person.nickname);
    const fieldTexts = listSearchFields(person).map(({ text }) => foldText(text));
    entry = { person, nameText, text: [nameText, ...fieldTexts].join('\n') };
    entriesByPerson.set(person, entry);
  }
  return entry;
}

function createNameText(foldedName: string, nickname: string | null): string {
  return nickname === null ? ` ${foldedName}` : ` ${foldedName} ${foldText(nickname)}`;
}
