import * as v from 'valibot';

import { moveTripStart, tripFieldsSchema } from './tripFields';

function listErrors(startDate: string, endDate: string, city = 'Lyon'): string[] {
  const { issues = [] } = v.safeParse(tripFieldsSchema, { city, country: '', startDate, endDate });
  return issues.map(({ message }) => message);
}

test('a trip of one day is valid', () => {
  expect(listErrors('2027-02-05', '2027-02-05')).toEqual([]);
});

test('a last day before the first day is rejected', () => {
  expect(listErrors('2027-02-05', '2027-02-04')).toEqual([
    'The last day can’t be before the first day',
  ]);
});

test('a trip longer than a year is rejected', () => {
  expect(listErrors('2027-02-05', '2028-02-05')).toEqual(['A trip can last up to a year']);
});

test('a blank city and missing dates are reported together', () => {
  expect(listErrors('', '', ' ')).toEqual(['City is required', 'Choose a date', 'Choose a date']);
});

test('choosing the first day of a new trip also sets its last day', () => {
  expect(moveTripStart({ startDate: '', endDate: '' }, '2027-02-05').endDate).toBe('2027-02-05');
});

test('moving the first day past the last day keeps the length of the trip', () => {
  const dates = { startDate: '2027-02-05', endDate: '2027-02-09' };
  expect(moveTripStart(dates, '2027-03-01').endDate).toBe('2027-03-05');
});

test('moving the first day within the trip keeps the last day', () => {
  const dates = { startDate: '2027-02-05', endDate: '2027-02-09' };
  expect(moveTripStart(dates, '2027-02-07').endDate).toBe('2027-02-09');
});
