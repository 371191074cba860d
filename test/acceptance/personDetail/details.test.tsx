import { screen } from '@testing-library/react-native';

import { buildCircle, buildPerson } from '../../fixtures/records';
import { openProfile } from '../../support/openProfile';
import { renderApp } from '../../support/renderApp';
import { listMomentLabels } from '../../support/screenQueries';
import { openPerson, tap } from '../../support/userActions';

test('a profile with only a name shows no empty card', async () => {
  await openProfile();
  expect(screen.getByRole('button', { name: 'Add more details' })).toBeOnTheScreen();
  expect(screen.queryByText(/^(Birthday|How we met|Interests|Sizes|Gift ideas|Notes)$/)).toBeNull();
});

test.each([
  [
    { birthDay: 14, birthMonth: 1, birthYear: 1987 },
    /^Birthday, in 3 days, Thu,? 14 January, Turns 40$/,
  ],
  [{ howMet: 'On a train' }, 'How we met, On a train'],
  [{ interests: ['Climbing', 'Fado'] }, 'Interests, Climbing, Fado'],
  [{ sizes: [{ label: 'Shoe', value: 'EU 42' }] }, 'Sizes, Shoe EU 42'],
  [{ notes: 'No walnuts' }, 'Notes, No walnuts'],
  [
    { importantDates: [{ id: 'date', label: 'Wedding', date: '2019-01-19', yearly: true }] },
    'Important dates, Wedding 19 January 2019 · yearly, next in 8 days',
  ],
])('a profile with %j shows its card', async (fields, name) => {
  await openProfile(fields);
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('tapping a card opens Person Editor with its value', async () => {
  await openProfile({ howMet: 'On a train' });
  await tap(/^How we met/);
  expect(await screen.findByDisplayValue('On a train')).toBeOnTheScreen();
});

test.each([
  [{ lastContactAt: '2026-12-02' }, 'overdue 10 days, Talked 6 weeks ago, Every 30 days (default)'],
  [
    { lastContactAt: '2027-01-04', contactIntervalDays: 7 },
    'due today, Talked 7 days ago, Every 7 days, Set for Mara',
  ],
  [{ isContactReminderDisabled: true }, 'No reminders, No contact noted yet, Set for Mara'],
])('the contact status of %j reads "%s"', async (fields, status) => {
  await openProfile(fields);
  expect(screen.getByRole('button', { name: `In touch, ${status}` })).toBeOnTheScreen();
});

test('the contact status names the circle that sets the interval', async () => {
  const circle = buildCircle({ contactIntervalDays: 14 });
  await renderApp({ circles: [circle], people: [buildPerson({ circleIds: [circle.id] })] });
  await openPerson('Mara Test');
  expect(screen.getByText('From Book club')).toBeOnTheScreen();
});

test('the contact status shows a snooze', async () => {
  await openProfile({ lastContactAt: '2026-12-02', snoozedUntil: '2027-01-18' });
  expect(screen.getByText('Snoozed until 18 Jan')).toBeOnTheScreen();
});

test('End snooze removes the snooze', async () => {
  await openProfile({ lastContactAt: '2026-12-02', snoozedUntil: '2027-01-18' });
  await tap('More actions', 'End snooze');
  expect(screen.queryByText(/^Snoozed/)).toBeNull();
});

test('Talked today adds a Contact moment dated today', async () => {
  await openProfile();
  await tap('Talked today', 'Timeline');
  expect(listMomentLabels()).toEqual(['Talked, Contact, 11 January 2027']);
});

test('tapping the photo opens it full screen', async () => {
  await openProfile({ photoUri: 'mara.jpg' });
  await tap('View photo');
  expect(screen.getByLabelText('Photo of Mara Test')).toBeOnTheScreen();
});

test.each([
  [{ lastContactAt: '2027-01-04' }, 0],
  [{ contactIntervalDays: 7 }, 1],
])('the editor of a person with %j opens %i "Keeping in touch" sections', async (fields, count) => {
  await openProfile(fields);
  await tap(/^Edit$/);
  expect(screen.queryAllByRole('heading', { name: 'Keeping in touch' })).toHaveLength(count);
});
