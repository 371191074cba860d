import { getSnoozeEndDate } from './snoozeDuration';

test.each([
  ['day', '2027-12-31', '2028-01-01'],
  ['week', '2027-03-25', '2027-04-01'],
  ['month', '2027-01-11', '2027-02-11'],
  ['month', '2027-01-31', '2027-02-28'],
] as const)('a snooze for a %s from %s ends on %s', (duration, today, expectedDate) => {
  expect(getSnoozeEndDate(duration, today)).toBe(expectedDate);
});
