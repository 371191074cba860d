import fc from 'fast-check';

import { createContactUrl } from './createContactUrl';

const malformedTextArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0123456789+#*,;?&=%/ xA\n', 'ext', 'a@b.c', '\ud800') }),
);

describe('createContactUrl for a call', () => {
  test.each([
    ['punctuation', '+1 (202) 555-0143', 'tel:+12025550143'],
    ['a trunk prefix after a country code', '+44 (0)20 7946 0018', 'tel:+442079460018'],
    ['a trunk prefix after 00', '0044 (0) 20 7946 0018', 'tel:00442079460018'],
    ['a trunk prefix without a country code', '(0)20 7946 0018', 'tel:02079460018'],
    ['an extension', '020 7946 0018 ext. 12', 'tel:02079460018,12'],
    ['an extension after x', '202-555-0143x7', 'tel:2025550143,7'],
    ['an extension parameter', 'tel:+12025550143;ext=12', 'tel:+12025550143,12'],
    ['pauses and a code', '2025550143,,4321#', 'tel:2025550143,,4321%23'],
    ['Arabic-Indic digits', '+٢٠ ١٠٠ ١٢٣ ٤٥٦٧', 'tel:+201001234567'],
    ['Devanagari digits', '९८७६५ ४३२१०', 'tel:9876543210'],
    ['full-width digits', '＋８１ ３－１２３４－５６７８', 'tel:+81312345678'],
    ['direction marks', '\u202a+44 7700 900101\u202c', 'tel:+447700900101'],
    ['keypad letters', '1-800-FLOWERS', 'tel:18003569377'],
    ['lower-case keypad letters', '1-800-flowers', 'tel:18003569377'],
    ['a remark', '555 0143 (evenings)', 'tel:5550143'],
    ['an upper-case remark', '07700 900101 WORK', 'tel:07700900101'],
    ['a leading label', 'Home: 555 0143', 'tel:5550143'],
    ['a slash after the area code', '030/1234567', 'tel:0301234567'],
    ['two numbers', '555-0143 / 555-0199', 'tel:5550143'],
  ])('dials a number with %s', (_, value, expectedUrl) => {
    expect(createContactUrl('call', value)).toBe(expectedUrl);
  });

  test.each(['', 'ask Mum', '+', '12', '*#06#', '**21*5550143#', '1'.repeat(20)])(
    'returns null for "%s"',
    (value) => {
      expect(createContactUrl('call', value)).toBeNull();
    },
  );

  test('returns only a number and dial keys for any text', () => {
    fc.assert(
      fc.property(malformedTextArbitrary, (value) => {
        expect(createContactUrl('call', value) ?? 'tel:000').toMatch(
          /^tel:\+?\d+(,([\d,*]|%23)+)?$/,
        );
      }),
      { numRuns: 1000 },
    );
  });

  test('keeps every digit of a formatted number', () => {
    const separatorArbitrary = fc.constantFrom('', ' ', '-', '.', '\u00a0');
    fc.assert(
      fc.property(fc.stringMatching(/^\d{7,15}$/), separatorArbitrary, (digits, separator) => {
        expect(createContactUrl('call', `+${[...digits].join(separator)}`)).toBe(`tel:+${digits}`);
      }),
    );
  });
});

describe('createContactUrl for a message', () => {
  test.each([
    ['an extension', '+1 202 555 0143 x12'],
    ['a second recipient', '+12025550143,+12025550199'],
    ['a body parameter', '+12025550143?body=Hello'],
  ])('drops %s', (_, value) => {
    expect(createContactUrl('message', value)).toBe('sms:+12025550143');
  });

  test('returns one number for any text', () => {
    fc.assert(
      fc.property(malformedTextArbitrary, (value) => {
        expect(createContactUrl('message', value) ?? 'sms:000').toMatch(/^sms:\+?\d+$/);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('createContactUrl for an email', () => {
  test.each([
    ['mara+keeper@example.com', 'mailto:mara%2Bkeeper@example.com'],
    ['a&b@example.com', 'mailto:a%26b@example.com'],
    ['zoë@example.com', 'mailto:zo%C3%AB@example.com'],
    ['Mara Test <mara@example.com>', 'mailto:mara@example.com'],
    ['mailto:mara@example.com', 'mailto:mara@example.com'],
  ])('encodes "%s"', (value, expectedUrl) => {
    expect(createContactUrl('email', value)).toBe(expectedUrl);
  });

  test.each([
    'mara',
    'mara@example.com?subject=Hello',
    'mara@example.com,other@example.com',
    'mara@example.com\nBcc: other@example.com',
    'mara%2Cother@example.com',
  ])('returns null for %j', (value) => {
    expect(createContactUrl('email', value)).toBeNull();
  });

  test('returns one recipient and no header for any text, even once decoded', () => {
    fc.assert(
      fc.property(malformedTextArbitrary, malformedTextArbitrary, (localPart, suffix) => {
        const url = createContactUrl('email', `${localPart}@example.com${suffix}`) ?? 'mailto:a@b';
        expect(decodeURIComponent(url)).toMatch(/^mailto:[^\s@,;?]+@[^\s@,;?&]+$/);
      }),
      { numRuns: 1000 },
    );
  });
});
