import type { Services } from '../../src/services/services';
import { readStoredState } from '../../src/store/persistence/readStoredState';
import { advanceTime } from './renderApp';

/** Lets pending writes finish, and returns the people that a restart would find, by name. */
export async function readStoredPeople({ keyValueStorage }: Services) {
  await advanceTime(100);
  const { storedState } = await readStoredState(keyValueStorage);
  const people = [...(storedState?.data.people.values() ?? [])];
  return people.sort((first, second) => first.name.localeCompare(second.name));
}
