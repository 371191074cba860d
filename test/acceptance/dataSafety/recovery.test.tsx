import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../fakes/fakeServices';
import { buildPerson } from '../../fixtures/records';
import { advanceTime, renderApp } from '../../support/renderApp';
import { fillField, tap } from '../../support/userActions';
import {
  readStoredCounts,
  renderAppWithAna,
  renderAppWithSnapshot,
  restartWithValues,
  SNAPSHOT_ROW_NAME,
} from './dataSafetySteps';

const DAMAGED_VALUES = { manifest: '{"schemaVersion":1,' };

describe('after a failed read', () => {
  test('the recovery screen overwrites nothing, even on Try again', async () => {
    const services = await renderAppWithAna();
    await restartWithValues(services, DAMAGED_VALUES);

    await tap('Try again');

    expect(screen.getByText(/^Still no luck/)).toBeOnTheScreen();
    expect(Object.fromEntries(services.keyValueStorage.values)).toEqual(DAMAGED_VALUES);
  });

  test('Try again opens the data once it is readable', async () => {
    const services = createFakeServices();
    jest.spyOn(services.keyValueStorage, 'getItems').mockRejectedValueOnce(new Error('Locked'));
    await renderApp({
      services,
      people: [buildPerson({ name: 'Ana', lastContactAt: '2026-01-01' })],
    });

    await tap('Try again');

    expect(await screen.findByText('Ana')).toBeOnTheScreen();
  });

  test('restoring a snapshot opens the app with its data', async () => {
    const services = await renderAppWithSnapshot();
    await restartWithValues(services, DAMAGED_VALUES);

    await tap(SNAPSHOT_ROW_NAME, 'Restore');

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
    expect(await readStoredCounts(services)).toEqual({ personCount: 1, momentCount: 1 });
  });

  test('starting empty is disabled until DELETE is typed', async () => {
    await restartWithValues(await renderAppWithAna(), DAMAGED_VALUES);

    await tap('Start empty');

    expect(screen.getByRole('button', { name: 'Start empty' })).toBeDisabled();
  });

  test('starting empty opens the app', async () => {
    await restartWithValues(await renderAppWithAna(), DAMAGED_VALUES);

    await tap('Start empty');
    await fillField('Type DELETE to confirm', 'DELETE');
    await tap('Start empty');

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });
});

test('a start with emptied storage offers the latest snapshot', async () => {
  const services = await renderAppWithSnapshot();
  await restartWithValues(services, {});

  await tap('Restore the latest', 'Restore');

  expect(await readStoredCounts(services)).toEqual({ personCount: 1, momentCount: 1 });
});

test('data from a newer release asks for an update and offers nothing that overwrites it', async () => {
  await restartWithValues(await renderAppWithSnapshot(), { manifest: '{"schemaVersion":999}' });

  expect(screen.getByText('Update Keeper to continue')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button')).toEqual([]);
});

describe('after a render error', () => {
  async function renderFailingApp() {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = createFakeServices();
    const getUri = jest.spyOn(services.fileStorage, 'getUri').mockImplementation(() => {
      throw new Error('Injected render error');
    });
    const person = buildPerson({ name: 'Ana', photoUri: 'ana.jpg', lastContactAt: '2026-01-01' });
    await renderApp({ services, people: [person] });
    return { getUri };
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  test('Retry shows the app again', async () => {
    const { getUri } = await renderFailingApp();
    getUri.mockRestore();

    await tap('Retry');

    expect(await screen.findByText('Ana')).toBeOnTheScreen();
  });

  test('Export backup exports the data', async () => {
    await renderFailingApp();

    await tap('Export backup');
    await advanceTime(1000);

    expect(await screen.findByText(/^1 person/)).toBeOnTheScreen();
  });
});
