import fc from 'fast-check';

import { birthdayArbitrary, todayArbitrary } from '../../../test/fixtures/dateArbitraries';
import { addDays } from '../dates/calendarDate';
import { getNextBirthday, getNextOccurrence } from './occurrences';

const MARCH_BIRTHDAY = { birthDay: 14, birthMonth: 3, birthYear: 1990 };
const LEAP_DAY_BIRTHDAY = { birthDay: 29, birthMonth: 2, birthYear: 1992 };

describe('getNextBirthday', () => {
  test('returns null without a birthday', () => {
    const person = { birthDay: null, birthMonth: null, birthYear: null };
    expect(getNextBirthday(person, '2027-01-11')).toBeNull();
  });

  test('returns today on the birthday', () => {
    expect(getNextBirthday(MARCH_BIRTHDAY, '2027-03-14')).toEqual({
      date: '2027-03-14',
      daysUntil: 0,
      age: 37,
    });
  });

  test('returns next year on the day after the birthday', () => {
    expect(getNextBirthday(MARCH_BIRTHDAY, '2027-03-15')).toEqual({
      date: '2028-03-14',
      daysUntil: 365,
      age: 38,
    });
  });

  test('returns no age without a birth year', () => {
    expect(getNextBirthday({ ...MARCH_BIRTHDAY, birthYear: null }, '2027-01-11')?.age).toBeNull();
  });

  test('returns 28 February for a 29 February birthday in a non-leap year', () => {
    expect(getNextBirthday(LEAP_DAY_BIRTHDAY, '2027-02-20')).toEqual({
      date: '2027-02-28',
      daysUntil: 8,
      age: 35,
    });
  });

  test('returns 29 February for a 29 February birthday in a leap year', () => {
    expect(getNextBirthday(LEAP_DAY_BIRTHDAY, '2028-02-28')?.date).toBe('2028-02-29');
  });

  test('counts whole days across a daylight saving change', () => {
    const person = { birthDay: 10, birthMonth: 4, birthYear: null };
    expect(getNextBirthday(person, '2027-03-10')?.daysUntil).toBe(31);
  });

  test('is always 0 to 365 days away', () => {
    fc.assert(
      fc.property(birthdayArbitrary, todayArbitrary, (birthday, today) => {
        const daysUntil = getNextBirthday(birthday, today)?.daysUntil ?? -1;
        return daysUntil >= 0 && daysUntil <= 365;
      }),
    );
  });

  test('arrives after daysUntil days with the same date and age', () => {
    fc.assert(
      fc.property(birthdayArbitrary, todayArbitrary, (birthday, today) => {
        const next = getNextBirthday(birthday, today);
        const laterDate = addDays(today, next?.daysUntil ?? 0);
        expect(getNextBirthday(birthday, laterDate)).toEqual({ ...next, daysUntil: 0 });
      }),
    );
  });
});

describe('getNextOccurrence', () => {
  test.each([
    ['a future one-off date', '2027-05-01', false, '2027-05-01'],
    ['a one-off date today', '2027-01-11', false, '2027-01-11'],
    ['a past one-off date', '2027-01-10', false, null],
    ['a yearly date later this year', '2019-06-15', true, '2027-06-15'],
    ['a yearly date earlier this year', '2019-01-10', true, '2028-01-10'],
    ['a yearly date that starts in a later year', '2029-06-15', true, '2029-06-15'],
    ['a yearly 29 February in a non-leap year', '2020-02-29', true, '2027-02-28'],
  ])('for %s (%s, yearly: %s) returns %s', (_condition, date, yearly, expectedDate) => {
    const importantDate = { id: 'date', label: 'Anniversary', date, yearly };
    expect(getNextOccurrence(importantDate, '2027-01-11')).toBe(expectedDate);
  });
});
