import { toAppRecords } from '../../src/domain/data/appData';
import type { Services } from '../../src/services/services';
import { readStoredState } from '../../src/store/persistence/readStoredState';
import { advanceTime } from './renderApp';

/** Returns the records that a restart would load. Throws when nothing is stored. */
export async function readStoredRecords(services: Services) {
  const data = await readStoredData(services);
  if (!data) throw new Error('The key-value storage holds no data');
  return toAppRecords(data);
}

/** Returns the people that a restart would load, sorted by name. */
export async function readStoredPeople(services: Services) {
  const people = [...((await readStoredData(services))?.people.values() ?? [])];
  return people.sort((first, second) => first.name.localeCompare(second.name));
}

/** Lets pending writes finish first. */
async function readStoredData({ keyValueStorage }: Services) {
  await advanceTime(100);
  return (await readStoredState(keyValueStorage)).storedState?.data;
}
