import type { AppRecords } from '../../src/domain/data/appData';
import type { Person } from '../../src/domain/people/person';
import { createFakeServices } from '../fakes/fakeServices';
import { buildPerson } from '../fixtures/records';
import { renderApp } from './renderApp';

export const LIST_LENGTH = 1000;

/** Returns "Friend 0000" to "Friend 0999". They live in Lyon and are equally overdue. */
export function buildFriends(fields: Partial<Person> = {}): Person[] {
  return Array.from({ length: LIST_LENGTH }, (_, index) => {
    const name = `Friend ${String(index).padStart(4, '0')}`;
    const location = { city: 'Lyon', country: 'France' };
    return buildPerson({
      name,
      photoUri: name,
      lastContactAt: '2025-01-01',
      ...location,
      ...fields,
    });
  });
}

/**
 * Starts the app. A row asks the file storage for its photo's URI in every render, and the photos
 * of `buildFriends` have their person's name, so those calls tell whose rows rendered.
 */
export async function renderCountingApp(records: Partial<AppRecords>) {
  const services = createFakeServices();
  const getUri = jest.spyOn(services.fileStorage, 'getUri');
  await renderApp({ ...records, services });
  return async function listRenderedNames(performAction: () => Promise<void>) {
    getUri.mockClear();
    await performAction();
    return [...new Set(getUri.mock.calls.map(([{ name }]) => name))].sort();
  };
}
