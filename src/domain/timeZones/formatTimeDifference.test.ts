import { formatTimeDifference } from './formatTimeDifference';

test.each([
  [0, 'same time as you'],
  [60, '1 hour ahead of you'],
  [-480, '8 hours behind you'],
  [330, '5½ hours ahead of you'],
  [345, '5 hours 45 minutes ahead of you'],
  [-30, '30 minutes behind you'],
])('formatTimeDifference writes %d minutes as "%s"', (minutes, expected) => {
  expect(formatTimeDifference(minutes)).toBe(expected);
});
