import type { Person } from '../people/person';
import { sortPeopleByName } from '../people/sortPeopleByName';
import { foldText } from '../text/foldText';
import { getNameIndex, getSearchIndex, type SearchEntry } from './searchIndex';

type SearchIndex = readonly SearchEntry[];

/** `names` covers names and nicknames only, and does not wait for the search index. */
export type SearchScope = 'allFields' | 'names';

/** The latest search of each index. Typing on can only narrow its matches. */
const latestSearches = new WeakMap<SearchIndex, { query: string; matches: SearchIndex }>();

export function parseSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/**
 * Returns the people whose text contains every word of `query`, ignoring case and accents. Name
 * matches come first, and each rank is in name order. A blank `query` matches everyone.
 */
export function searchPeople(
  people: ReadonlyMap<string, Person>,
  query: string,
  scope: SearchScope = 'allFields',
): readonly Person[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return sortPeopleByName(people);
  const index = scope === 'names' ? getNameIndex(people) : getSearchIndex(people);
  return rankMatches(findMatches(index, terms), terms);
}

function findMatches(index: SearchIndex, terms: readonly string[]): SearchIndex {
  const query = terms.join(' ');
  const latest = latestSearches.get(index);
  let matches = latest && query.startsWith(latest.query) ? latest.matches : index;
  for (const term of terms) matches = matches.filter((entry) => entry.text.includes(term));
  latestSearches.set(index, { query, matches });
  return matches;
}

function rankMatches(matches: SearchIndex, terms: readonly string[]): Person[] {
  const wordStartMatches: Person[] = [];
  const nameMatches: Person[] = [];
  const otherMatches: Person[] = [];
  const isInName = createMatcher(terms);
  const isAtWordStart = createMatcher(terms.map((term) => ` ${term}`));
  for (const { person, nameText } of matches) {
    if (!isInName(nameText)) otherMatches.push(person);
    else if (isAtWordStart(nameText)) wordStartMatches.push(person);
    else nameMatches.push(person);
  }
  return wordStartMatches.concat(nameMatches, otherMatches);
}

/** Chains one closure per term, because `every` would allocate a closure for each person. */
function createMatcher([term = '', ...otherTerms]: readonly string[]): (text: string) => boolean {
  if (otherTerms.length === 0) return (text) => text.includes(term);
  const matchesOtherTerms = createMatcher(otherTerms);
  return (text) => text.includes(term) && matchesOtherTerms(text);
}
