import { BUILT_IN_CIRCLES } from './circle';
import { getCircleNameError } from './getCircleNameError';

test.each([
  ['Book club', null],
  ['a'.repeat(30), null],
  ['a'.repeat(31), 'Circle name can be up to 30 characters'],
  ['  ', 'Circle name is required'],
  [' FAMILY ', 'You already have a circle named “Family”'],
])('getCircleNameError for %j returns %j', (name, expected) => {
  expect(getCircleNameError(name, BUILT_IN_CIRCLES)).toBe(expected);
});
