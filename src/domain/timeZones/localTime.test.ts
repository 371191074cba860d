import { getLocalTime, hasBirthdayBegunEarly } from './localTime';

const JANUARY_NOON_UTC = new Date('2027-01-11T12:00:30Z');

function getDifferenceMinutes(instant: string, timeZone: string, userTimeZone: string): number {
  return getLocalTime(new Date(instant), timeZone, userTimeZone)?.differenceMinutes ?? 0;
}

test.each([
  ['Asia/Kolkata', 17, 30],
  ['Asia/Kathmandu', 17, 45],
  ['America/St_Johns', 8, 30],
  ['Australia/Adelaide', 22, 30],
])('getLocalTime handles the fractional offset of %s', (timeZone, hour, minute) => {
  expect(getLocalTime(JANUARY_NOON_UTC, timeZone, 'Europe/London')).toMatchObject({ hour, minute });
});

test('getLocalTime returns null for another zone whose clock equals the user’s', () => {
  expect(getLocalTime(JANUARY_NOON_UTC, 'Europe/Lisbon', 'Europe/London')).toBeNull();
});

test('getLocalTime returns null for a zone that the device does not know', () => {
  expect(getLocalTime(JANUARY_NOON_UTC, 'Mars/Olympus', 'Europe/London')).toBeNull();
});

test('getLocalTime reports the same clock time a day ahead across the date line', () => {
  expect(getLocalTime(JANUARY_NOON_UTC, 'Pacific/Kiritimati', 'Pacific/Honolulu')).toMatchObject({
    date: '2027-01-12',
    hour: 2,
    differenceMinutes: 1440,
  });
});

test('getLocalTime reports midnight as hour 0 of the new day', () => {
  expect(getLocalTime(new Date('2027-01-11T15:00:00Z'), 'Asia/Tokyo', 'UTC')).toMatchObject({
    date: '2027-01-12',
    hour: 0,
  });
});

test.each([
  ['2027-03-10T12:00:00Z', -300],
  ['2027-03-20T12:00:00Z', -240],
  ['2027-03-30T12:00:00Z', -300],
])('New York is on daylight saving time before London: at %s, %d minutes', (instant, expected) => {
  expect(getDifferenceMinutes(instant, 'America/New_York', 'Europe/London')).toBe(expected);
});

test.each([
  ['2027-01-11T12:00:00Z', 0],
  ['2027-07-11T12:00:00Z', -60],
])('only Berlin has daylight saving time, not Lagos: at %s, %d minutes', (instant, expected) => {
  expect(getDifferenceMinutes(instant, 'Africa/Lagos', 'Europe/Berlin')).toBe(expected);
});

test.each([
  ['2027-01-11T12:59:00Z', false],
  ['2027-01-11T13:00:00Z', true],
  ['2027-01-11T21:59:00Z', true],
  ['2027-01-11T22:00:00Z', false],
])('night in Tokyo lasts from 22:00 to 07:00: at %s, %s', (instant, expected) => {
  expect(getLocalTime(new Date(instant), 'Asia/Tokyo', 'UTC')?.isNight).toBe(expected);
});

describe('hasBirthdayBegunEarly', () => {
  const birthday = { birthDay: 12, birthMonth: 1, birthYear: null };

  test('is true when the birthday is tomorrow here and today there', () => {
    expect(hasBirthdayBegunEarly(birthday, '2027-01-12', '2027-01-11')).toBe(true);
  });

  test('is false before midnight there', () => {
    expect(hasBirthdayBegunEarly(birthday, '2027-01-11', '2027-01-11')).toBe(false);
  });

  test('is false once the birthday is today here too', () => {
    expect(hasBirthdayBegunEarly(birthday, '2027-01-12', '2027-01-12')).toBe(false);
  });

  test('is true on 28 February there for a 29 February birthday in a non-leap year', () => {
    const leapDayBirthday = { birthDay: 29, birthMonth: 2, birthYear: null };
    expect(hasBirthdayBegunEarly(leapDayBirthday, '2027-02-28', '2027-02-27')).toBe(true);
  });
});
