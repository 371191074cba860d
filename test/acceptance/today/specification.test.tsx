import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../fakes/fakeServices';
import { buildPerson } from '../../fixtures/records';
import { renderApp } from '../../support/renderApp';
import { listButtonNames } from '../../support/screenQueries';
import { openPerson, savePersonWithBirthday, tap } from '../../support/userActions';

test('acceptance check 1: a fresh install shows the empty state of Today, People and Places', async () => {
  await renderApp();
  await tap('Today');
  expect(screen.getByRole('button', { name: 'Add your first person' })).toBeVisible();

  await tap('People');
  expect(screen.getByText('No one here yet')).toBeVisible();

  await tap('Places');
  expect(screen.getByText(/^Add a city to someone.s profile to see them here\.$/)).toBeVisible();
});

test('acceptance check 2: a person born on this day in 1990 is under Birthdays today with her age', async () => {
  await renderApp();
  await tap('Add your first person');
  await savePersonWithBirthday('Mara Test', 11, 'January', '1990');
  await tap('Back');

  expect(screen.getByRole('heading', { name: 'Birthdays today' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Mara Test, Turns 37' })).toBeVisible();
});

test('acceptance check 3: Coming up follows the upcoming window', async () => {
  await renderApp();
  await tap('Settings', '7 days', 'Today', 'Add your first person');
  await savePersonWithBirthday('Ana Five', 16, 'January');
  await tap('Back', 'People', 'Add person');
  await savePersonWithBirthday('Ben Ten', 21, 'January');
  await tap('Back', 'Today');

  expect(screen.getByRole('heading', { name: 'Coming up' })).toBeVisible();
  expect(listButtonNames(/, Birthday, /)).toEqual(['Ana Five, Birthday, in 5 days, 16 January']);

  await tap('Settings', '14 days', 'Today');
  expect(listButtonNames(/, Birthday, /)).toEqual([
    'Ana Five, Birthday, in 5 days, 16 January',
    'Ben Ten, Birthday, in 10 days, 21 January',
  ]);
});

test('acceptance check 4: on 20 February 2027 a 29 February birthday is 8 days away, on 28 February', async () => {
  const services = createFakeServices();
  services.clock.now = new Date(2027, 1, 20, 12);
  await renderApp({ services });
  await tap('Add your first person');
  await savePersonWithBirthday('Vera Leap', 29, 'February');
  await tap('Back');

  expect(screen.getByRole('heading', { name: 'Coming up' })).toBeVisible();
  expect(listButtonNames(/^Vera Leap/)).toEqual(['Vera Leap, Birthday, in 8 days, 28 February']);
});

test('acceptance check 5: Talked today removes an overdue person from Reach out and logs a Contact moment', async () => {
  await renderApp({
    people: [buildPerson({ contactIntervalDays: 30, lastContactAt: '2026-12-02' })],
  });
  expect(screen.getByRole('heading', { name: 'Reach out' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Mara Test, overdue 10 days' })).toBeVisible();

  await tap('Talked today with Mara Test');
  expect(listButtonNames(/Mara Test/)).toEqual([]);

  await openPerson('Mara Test');
  await tap('Timeline');
  expect(listButtonNames(/, Contact, /)).toEqual(['Talked, Contact, 11 January 2027']);
});
