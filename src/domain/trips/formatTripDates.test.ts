import { BRITISH_LOCALE } from '../../../test/fakes/fakeServices';
import { createDateFormatter } from '../formatting/createDateFormatter';
import { formatTripCountdown, formatTripDates } from './formatTripDates';

test.each([
  ['en-GB', '2027-02-05', '2027-02-09', '5–9 February'],
  ['en-US', '2027-02-05', '2027-02-09', 'February 5–9'],
  ['ja-JP', '2027-02-01', '2027-02-02', '2月1日 – 2月2日'],
  ['en-GB', '2027-02-05', '2027-02-05', '5 February'],
  ['en-GB', '2027-01-28', '2027-02-03', '28 Jan – 3 Feb'],
  ['en-GB', '2026-06-05', '2026-06-20', '5–20 June 2026'],
  ['en-GB', '2027-12-28', '2028-01-03', '28 Dec – 3 Jan 2028'],
])('formatTripDates in %s writes %s to %s as "%s"', (languageTag, startDate, endDate, expected) => {
  const formatter = createDateFormatter({ ...BRITISH_LOCALE, languageTag });
  expect(formatTripDates({ startDate, endDate }, '2027-01-11', formatter)).toBe(expected);
});

test.each([
  ['2027-01-11', 'Next trip · in 25 days'],
  ['2027-02-04', 'Next trip · tomorrow'],
  ['2027-02-05', 'Your trip · day 1 of 5'],
  ['2027-02-09', 'Your trip · day 5 of 5'],
])('formatTripCountdown on %s is "%s"', (today, expected) => {
  expect(formatTripCountdown({ startDate: '2027-02-05', endDate: '2027-02-09' }, today)).toBe(
    expected,
  );
});
