import { formatDaysAgo, formatDueStatus } from './durations';

test.each([
  [9, 'due in 9 days'],
  [1, 'due in 1 day'],
  [0, 'due today'],
  [-1, 'overdue 1 day'],
  [-10, 'overdue 10 days'],
  [-150, 'overdue 5 months'],
])('formatDueStatus(%i) is "%s"', (daysUntilDue, expected) => {
  expect(formatDueStatus(daysUntilDue)).toBe(expected);
});

test.each([
  [1, 'yesterday'],
  [5, '5 days ago'],
  [21, '3 weeks ago'],
  [365, '1 year ago'],
  [425, '14 months ago'],
  [7640, '21 years ago'],
])('formatDaysAgo(%i) is "%s"', (dayCount, expected) => {
  expect(formatDaysAgo(dayCount)).toBe(expected);
});
