import { screen } from '@testing-library/react-native';

import { DAILY_SNAPSHOT_DELAY_MS } from '../../../src/store/snapshots/createSnapshotScheduler';
import { readStoredState } from '../../../src/store/persistence/readStoredState';
import type { FakeServices } from '../../fakes/fakeServices';
import { buildPerson } from '../../fixtures/records';
import { advanceTime, renderApp } from '../../support/renderApp';
import { tap } from '../../support/userActions';

export const SNAPSHOT_ROW_NAME = /^Today, .*, 1 person, 1 moment$/;

/** Starts the app with one overdue person, for whom Today shows "Talked today". */
export function renderAppWithAna(): Promise<FakeServices> {
  return renderApp({ people: [buildPerson({ name: 'Ana', lastContactAt: '2026-01-01' })] });
}

/** Makes a change, and waits for its daily snapshot of one person and one moment. */
export async function renderAppWithSnapshot(): Promise<FakeServices> {
  const services = await renderAppWithAna();
  await tap(/Talked/);
  await advanceTime(DAILY_SNAPSHOT_DELAY_MS);
  return services;
}

/** Ends the app, replaces what is stored with `values`, and starts the app again. */
export async function restartWithValues(services: FakeServices, values: Record<string, string>) {
  await screen.unmount();
  services.keyValueStorage.values.clear();
  await services.keyValueStorage.setItems(Object.entries(values));
  await renderApp({ services });
}

export async function readStoredCounts({ keyValueStorage }: FakeServices) {
  const data = (await readStoredState(keyValueStorage)).storedState?.data;
  return {
    personCount: data?.people.size,
    momentCount: [...(data?.momentsByPersonId.values() ?? [])].flat().length,
  };
}
