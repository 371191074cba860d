import { joinLabels, joinWithCommas } from './joinLabels';

test('joinLabels omits absent parts', () => {
  expect(joinLabels('France', null, false, '', '3 people')).toBe('France · 3 people');
});

test('joinLabels encloses a right-to-left part in left-to-right marks', () => {
  expect(joinLabels('الأردن', '3 people')).toBe('\u200Eالأردن\u200E · 3 people');
});

test('joinWithCommas omits absent parts', () => {
  expect(joinWithCommas('Lyon', null, '', 'France')).toBe('Lyon, France');
});
