import { screen } from '@testing-library/react-native';

import { openProfile } from '../../support/openProfile';
import { restartApp } from '../../support/renderApp';
import { listMomentLabels } from '../../support/screenQueries';
import { fillField, openPerson, tap } from '../../support/userActions';

async function startMoment(title: string) {
  await tap('Add moment');
  await fillField('Title', title);
}

test('a moment takes two taps and its title, and then shows on the timeline', async () => {
  await openProfile();
  await startMoment('Coffee at the market');
  await tap('Save');
  expect(listMomentLabels()).toEqual(['Coffee at the market, Meeting, 11 January 2027']);
});

test('the kind, date and note of a moment survive a restart', async () => {
  const services = await openProfile();
  await startMoment('Sintra');
  await tap('Trip', 'Yesterday', 'Note (optional)');
  await fillField('Note', 'It rained');
  await tap('Save');

  await restartApp(services);
  await openPerson('Mara Test');
  await tap('Timeline');
  expect(listMomentLabels()).toEqual(['Sintra, Trip, 10 January 2027, It rained']);
});

test('a moment with a picked future date is planned', async () => {
  await openProfile();
  await startMoment('Concert');
  await tap('Pick a date', '23 January 2027', 'Save');
  expect(listMomentLabels()).toEqual(['Concert, Meeting, planned for 23 January 2027']);
});

test.each([
  ['Call', 'due in 30 days'],
  ['Milestone', 'overdue 10 days'],
])('after a %s today, a person who was overdue is "%s"', async (kind, status) => {
  await openProfile({ lastContactAt: '2026-12-02' });
  await startMoment('News');
  await tap(kind, 'Save', 'Details');
  expect(screen.getByText(status)).toBeOnTheScreen();
});

test.each([
  ['a blank title', '  ', 'Title is required'],
  ['a title of 121 characters', 'a'.repeat(121), 'Title can be up to 120 characters'],
])('%s blocks Save with an error', async (_case, title, message) => {
  await openProfile();
  await startMoment(title);
  await tap('Save');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('closing with a typed title asks first, and Keep editing keeps it', async () => {
  await openProfile();
  await startMoment('Coffee');
  await tap('Close', 'Keep editing');
  expect(screen.getByDisplayValue('Coffee')).toBeOnTheScreen();
});

test('Discard adds no moment', async () => {
  await openProfile();
  await startMoment('Coffee');
  await tap('Close', 'Discard', 'Timeline');
  expect(listMomentLabels()).toEqual([]);
});

test('editing a Contact moment keeps its kind', async () => {
  await openProfile({}, [{ kind: 'Contact', title: 'Talked' }]);
  await tap('Timeline', /^Talked, Contact/);
  await fillField('Title', 'Talked about the move');
  await tap('Save');
  expect(listMomentLabels()).toEqual(['Talked about the move, Contact, 1 December 2026']);
});
