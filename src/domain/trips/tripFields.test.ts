import * as v from 'valibot';

import { tripFieldsSchema } from './tripFields';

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
