import { BRITISH_LOCALE } from '../../../test/fakes/fakeServices';
import { createDateFormatter } from './createDateFormatter';

function createFormatter(preferences = {}) {
  return createDateFormatter({ ...BRITISH_LOCALE, ...preferences });
}

test.each([
  ['en-GB', '14 January'],
  ['en-US', 'January 14'],
  ['de-DE', '14. Januar'],
])('formatDate follows the locale %s', (languageTag, expected) => {
  expect(createFormatter({ languageTag }).formatDate('2027-01-14', 'dayMonth')).toBe(expected);
});

test('formatShortDate adds the year to a date in another year', () => {
  expect(createFormatter().formatShortDate('2026-12-21', '2027-01-11')).toBe('21 Dec 2026');
});

test('formatTime follows the 24-hour preference', () => {
  expect(createFormatter({ uses24HourClock: true }).formatTime(20, 41)).toBe('20:41');
});

test.each([
  ['en-GB', false],
  ['en-US', true],
])('isMonthBeforeDay for %s is %s', (languageTag, expected) => {
  expect(createFormatter({ languageTag }).isMonthBeforeDay()).toBe(expected);
});
