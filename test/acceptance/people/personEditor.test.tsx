import { screen } from '@testing-library/react-native';

import { buildPerson } from '../../fixtures/records';
import { readStoredPeople } from '../../support/readStoredRecords';
import { renderApp } from '../../support/renderApp';
import { listButtonNames } from '../../support/screenQueries';
import { fillField, openPerson, setSwitch, tap } from '../../support/userActions';

async function openNewPerson(options = {}) {
  const services = await renderApp(options);
  await tap('People', 'Add person');
  return services;
}

test('acceptance check 6: a blank name and a day without a month block saving, each with an error', async () => {
  const services = await openNewPerson();
  await fillField('Day', '14');

  await tap('Save');

  expect(screen.getByText('Name is required')).toBeOnTheScreen();
  expect(screen.getByText('Choose the month too')).toBeOnTheScreen();
  expect(await readStoredPeople(services)).toEqual([]);
});

test('an error disappears once its field is corrected', async () => {
  await openNewPerson();
  await tap('Save');

  await fillField('Name', 'Mara');

  expect(screen.queryByText('Name is required')).toBeNull();
});

test('saving a new person opens their profile', async () => {
  await openNewPerson();
  await fillField('Name', 'Mara Test');

  await tap('Save');

  expect(screen.getByRole('tab', { name: 'Timeline' })).toBeOnTheScreen();
});

test('every field of the editor is stored', async () => {
  const services = await openNewPerson();
  await fillField('Name', ' Mara Test ');
  await fillField('Nickname', 'Mimi');
  await fillField('Day', '29');
  await tap('Family', 'Month', 'February');
  await fillField('City', 'Lyon');
  await fillField('Country', 'France');
  await tap(
    'Add phone and email',
    'Add email address',
    'Add how we met',
    'Add interests',
    'Add notes',
  );
  await fillField('Phone number 1', '+33 6 12');
  await fillField('Email address 1', 'mara@example.com');
  await fillField('How we met', 'At school');
  await fillField('Add an interest', 'Jazz, Chess');
  await fillField('Notes', 'Vegetarian');
  await tap('Add sizes', 'Use Shoe', 'Add important dates', 'Date', '20 January 2027');
  await fillField('Size 1', 'EU 42');
  await fillField('Date 1 label', 'Exam');
  await setSwitch('Every year', false);
  await tap('Add keeping in touch', 'Quarterly', 'Last talked', '4 January 2027');

  await tap('Save');

  expect(await readStoredPeople(services)).toMatchObject([
    {
      name: 'Mara Test',
      nickname: 'Mimi',
      birthDay: 29,
      birthMonth: 2,
      birthYear: null,
      city: 'Lyon',
      country: 'France',
      circleIds: ['family'],
      phones: [{ label: 'Mobile', value: '+33 6 12' }],
      emails: [{ label: 'Home', value: 'mara@example.com' }],
      howMet: 'At school',
      interests: ['Jazz', 'Chess'],
      notes: 'Vegetarian',
      sizes: [{ label: 'Shoe', value: 'EU 42' }],
      importantDates: [{ label: 'Exam', date: '2027-01-20', yearly: false }],
      contactIntervalDays: 90,
      lastContactAt: '2027-01-04',
    },
  ]);
});

test('editing keeps the fields that the editor does not show', async () => {
  const giftIdeas = [{ id: 'gift', title: 'Apron' }];
  const services = await renderApp({ people: [buildPerson({ name: 'Mara', giftIdeas })] });
  await openPerson('Mara');
  await tap('Edit');
  await fillField('Name', 'Marah');

  await tap('Save');

  expect(await readStoredPeople(services)).toMatchObject([{ name: 'Marah', giftIdeas }]);
});

test('a circle created in the editor is selected for the person', async () => {
  await openNewPerson();
  await tap('New circle');
  await fillField('Name', 'Choir');

  await tap('Save');

  expect(screen.getByRole('checkbox', { name: 'Choir' })).toBeChecked();
});

test('interests of other people are suggested', async () => {
  await openNewPerson({ people: [buildPerson({ interests: ['Climbing', 'Fado'] })] });
  await tap('Add interests');

  await fillField('Add an interest', 'cl');

  expect(listButtonNames(/^Use /)).toEqual(['Use Climbing']);
});

test('Cancel without changes leaves at once', async () => {
  await openNewPerson();

  await tap('Cancel');

  expect(screen.queryByText('New person')).toBeNull();
});

test('"Keep editing" after Cancel keeps the typed name', async () => {
  await openNewPerson();
  await fillField('Name', 'Mara');

  await tap('Cancel', 'Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mara');
});

test('Discard after Cancel leaves the editor', async () => {
  await openNewPerson();
  await fillField('Name', 'Mara');

  await tap('Cancel', 'Discard');

  expect(screen.queryByText('New person')).toBeNull();
});

test.each(['Choose from gallery', 'Take a photo'])(
  '"%s" stores a photo file for the person',
  async (source) => {
    const services = await openNewPerson();
    await fillField('Name', 'Mara');

    await tap('Add photo', source, 'Save');

    const [person] = await readStoredPeople(services);
    expect(await services.fileStorage.listFileNames('photos')).toEqual([person.photoUri]);
  },
);

test('a denied camera permission offers "Open settings"', async () => {
  const services = await openNewPerson();
  services.photoPicker.nextResult = { status: 'denied' };

  await tap('Add photo', 'Take a photo', 'Open settings');

  expect(services.linkOpener.settingsOpenCount).toBe(1);
});

test('a person can be saved after the camera permission was denied', async () => {
  const services = await openNewPerson();
  services.photoPicker.nextResult = { status: 'denied' };
  await fillField('Name', 'Mara');

  await tap('Add photo', 'Take a photo', 'Save');

  expect(await readStoredPeople(services)).toMatchObject([{ name: 'Mara', photoUri: null }]);
});

test('"Open settings" says so when the system settings cannot be opened', async () => {
  const services = await openNewPerson();
  services.photoPicker.nextResult = { status: 'denied' };
  jest.spyOn(services.linkOpener, 'openSettings').mockRejectedValue(new Error('No activity'));

  await tap('Add photo', 'Take a photo', 'Open settings');

  expect(screen.getByText(/^Could not open settings/)).toBeOnTheScreen();
});
