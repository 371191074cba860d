import fc from 'fast-check';

import { TODAY } from '../../../test/fixtures/records';
import { fromDayNumber, getDateParts } from '../../domain/dates/calendarDate';
import { parseDateText } from './parseDateText';

describe('parseDateText', () => {
  test.each([
    '1985-03-04',
    '19850304',
    '1985/3/4',
    '1985-03-04T23:30:00-08:00',
    '19850304T000000+0100',
    '1985年3月4日',
    '85-03-04',
    '4 March 1985',
    'March 4th, 1985',
    '04-Mar-85',
    'Monday, 4 March 1985 12:00 AM',
    '4. März 1985',
    '4 de marzo de 1985',
    '4 марта 1985',
    '4 March (1985)',
    '31110',
  ])('reads %s as 4 March 1985 in both orders', (text) => {
    const date = { year: 1985, month: 3, day: 4 };
    expect(parseDateText(text, TODAY)).toEqual({ dayFirst: date, monthFirst: date });
  });

  test.each([
    '--0304',
    '--03-04',
    '????-03-04',
    '4 March',
    'Mar 4',
    '04-Mar',
    '3月4日',
    '4 March (age 30)',
  ])('reads %s without a year', (text) => {
    expect(parseDateText(text, TODAY)?.dayFirst).toEqual({ year: null, month: 3, day: 4 });
  });

  test.each(['', ' ', '0/0/00', '0.0.00', '0000-00-00', '00000000', '-', 'N/A'])(
    'reads "%s" as no date',
    (text) => {
      expect(parseDateText(text, TODAY)).toBeNull();
    },
  );

  test.each([
    '1985',
    '1985-03',
    'March 1985',
    '31/04/1985',
    '13/13/1985',
    'soon',
    '12 or 13 May',
    '4 May 2 June',
    '4 jui 1985',
  ])('has no reading of %s', (text) => {
    expect(parseDateText(text, TODAY)).toEqual({ dayFirst: null, monthFirst: null });
  });

  test.each(['03/04/1985 00:00', '03041985'])('returns both readings of %s', (text) => {
    expect(parseDateText(text, TODAY)).toEqual({
      dayFirst: { year: 1985, month: 4, day: 3 },
      monthFirst: { year: 1985, month: 3, day: 4 },
    });
  });

  test.each([
    ['11.01.27', 2027],
    ['12.01.27', 1927],
  ])('keeps the two-digit year of %s out of the future', (text, expectedYear) => {
    expect(parseDateText(text, TODAY)?.dayFirst?.year).toBe(expectedYear);
  });

  test('returns the written date for any time and UTC offset', () => {
    const date = fc.integer({ min: -25_000, max: 20_000 }).map(fromDayNumber);
    const suffix = fc.constantFrom('T00:00:00+14:00', 'T23:59:59-12:00', 'T000000Z', ' 23:30', 'Z');
    fc.assert(
      fc.property(date, suffix, (text, time) => {
        expect(parseDateText(text + time, TODAY)?.dayFirst).toEqual(getDateParts(text));
      }),
    );
  });
});
