import { screen } from '@testing-library/react-native';

import { restartApp } from '../../support/renderApp';
import { fillField, tap } from '../../support/userActions';
import {
  readStoredCounts,
  renderAppWithAna,
  renderAppWithSnapshot,
  SNAPSHOT_ROW_NAME,
} from './dataSafetySteps';

async function eraseThroughSettings() {
  await tap('Settings', 'Erase all data');
  await fillField('Type DELETE to confirm', 'DELETE');
  await tap('Erase everything');
}

describe('the snapshot list', () => {
  test('is empty before the first change', async () => {
    await renderAppWithAna();

    await tap('Settings', /^Snapshots/);

    expect(await screen.findByText('No snapshots yet')).toBeOnTheScreen();
  });

  test('shows the snapshots on Try again after a read failure', async () => {
    const services = await renderAppWithSnapshot();
    jest.spyOn(services.fileStorage, 'listFileNames').mockRejectedValueOnce(new Error('Locked'));

    await tap('Settings', /^Snapshots/, 'Try again');

    expect(await screen.findByRole('button', { name: SNAPSHOT_ROW_NAME })).toBeOnTheScreen();
  });

  test('gains a snapshot of the replaced data after a restore', async () => {
    await renderAppWithSnapshot();

    await tap('Settings', /^Snapshots/, SNAPSHOT_ROW_NAME, 'Restore');

    expect(await screen.findByText('Before a restore')).toBeOnTheScreen();
  });

  test('reports a restore that fails', async () => {
    const services = await renderAppWithSnapshot();
    jest.spyOn(services.fileStorage, 'openWriter').mockRejectedValue(new Error('Disk full'));

    await tap('Settings', /^Snapshots/, SNAPSHOT_ROW_NAME, 'Restore');

    expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
  });
});

describe('Erase all data', () => {
  test.each(['', 'delete'])('is disabled while the typed text is "%s"', async (text) => {
    await renderAppWithAna();

    await tap('Settings', 'Erase all data');
    await fillField('Type DELETE to confirm', text);

    expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
  });

  test('removes the records and the snapshots', async () => {
    const services = await renderAppWithSnapshot();

    await eraseThroughSettings();

    expect(await readStoredCounts(services)).toEqual({ personCount: 0, momentCount: 0 });
    expect([...services.fileStorage.files.keys()]).toEqual([]);
  });

  test('is followed by a normal start, not by the recovery screen', async () => {
    const services = await renderAppWithSnapshot();
    await eraseThroughSettings();

    await restartApp(services);

    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  test('says so when files remain', async () => {
    const services = await renderAppWithSnapshot();
    jest.spyOn(services.fileStorage, 'clearDirectory').mockRejectedValue(new Error('Busy'));

    await eraseThroughSettings();

    expect(await screen.findByText(/^Some data is still on this phone/)).toBeOnTheScreen();
  });
});
