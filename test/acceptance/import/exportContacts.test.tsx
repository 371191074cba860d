import { screen } from '@testing-library/react-native';

import type { Person } from '../../../src/domain/people/person';
import { getPhotoLocation } from '../../../src/store/photos/savePhoto';
import type { ExternalFile } from '../../fakes/fakeFileExchange';
import { createFakeServices } from '../../fakes/fakeServices';
import { buildPerson } from '../../fixtures/records';
import { advanceTime, renderApp } from '../../support/renderApp';
import { tap } from '../../support/userActions';

const MARA = buildPerson({ name: 'Mara Test', birthDay: 29, birthMonth: 2 });
const IVO = buildPerson({ name: 'Ivo Test' });

async function openExport(people: Person[], services = createFakeServices()) {
  await renderApp({ people, services });
  await tap('Settings', 'Export contacts');
  return services;
}

function decodeFile({ name, bytes }: ExternalFile) {
  return { name, text: new TextDecoder().decode(bytes) };
}

test('Share hands over a vCard file with the photos', async () => {
  const services = createFakeServices();
  await services.fileStorage.writeBase64(getPhotoLocation('mara.jpg'), 'QUJD');
  await openExport([{ ...MARA, photoUri: 'mara.jpg' }, IVO], services);

  await tap('Export 2 people', 'Share');

  expect(screen.getByText('2 people, 1 photo')).toBeOnTheScreen();
  expect(services.fileSharing.sharedFiles.map(decodeFile)).toEqual([
    {
      name: 'keeper-contacts.vcf',
      text: expect.stringContaining('PHOTO;ENCODING=b;TYPE=JPEG:QUJD'),
    },
  ]);
});

test('"Save to…" saves a spreadsheet and says so', async () => {
  const { fileSharing } = await openExport([MARA, IVO]);

  await tap(/^Spreadsheet/, 'Export 2 people', 'Save to…');

  expect(screen.getByText('File saved')).toBeOnTheScreen();
  expect(fileSharing.savedFiles.map(decodeFile)).toEqual([
    { name: 'keeper-contacts.csv', text: expect.stringContaining('"Ivo Test"') },
  ]);
});

test('the calendar holds the birthdays', async () => {
  const { fileSharing } = await openExport([MARA, IVO]);

  await tap(/^Calendar/, 'Export 1 date', 'Share');

  expect(fileSharing.sharedFiles.map(decodeFile)).toEqual([
    { name: 'keeper-dates.ics', text: expect.stringContaining('SUMMARY:Mara Test’s birthday') },
  ]);
});

test('the calendar cannot be exported when nobody has a date', async () => {
  await openExport([IVO]);

  await tap(/^Calendar/);

  expect(screen.getByText('No dates yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

test('an app without people has nothing to export', async () => {
  await openExport([]);

  expect(screen.getByText('No one to export yet')).toBeOnTheScreen();
});

test('a photo that cannot be read is reported', async () => {
  const services = await openExport([{ ...MARA, photoUri: 'missing.jpg' }]);
  jest.spyOn(services.fileStorage, 'readBase64').mockRejectedValue(new Error('Read failed'));

  await tap('Export 1 person');

  expect(await screen.findByText('1 photo is missing')).toBeOnTheScreen();
});

test('a cancelled "Save to…" does not claim that the file was saved', async () => {
  const { fileSharing } = await openExport([MARA]);
  fileSharing.isSaveCancelled = true;

  await tap('Export 1 person', 'Save to…');

  expect(screen.getByText('Your file is ready')).toBeOnTheScreen();
});

test('a failed "Save to…" is reported', async () => {
  const { fileSharing } = await openExport([MARA]);
  jest.spyOn(fileSharing, 'saveFile').mockRejectedValue(new Error('Read-only directory'));

  await tap('Export 1 person', 'Save to…');

  expect(screen.getByText('Could not save the file')).toBeOnTheScreen();
});

test('"Try again" completes an export whose write failed', async () => {
  const { fileStorage } = await openExport([MARA]);
  jest.spyOn(fileStorage, 'openWriter').mockRejectedValueOnce(new Error('Disk full'));

  await tap('Export 1 person', 'Try again');

  expect(await screen.findByText('Your file is ready')).toBeOnTheScreen();
});

test('Cancel returns to the formats and leaves no file', async () => {
  const { fileStorage } = await openExport([{ ...MARA, photoUri: 'mara.jpg' }]);
  const readDurationMs = 60_000;
  jest
    .spyOn(fileStorage, 'readBase64')
    .mockReturnValue(new Promise((resolve) => setTimeout(resolve, readDurationMs, 'QUJD')));

  await tap('Export 1 person', 'Cancel');
  await advanceTime(readDurationMs + 1000);

  expect(screen.getByRole('button', { name: 'Export 1 person' })).toBeOnTheScreen();
  expect(await fileStorage.listFileNames('cache')).toEqual([]);
});
