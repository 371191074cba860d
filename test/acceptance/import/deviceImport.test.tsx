import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../fakes/fakeServices';
import { buildDeviceContact } from '../../fixtures/importedContacts';
import { buildPerson } from '../../fixtures/records';
import { readStoredPeople, readStoredRecords } from '../../support/readStoredRecords';
import { renderApp } from '../../support/renderApp';
import { fillField, tap } from '../../support/userActions';
import { confirmImport, openImport } from './importSteps';

function createServices() {
  const services = createFakeServices();
  services.deviceContacts.contacts = [
    buildDeviceContact('Ada', { birthday: { year: null, month: 3, day: 14 } }),
    buildDeviceContact('Bén', { photoUri: 'file:///contacts/ben.jpg', note: 'Plays bass' }),
    buildDeviceContact('Cleo', { groupNames: ['family'] }),
  ];
  return services;
}

async function openPreview(services = createServices()) {
  await renderApp({ services });
  await tap('Import contacts', 'From this phone');
  return services;
}

async function readStoredNames(services: ReturnType<typeof createServices>) {
  return (await readStoredPeople(services)).map(({ name }) => name);
}

test('400 contacts are imported in three taps from the first run', async () => {
  const services = createServices();
  services.deviceContacts.contacts = Array.from({ length: 400 }, (_, index) =>
    buildDeviceContact(`Friend ${index}`),
  );
  await renderApp({ services });

  await tap('Import contacts', 'From this phone', 'Import 400 people');

  expect(await screen.findByText('400 people added')).toBeOnTheScreen();
  expect(await readStoredPeople(services)).toHaveLength(400);
});

test('the preview of 2,000 contacts mounts only the first rows', async () => {
  const services = createServices();
  services.deviceContacts.contacts = Array.from({ length: 2000 }, (_, index) =>
    buildDeviceContact(`Friend ${index}`),
  );

  await openPreview(services);

  expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(50);
});

test('birthdays, photos, notes and groups are imported, with No reminders', async () => {
  const services = await openPreview();

  await confirmImport();

  expect(await readStoredPeople(services)).toMatchObject([
    { name: 'Ada', birthDay: 14, birthMonth: 3, birthYear: null, isContactReminderDisabled: true },
    { name: 'Bén', photoUri: expect.stringMatching(/\.jpg$/), notes: 'Plays bass' },
    { name: 'Cleo', circleIds: ['family'] },
  ]);
});

test('selecting those with birthdays imports only them', async () => {
  const services = await openPreview();

  await tap('Select those with birthdays');
  await confirmImport();

  expect(await readStoredNames(services)).toEqual(['Ada']);
});

test('a contact found by search can be selected alone', async () => {
  const services = await openPreview();

  await tap('Select none');
  await fillField('Search contacts', 'BEN');
  await tap('Select all');
  await confirmImport();

  expect(await readStoredNames(services)).toEqual(['Bén']);
});

test('a new circle for the batch is created with everyone in it', async () => {
  const services = await openPreview();

  await tap(/^Add to a circle/);
  await fillField('New circle', 'Choir');
  await tap('Use new circle');
  await confirmImport();

  const { circles, people } = await readStoredRecords(services);
  const choir = circles.find(({ name }) => name === 'Choir');
  expect(people.filter(({ circleIds }) => circleIds.includes(choir.id))).toHaveLength(3);
});

test('an interval for the batch replaces No reminders', async () => {
  const services = await openPreview();

  await tap(/^Keep in touch/, 'Quarterly', 'Save');
  await confirmImport();

  const [ada] = await readStoredPeople(services);
  expect(ada).toMatchObject({ contactIntervalDays: 90, isContactReminderDisabled: false });
});

test('the preview marks a contact who is already in Keeper', async () => {
  await renderApp({ services: createServices(), people: [buildPerson({ name: 'Ada' })] });

  await openImport();
  await tap('From this phone');

  expect(
    await screen.findByRole('checkbox', { name: 'Ada, 14 Mar, In Keeper · adds details' }),
  ).toBeChecked();
});

test('denied access offers the system settings', async () => {
  const services = createServices();
  services.deviceContacts.access = 'denied';
  await openPreview(services);

  await tap('Open settings');

  expect(services.linkOpener.settingsOpenCount).toBe(1);
});

test('limited access lets the user share more contacts', async () => {
  const services = createServices();
  services.deviceContacts.access = 'limited';
  services.deviceContacts.unsharedContacts = [buildDeviceContact('Dev')];
  await openPreview(services);

  await tap('Share more contacts');

  expect(await screen.findByText('4 people found')).toBeOnTheScreen();
});

test('the summary reports entries that the phone could not read', async () => {
  const services = createServices();
  services.deviceContacts.unreadableCount = 2;
  await openPreview(services);

  await tap('Import 3 people');

  expect(await screen.findByText('Skipped: the phone couldn’t read the details')).toBeOnTheScreen();
});

test('Cancel while reading returns to the choice of source', async () => {
  const services = createServices();
  services.deviceContacts.listContacts = () => new Promise(() => {});
  await openPreview(services);

  await tap('Cancel');

  expect(await screen.findByRole('button', { name: 'From a file' })).toBeOnTheScreen();
});

test('Cancel while importing keeps the selection and adds nobody', async () => {
  const services = createServices();
  let finishEncoding = () => {};
  services.photoEncoder.encodePhoto = () => new Promise((resolve) => (finishEncoding = resolve));
  await openPreview(services);

  await tap(/^Ada/, 'Import 2 people', 'Cancel');
  finishEncoding();

  expect(await screen.findByRole('button', { name: 'Import 2 people' })).toBeOnTheScreen();
  expect(await readStoredNames(services)).toEqual([]);
});

test('Back asks before it discards a selection made row by row', async () => {
  await openPreview();

  await tap(/^Ada/, 'Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
