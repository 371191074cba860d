import { screen } from '@testing-library/react-native';

import { BUILT_IN_CIRCLES } from '../../../src/domain/circles/circle';
import { createFakeJpeg } from '../../fakes/fakePhotos';
import { createFakeServices } from '../../fakes/fakeServices';
import { buildBackupText } from '../../fixtures/backupFiles';
import { buildCircle, buildMoment, buildPerson } from '../../fixtures/records';
import { readStoredRecords } from '../../support/readStoredRecords';
import { advanceTime, renderApp } from '../../support/renderApp';
import { fillField, tap } from '../../support/userActions';
import { chooseBackup, createBackup } from './backupSteps';

const NAMES = ['Ana', 'Ben', 'Chen', 'Dara', 'Eli'];
const mara = buildPerson({ name: 'Mara' });
const noe = buildPerson({ name: 'Noé' });
const noeBackupText = buildBackupText({ people: [{ ...noe, photoData: '/9j/4G1hcmH/2Q==' }] });

test('acceptance check 11: export, erase and import restore people, photos, circles and moments', async () => {
  const services = createFakeServices();
  const { files } = services.fileStorage;
  const circles = [...BUILT_IN_CIRCLES, buildCircle({ id: 'book-club' })];
  const people = NAMES.map((name) =>
    buildPerson({ name, photoUri: `${name}.jpg`, circleIds: ['book-club'] }),
  );
  const moments = people.map(({ id }) => buildMoment({ personId: id }));
  for (const name of NAMES) files.set(`photos/${name}.jpg`, createFakeJpeg(name));
  await renderApp({ services, people, moments, circles });

  await createBackup();
  await tap('Share', 'Done', 'Erase all data');
  await fillField('Type DELETE to confirm', 'DELETE');
  await tap('Erase everything');
  expect((await readStoredRecords(services)).people).toEqual([]);
  await chooseBackup(services, services.fileSharing.sharedFiles[0].bytes);
  await tap(/^Replace all data/, 'Restore backup');

  expect(await screen.findByText('Keeper now holds 5 people, 5 photos, 5 moments.')).toBeVisible();
  const restored = await readStoredRecords(services);
  expect(restored).toMatchObject({
    people: people.map((person) => ({ ...person, photoUri: expect.any(String) })),
    circles,
    moments,
  });
  expect(restored.people.map(({ photoUri }) => files.get(`photos/${photoUri}`))).toEqual(
    NAMES.map((name) => createFakeJpeg(name)),
  );
});

test('acceptance check 12: a random JSON file shows an error and changes no data', async () => {
  const services = await renderApp({ people: [mara] });
  await chooseBackup(services, '{"temperature": 21, "people": ["a", "b"]}');
  expect(await screen.findByText('This file is not a valid backup')).toBeVisible();
  expect((await readStoredRecords(services)).people).toEqual([mara]);
});

test('a backup from a newer version asks for an update', async () => {
  await chooseBackup(await renderApp(), buildBackupText({ schemaVersion: 2 }));
  expect(await screen.findByText(/Update the app/)).toBeVisible();
});

test('a merge keeps the people on the phone and adds those of the backup', async () => {
  const services = await renderApp({ people: [mara] });
  await chooseBackup(services, noeBackupText);
  await tap('Merge backup', 'Done');
  const { people } = await readStoredRecords(services);
  expect(people.map(({ name }) => name)).toEqual(['Mara', 'Noé']);
});

test('a replacement says what it removes before it writes', async () => {
  const services = await renderApp({
    people: [mara],
    moments: [buildMoment({ personId: mara.id })],
  });
  await chooseBackup(services, noeBackupText);
  await tap(/^Replace all data/, 'Restore backup');
  expect(screen.getByText(/^This removes 1 person, 1 moment\./)).toBeVisible();
  expect((await readStoredRecords(services)).people).toEqual([mara]);
});

test('a confirmed replacement leaves only the people of the backup', async () => {
  const services = await renderApp({ people: [mara] });
  await chooseBackup(services, noeBackupText);
  await tap(/^Replace all data/, 'Restore backup', 'Replace', 'Done');
  const { people } = await readStoredRecords(services);
  expect(people.map(({ name }) => name)).toEqual(['Noé']);
});

test('the preview reports an undecodable photo', async () => {
  await chooseBackup(await renderApp(), buildBackupText({ people: [{ ...noe, photoData: '?' }] }));
  expect(await screen.findByText('1 photo can’t be read')).toBeVisible();
});

test('leaving the preview deletes the staged photos', async () => {
  const services = await renderApp();
  await chooseBackup(services, noeBackupText);
  await screen.findByText('What will change');
  await tap('Back');
  await advanceTime(1000);
  expect(await services.fileStorage.listFileNames('cache')).toEqual([]);
});

test('cancelling the file picker shows no error', async () => {
  await renderApp();
  await tap('Settings', /^Import backup/, 'Choose a file');
  expect(screen.getByText('Checked first')).toBeVisible();
});
