import fc from 'fast-check';

import {
  addDays,
  addMonths,
  countDaysBetween,
  fromDayNumber,
  getWeekday,
  isValidCalendarDate,
  toCalendarDate,
} from './calendarDate';

const dateArbitrary = fc.integer({ min: -25_000, max: 45_000 }).map(fromDayNumber);
const dayCountArbitrary = fc.integer({ min: -4000, max: 4000 });

test.each(['2027-01-11', '2024-02-29', '2000-02-29'])('isValidCalendarDate accepts %s', (text) => {
  expect(isValidCalendarDate(text)).toBe(true);
});

test.each(['2027-02-29', '1900-02-29', '2027-04-31', '2027-13-01', '2027-1-1', '0000-01-01', ''])(
  'isValidCalendarDate rejects "%s"',
  (text) => {
    expect(isValidCalendarDate(text)).toBe(false);
  },
);

test.each([
  ['Europe in spring', '2027-03-27', '2027-03-29'],
  ['Europe in autumn', '2027-10-30', '2027-11-01'],
  ['the United States in spring', '2027-03-13', '2027-03-15'],
  ['New Zealand in autumn', '2027-04-03', '2027-04-05'],
])('countDaysBetween counts whole days across the clock change of %s', (_, start, end) => {
  expect(countDaysBetween(start, end)).toBe(2);
});

test.each([
  [0, 0],
  [23, 59],
])('toCalendarDate returns the local day at %i:%i', (hour, minute) => {
  expect(toCalendarDate(new Date(2027, 0, 11, hour, minute))).toBe('2027-01-11');
});

test('addMonths clamps 31 January to the end of February', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('addMonths steps back across a year boundary', () => {
  expect(addMonths('2027-01-15', -1)).toBe('2026-12-15');
});

test('getWeekday returns 1 for a Monday', () => {
  expect(getWeekday('2027-01-11')).toBe(1);
});

test('countDaysBetween inverts addDays for any date', () => {
  fc.assert(
    fc.property(dateArbitrary, dayCountArbitrary, (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
  );
});

test('addDays agrees with the local calendar for any day count', () => {
  fc.assert(
    fc.property(dayCountArbitrary, (dayCount) => {
      expect(addDays('2027-01-11', dayCount)).toBe(
        toCalendarDate(new Date(2027, 0, 11 + dayCount, 12)),
      );
    }),
  );
});
