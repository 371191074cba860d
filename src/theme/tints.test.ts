import { getTintNameForColor } from './tints';

test.each([
  ['#70388A', 'purple'],
  ['#00f', 'blue'],
  ['#FF0000CC', 'orange'],
])('getTintNameForColor maps %s to %s', (color, expected) => {
  expect(getTintNameForColor(color)).toBe(expected);
});
