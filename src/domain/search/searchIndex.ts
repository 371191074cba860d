import { memoizeByIdentity } from '../caching/memoizeByIdentity';
import type { Person } from '../people/person';
import { getNameEntry, sortPeopleByName } from '../people/sortPeopleByName';
import { createTaskRunner } from '../tasks/taskRunner';
import { foldText } from '../text/foldText';
import { listSearchFields } from './searchFields';

export interface SearchEntry {
  person: Person;
  /** The folded name and nickname, with a space before every word. */
  nameText: string;
  /** All folded searchable text, including `nameText`. */
  text: string;
}

const getSearchEntry = memoizeByIdentity((person: Person): SearchEntry => {
  const nameText = foldText(` ${person.name} ${person.nickname ?? ''}`);
  const fieldTexts = listSearchFields(person).map(({ text }) => foldText(text));
  return { person, nameText, text: [nameText, ...fieldTexts].join('\n') };
});

/** Returns the entries in name order. An edit recomputes only the edited person's entry. */
export const getSearchIndex = memoizeByIdentity(
  (people: ReadonlyMap<string, Person>): readonly SearchEntry[] =>
    sortPeopleByName(people).map(getSearchEntry),
);

/** Builds the index in time slices, so that neither the People tab nor a keystroke has to. */
export async function prepareSearchIndex(
  people: ReadonlyMap<string, Person>,
  signal?: AbortSignal,
): Promise<void> {
  const runner = createTaskRunner({ signal });
  for (const person of people.values()) {
    getNameEntry(person);
    getSearchEntry(person);
    if (runner.isYieldDue()) await runner.yieldNow();
  }
  await runner.yieldNow();
  getSearchIndex(people);
}
