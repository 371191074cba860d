import { screen } from '@testing-library/react-native';

import { buildMoment, buildPerson } from '../../fixtures/records';
import { advanceTime, renderApp, restartApp } from '../../support/renderApp';
import { tap } from '../../support/userActions';
import { createBackup } from './backupSteps';

const mara = buildPerson({ name: 'Mara' });
const records = { people: [mara], moments: [buildMoment({ personId: mara.id })] };

test('a finished export says what it holds', async () => {
  await renderApp(records);
  await createBackup();
  expect(await screen.findByText('1 person, 0 photos, 1 moment')).toBeVisible();
});

test('an export names the person whose photo file is missing', async () => {
  await renderApp({ people: [{ ...mara, photoUri: 'absent.jpg' }] });
  await createBackup();
  expect(await screen.findByText('1 photo is missing')).toBeVisible();
  expect(screen.getByText('Everything else is included for Mara.')).toBeVisible();
});

test('Settings shows a saved export as saved, also after a restart', async () => {
  const services = await renderApp(records);
  await createBackup();
  await tap('Save to…', 'Done');
  await restartApp(services);
  await tap('Settings');
  expect(screen.getByText('Saved today · 1 person')).toBeVisible();
});

test('Settings does not claim that a shared export was saved', async () => {
  await renderApp(records);
  await createBackup();
  await tap('Share', 'Done');
  expect(screen.getByText('Shared today · check that it arrived')).toBeVisible();
});

test('a failed save says so and keeps the backup on offer', async () => {
  const services = await renderApp(records);
  services.fileSharing.saveFile = () => Promise.reject(new Error('Read-only directory'));
  await createBackup();
  await tap('Save to…');
  expect(screen.getByText('Could not save the backup')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('an export on a full phone says how much space to free', async () => {
  const services = await renderApp(records);
  services.fileStorage.getAvailableByteCount = async () => 0;
  await createBackup();
  expect(await screen.findByText(/^Free up at least 10 MB/)).toBeVisible();
});

test('Cancel stops an export and leaves no file', async () => {
  const services = await renderApp(records);
  const { openReader } = services.fileStorage;
  let resume;
  const resumed = new Promise((resolve) => {
    resume = resolve;
  });
  services.fileStorage.openReader = (file) => resumed.then(() => openReader(file));
  await createBackup();
  await tap('Cancel');
  resume();
  await advanceTime(100);
  expect(screen.getByRole('button', { name: 'Create backup' })).toBeVisible();
  expect(await services.fileStorage.listFileNames('cache')).toEqual([]);
});

describe('the backup reminder', () => {
  const deviceState = { firstUnexportedChangeAt: '2026-12-01T12:00:00.000Z' };

  test('appears 31 days after a change that no export holds', async () => {
    const services = await renderApp(records);
    await tap('Settings', '7 days');
    services.clock.now = new Date(2027, 1, 11, 12);
    await restartApp(services);
    expect(screen.getByText('Time for a backup')).toBeVisible();
  });

  test('stays dismissed after a restart', async () => {
    const services = await renderApp({ ...records, deviceState });
    await tap('Dismiss');
    await restartApp(services);
    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  test('disappears after the export that it opens', async () => {
    await renderApp({ ...records, deviceState });
    await tap('Export backup', 'Create backup', 'Save to…', 'Done');
    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});
