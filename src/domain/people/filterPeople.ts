import { createLocationPredicate, type LocationFilter } from '../locations/locationFilter';
import { searchPeople, type SearchScope } from '../search/searchPeople';
import type { Person } from './person';
import { sortNameEntries } from './sortPeopleByName';

export interface PeopleFilter {
  query: string;
  /** A person matches when they are in any of these. Empty matches everyone. */
  circleIds: readonly string[];
  location: LocationFilter | null;
  isArchivedOnly: boolean;
}

export const NO_PEOPLE_FILTER: PeopleFilter = {
  query: '',
  circleIds: [],
  location: null,
  isArchivedOnly: false,
};

export interface FilteredPeople {
  /** People, each section preceded by its letter. Search results are ranked and have no sections. */
  items: readonly (Person | string)[];
  /** The index in `items` of each section's letter. */
  letterIndexes: ReadonlyMap<string, number>;
  personCount: number;
}

/** Archived people are listed only by a search or by `isArchivedOnly`. */
export function filterPeople(
  people: ReadonlyMap<string, Person>,
  filter: PeopleFilter,
  searchScope?: SearchScope,
): FilteredPeople {
  const { query, circleIds, location, isArchivedOnly } = filter;
  const isInLocation = createLocationPredicate(location);
  const isSelectedCircle = (id: string): boolean => circleIds.includes(id);
  const hasChipFilter = circleIds.length > 0 || location !== null || isArchivedOnly;
  const matchesChips = (person: Person): boolean =>
    (!isArchivedOnly || person.isArchived) &&
    (circleIds.length === 0 || person.circleIds.some(isSelectedCircle)) &&
    isInLocation(person);

  const letterIndexes = new Map<string, number>();
  if (query.trim() !== '') {
    const results = searchPeople(people, query, searchScope);
    const items = hasChipFilter ? results.filter(matchesChips) : results;
    return { items, letterIndexes, personCount: items.length };
  }

  const items: (Person | string)[] = [];
  for (const { person, letter } of sortNameEntries(people)) {
    if (hasChipFilter && !matchesChips(person)) continue;
    if (person.isArchived && !isArchivedOnly) continue;
    if (!letterIndexes.has(letter)) letterIndexes.set(letter, items.push(letter) - 1);
    items.push(person);
  }
  return { items, letterIndexes, personCount: items.length - letterIndexes.size };
}
