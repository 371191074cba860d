import { foldText } from './foldText';

test.each([
  ['Anaïs', 'anais'],
  ['Łódź', 'lodz'],
  ['Søren', 'soren'],
  ['Đặng', 'dang'],
  ['Işık', 'isik'],
  ['İzmir', 'izmir'],
  ['Ærø', 'aero'],
  ['Straße', 'strasse'],
  ['Νίκος', 'νικοσ'],
  ['O’Brien', "o'brien"],
])('foldText folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each(['किरण', 'ばら', '서울'])('foldText keeps the distinguishing marks of %s', (text) => {
  expect(foldText(text)).toBe(text);
});

test('foldText gives the same result for composed and decomposed input', () => {
  expect(foldText('Zoe\u0308')).toBe(foldText('Zoë'));
});
