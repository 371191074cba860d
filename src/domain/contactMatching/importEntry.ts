import type { ImportedContact } from '../contactImport/importedContact';
import type { Person } from '../people/person';
import { toNameKey } from './identity';

export interface PersonMatch {
  person: Person;
  key: 'sourceId' | 'email' | 'phone' | 'name';
}

/** One person that an import adds or updates. */
export interface ImportEntry {
  /** Unique within one result of `matchContacts`. */
  id: string;
  /** More than one when the source repeats the person. */
  cards: [ImportedContact, ...ImportedContact[]];
  /** The folded name, for sorting and searching. */
  nameKey: string;
  /** The existing person that the cards describe. */
  match: PersonMatch | null;
  /** Without `match`: an existing person who shares a key, but who may be someone else. */
  possibleMatch: PersonMatch | null;
}

export function hasBirthday({ cards }: ImportEntry): boolean {
  return cards.some(({ birthDay }) => birthDay !== null);
}

/** Returns the entries whose name contains every word of `query`, ignoring case and accents. */
export function searchEntries(
  entries: readonly ImportEntry[],
  query: string,
): readonly ImportEntry[] {
  if (query.trim() === '') return entries;
  const words = toNameKey(query).split(' ');
  return entries.filter(({ nameKey }) => words.every((word) => nameKey.includes(word)));
}
