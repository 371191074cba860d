import { splitCell } from './splitCell';

describe('splitCell', () => {
  test.each(['030 / 12345678', '555 0100, 23', '555 0100;ext=5'])(
    'keeps the phone number %s whole',
    (cell) => {
      expect(splitCell(cell, 'phone', false)).toEqual([cell]);
    },
  );

  test.each([
    ['555 0100/555 0101', ['555 0100', '555 0101']],
    ['030/123456,0151/123456', ['030/123456', '0151/123456']],
  ])('splits the phone numbers %s', (cell, expectedItems) => {
    expect(splitCell(cell, 'phone', false)).toEqual(expectedItems);
  });

  test('splits email addresses at spaces', () => {
    expect(splitCell('a@example.com b@example.com', 'email', false)).toEqual([
      'a@example.com',
      'b@example.com',
    ]);
  });

  test('takes an email address out of angle brackets', () => {
    expect(splitCell('Mara <mara@example.com>', 'email', false)).toEqual(['mara@example.com']);
  });
});
