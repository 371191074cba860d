import { parseProperty } from './parseProperty';

describe('parseProperty', () => {
  test('decodes a Samsung custom label into a type', () => {
    const text = 'TEL;X-CUSTOM(CHARSET=UTF-8,ENCODING=QUOTED-PRINTABLE,=42=C3=BC=72=6F):555 0100';
    expect(parseProperty({ name: 'tel', text })).toMatchObject({
      types: 'x-büro',
      value: '555 0100',
    });
  });

  test('decodes a text value in base64', () => {
    const text = 'N;ENCODING=BASE64;CHARSET=UTF-8:VGVzdDtab8Op';
    expect(parseProperty({ name: 'n', text }).values).toEqual(['Test', 'Zoé']);
  });

  test('throws for a header longer than 1,024 characters', () => {
    const text = `TEL${';CELL'.repeat(300)}:555 0100`;
    expect(() => parseProperty({ name: 'tel', text })).toThrow('longer than 1024 characters');
  });
});
