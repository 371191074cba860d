import { memoizeByIdentity } from '../caching/memoizeByIdentity';
import { foldText } from '../text/foldText';
import type { Person } from './person';

const OTHER_SECTION_LETTER = '#';

const LEADING_SYMBOLS_PATTERN = /^[^\p{L}\p{N}]+/u;
/** Sorts after every letter that has an upper case. */
const OTHER_SECTION_PREFIX = '\uffff';

type People = ReadonlyMap<string, Person>;

interface NameEntry {
  person: Person;
  foldedName: string;
  /** The heading of the person's section in an alphabetical list. */
  letter: string;
  sortKey: string;
}

/** The next sort reuses this order for every record that is unchanged. */
let latestSort: { people: People; entries: readonly NameEntry[] } = {
  people: new Map(),
  entries: [],
};

export const getNameEntry = memoizeByIdentity((person: Person): NameEntry => {
  const foldedName = foldText(person.name);
  const key = foldedName.replace(LEADING_SYMBOLS_PATTERN, '');
  const letter = key.charAt(0).toUpperCase();
  return letter === key.charAt(0)
    ? { person, foldedName, letter: OTHER_SECTION_LETTER, sortKey: OTHER_SECTION_PREFIX + key }
    : { person, foldedName, letter, sortKey: key };
});

/**
 * Sorts by folded name, with names that start with a digit or an uncased script last. Plain string
 * comparison keeps each letter's section together, and is far faster than a collator on Android.
 */
export const sortNameEntries = memoizeByIdentity((people: People): readonly NameEntry[] => {
  const unchangedEntries = latestSort.entries.filter(
    ({ person }) => people.get(person.id) === person,
  );
  const changedEntries: NameEntry[] = [];
  people.forEach((person, id) => {
    if (latestSort.people.get(id) !== person) changedEntries.push(getNameEntry(person));
  });
  const entries = mergeEntries(unchangedEntries, changedEntries.sort(compareEntries));
  latestSort = { people, entries };
  return entries;
});

export const sortPeopleByName = memoizeByIdentity((people: People): readonly Person[] =>
  sortNameEntries(people).map(({ person }) => person),
);

/** Sorts part of the people in the order of `sortPeopleByName`. */
export function sortSubsetByName(people: readonly Person[]): Person[] {
  return people
    .map(getNameEntry)
    .sort(compareEntries)
    .map(({ person }) => person);
}

/** The id orders namesakes, so that the result does not depend on `latestSort`. */
function compareEntries(first: NameEntry, second: NameEntry): number {
  if (first.sortKey === second.sortKey) return first.person.id < second.person.id ? -1 : 1;
  return first.sortKey < second.sortKey ? -1 : 1;
}

/** Both lists must be ordered by `compareEntries`. */
function mergeEntries(entries: readonly NameEntry[], additions: NameEntry[]): NameEntry[] {
  const mergedEntries: NameEntry[] = [];
  let additionIndex = 0;
  for (const entry of entries) {
    let addition = additions[additionIndex];
    while (addition && compareEntries(addition, entry) < 0) {
      mergedEntries.push(addition);
      additionIndex += 1;
      addition = additions[additionIndex];
    }
    mergedEntries.push(entry);
  }
  return mergedEntries.concat(additions.slice(additionIndex));
}
