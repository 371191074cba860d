import { memoizeByIdentity } from '../caching/memoizeByIdentity';
import { foldText } from '../text/foldText';
import type { Person } from './person';

export const OTHER_SECTION_LETTER = '#';

const LEADING_SYMBOLS_PATTERN = /^[^\p{L}\p{N}]+/u;
/** Sorts after every letter that has an upper case. */
const OTHER_SECTION_PREFIX = '\uffff';

export interface NameEntry {
  person: Person;
  /** The heading of the person's section in an alphabetical list. */
  letter: string;
  sortKey: string;
}

export const getNameEntry = memoizeByIdentity((person: Person): NameEntry => {
  const key = foldText(person.name).replace(LEADING_SYMBOLS_PATTERN, '');
  const letter = key.charAt(0).toUpperCase();
  return letter === key.charAt(0)
    ? { person, letter: OTHER_SECTION_LETTER, sortKey: OTHER_SECTION_PREFIX + key }
    : { person, letter, sortKey: key };
});

/**
 * Sorts by folded name, with names that start with a digit or an uncased script last. Plain string
 * comparison keeps each letter's section together, and is far faster than a collator on Android.
 */
export const sortNameEntries = memoizeByIdentity(
  (people: ReadonlyMap<string, Person>): readonly NameEntry[] =>
    Array.from(people.values(), getNameEntry).sort((first, second) => {
      if (first.sortKey < second.sortKey) return -1;
      return first.sortKey === second.sortKey ? 0 : 1;
    }),
);

export const sortPeopleByName = memoizeByIdentity(
  (people: ReadonlyMap<string, Person>): readonly Person[] =>
    sortNameEntries(people).map(({ person }) => person),
);
