import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices } from '../../fakes/fakeServices';
import { buildPerson } from '../../fixtures/records';
import { buildVCard } from '../../support/contactFiles';
import { readStoredPeople, readStoredRecords } from '../../support/readStoredRecords';
import { advanceTime, renderApp } from '../../support/renderApp';
import { pressAndroidBackButton } from '../../support/systemEvents';
import { tap } from '../../support/userActions';
import { chooseFile, confirmImport, importFile, openImport } from './importSteps';

const MONICA_FILE = 'monica-v4-export.json';

async function openFile(fileName: string, content?: string) {
  const services = await renderApp({ people: [buildPerson({ name: 'Zoe' })] });
  await openImport();
  await chooseFile(services, fileName, content);
  return services;
}

test('the groups of a vCard file become circles', async () => {
  const services = await openFile('group-card.vcf');

  await confirmImport();

  const { circles } = await readStoredRecords(services);
  expect(circles.slice(3).map(({ name }) => name)).toEqual(['Choir', 'Neighbours']);
});

test('a second import of a Monica export changes nothing', async () => {
  const services = await renderApp({ people: [buildPerson()] });
  await importFile(services, MONICA_FILE);
  const records = await readStoredRecords(services);

  await openImport();
  await chooseFile(services, MONICA_FILE);
  await tap('Import 4 people');

  expect(await screen.findByText('Already up to date')).toBeOnTheScreen();
  expect(await readStoredRecords(services)).toEqual(records);
});

test('Undo reverts the whole import, also long after the Undo timeout of a toast', async () => {
  const services = await openFile(MONICA_FILE);
  const records = await readStoredRecords(services);
  await tap('Import 4 people');
  await screen.findByText('4 people added');
  await advanceTime(60_000);

  await tap('Undo import');

  expect(await readStoredRecords(services)).toEqual(records);
  expect(await services.fileStorage.listFileNames('photos')).toEqual([]);
});

test('the summary gives the reason for a photo that was left out', async () => {
  await openFile('photo-url.vcf');

  await tap('Import 3 people');

  expect(await screen.findAllByText(/the file only links to it/)).toHaveLength(3);
});

test('the summary leaves out the problems of people who were not selected', async () => {
  await openFile('photo-url.vcf');

  await tap(/^Imke/, 'Import 2 people');

  expect(await screen.findAllByText(/the file only links to it/)).toHaveLength(2);
});

test('an ambiguous date column is read in the order that the user chooses', async () => {
  const services = await openFile('date-order-ambiguous.csv');

  await tap('4 March 1985, Month first');
  await confirmImport();

  const [ansel] = await readStoredPeople(services);
  expect(ansel).toMatchObject({ name: 'Ansel Drummock', birthDay: 4, birthMonth: 3 });
});

test('a column that was not recognised can be mapped from the preview', async () => {
  const services = await openFile('friends.csv', 'Name,Known as\nAda Holm,Addy\n');

  await tap(/^Columns/, /^Known as/, 'Nickname', 'Continue');
  await confirmImport();

  const [ada] = await readStoredPeople(services);
  expect(ada.nickname).toBe('Addy');
});

test('a file without a recognised name column asks for it', async () => {
  await openFile('friends.csv', 'Mate,Birthday\nAda Holm,1990-03-14\n');

  await tap(/^Mate/, 'Full name', 'Continue');

  expect(await screen.findByRole('checkbox', { name: /^Ada Holm/ })).toBeChecked();
});

test('a file of another kind is refused with the kinds that work', async () => {
  await openFile('scan.pdf', '%PDF-1.7\0\0\0');

  expect(await screen.findByText(/Choose a vCard \(\.vcf\), a CSV file/)).toBeOnTheScreen();
});

test('a file over the size limit is refused with the limit', async () => {
  const services = createFakeServices();
  services.filePicker.pickFile = async () => ({ status: 'tooLarge', byteCount: 300_000_000 });
  await renderApp({ services });

  await tap('Import contacts', 'From a file');

  expect(await screen.findByText(/larger than 200 MB/)).toBeOnTheScreen();
});

test('an import whose snapshot cannot be written says so and adds nobody', async () => {
  const services = await openFile('ada.vcf', buildVCard('FN:Ada'));
  await screen.findByText('1 person found');
  services.fileStorage.openWriter = () => Promise.reject(new Error('The disk is full'));

  await tap('Import 1 person');

  expect(await screen.findByText('Could not import')).toBeOnTheScreen();
  expect(await readStoredPeople(services)).toMatchObject([{ name: 'Zoe' }]);
});

test.each<[string, () => Promise<void>]>([
  ['going back from the preview', () => tap('Back')],
  ['leaving the summary', confirmImport],
])('%s deletes the copy of the file', async (_title, leave) => {
  const services = await openFile('ada.vcf', buildVCard('FN:Ada'));
  await screen.findByText('1 person found');

  await leave();
  await advanceTime(1000);

  expect(await services.fileStorage.listFileNames('cache')).toEqual([]);
});

if (Platform.OS === 'android') {
  test('Android back returns from the preview to the choice of source', async () => {
    await openFile('ada.vcf', buildVCard('FN:Ada'));
    await screen.findByText('1 person found');

    await pressAndroidBackButton();

    expect(await screen.findByRole('button', { name: 'From a file' })).toBeOnTheScreen();
  });
}
