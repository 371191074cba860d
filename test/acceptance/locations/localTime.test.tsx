import { screen } from '@testing-library/react-native';

import type { Person } from '../../../src/domain/people/person';
import { createFakeServices } from '../../fakes/fakeServices';
import { buildPerson } from '../../fixtures/records';
import { advanceTime, renderApp } from '../../support/renderApp';
import { fillField, openPerson, tap } from '../../support/userActions';

/** Starts the app in London at `instant`, with one person named Mei Lin. */
async function renderAt(instant: string, fields: Partial<Person>) {
  const services = createFakeServices();
  services.clock.now = new Date(instant);
  return renderApp({ services, people: [buildPerson({ name: 'Mei Lin', ...fields })] });
}

test.each([
  ['a half-hour zone', '2027-01-11T12:00:00Z', 'Mumbai', 'India', /5:30\spm/],
  ['the far side of the date line', '2027-01-11T12:00:00Z', 'Apia', 'Samoa', /1:00\sam/],
  ['daylight saving there only', '2027-03-20T12:00:00Z', 'New York', 'USA', /8:00\sam/],
  ['a village in a one-zone country', '2027-01-11T12:00:00Z', 'Shirakawa', 'Japan', /9:00\spm/],
  ['one of two Portlands', '2027-01-11T12:00:00Z', 'Portland, ME', 'USA', /7:00\sam/],
])('a profile shows the local time for %s', async (_case, instant, city, country, expectedTime) => {
  await renderAt(instant, { city, country });
  await openPerson('Mei Lin');
  expect(screen.getByText(expectedTime)).toBeOnTheScreen();
});

test.each([
  ['the same clock as the user', 'Lisbon', 'Portugal'],
  ['an ambiguous city', 'Portland', 'USA'],
])('a profile shows no time for %s', async (_case, city, country) => {
  await renderAt('2027-01-11T12:00:00Z', { city, country });
  await openPerson('Mei Lin');
  expect(screen.queryByText(/\d:\d\d\s[ap]m/)).toBeNull();
});

test('the local time advances with the clock', async () => {
  const { clock } = await renderAt('2027-01-11T12:00:00Z', { city: 'Tokyo', country: 'Japan' });
  await openPerson('Mei Lin');
  clock.now = new Date('2027-01-11T12:01:00Z');
  await advanceTime(60_000);
  expect(screen.getByText(/9:01\spm/)).toBeOnTheScreen();
});

test('a zone picked for a village gives the profile its local time', async () => {
  await renderAt('2027-01-11T12:00:00Z', { city: 'Smallville', country: 'USA' });
  await openPerson('Mei Lin');
  await tap(/^Edit$/, /^Time zone/);
  await fillField('Search a city or country', 'Wichita');
  await tap(/^Wichita, United States/, 'Save');
  expect(screen.getByText(/6:00\sam/)).toBeOnTheScreen();
});

describe('a birthday that is tomorrow here and has begun across the date line', () => {
  const fields = {
    city: 'Kiritimati',
    timeZone: 'Pacific/Kiritimati',
    birthDay: 12,
    birthMonth: 1,
  };
  // It is still 11 January from UTC-10 to UTC+13, whichever of those zones runs the test.
  const KIRITIMATI_MIDNIGHT = '2027-01-11T10:00:00Z';

  test('is announced on Today', async () => {
    await renderAt(KIRITIMATI_MIDNIGHT, fields);
    expect(screen.getByText('It’s already Mei’s birthday in Kiritimati')).toBeOnTheScreen();
  });

  test('stays out of "Birthdays today"', async () => {
    await renderAt(KIRITIMATI_MIDNIGHT, fields);
    expect(screen.queryByText('Birthdays today')).toBeNull();
  });
});
