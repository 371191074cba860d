import type { AppData } from '../data/appData';
import { createTaskRunner } from '../tasks/taskRunner';
import { listCities } from './cities';
import { getLocationGroups } from './getLocationGroups';
import { loadCitiesByCountryCode } from './locationDataset';
import { resolveLocation } from './resolveLocation';

/** Decodes the city dataset and groups `people` in time slices, so that no screen has to. */
export async function prepareLocations(
  people: AppData['people'],
  signal?: AbortSignal,
): Promise<void> {
  const runner = createTaskRunner({ signal });
  for (const countryCode of Object.keys(loadCitiesByCountryCode())) {
    if (runner.isYieldDue()) await runner.yieldNow();
    listCities(countryCode);
  }
  await runner.yieldNow();
  listCities(null);
  for (const person of people.values()) {
    if (runner.isYieldDue()) await runner.yieldNow();
    resolveLocation(person);
  }
  await runner.yieldNow();
  getLocationGroups(people);
}
