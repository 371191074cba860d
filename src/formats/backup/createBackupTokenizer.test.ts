import { Tokenizer } from '@streamparser/json';
import fc from 'fast-check';

import { createBackupTokenizer } from './createBackupTokenizer';

const text = fc.string({
  unit: fc.constantFrom('A', '/', '"', '\\', '\n', ':', 'é', '😀', 'photoData', '"photoData":"'),
});
const record = fc.dictionary(fc.oneof(fc.constant('photoData'), text), fc.option(text));

function listLibraryTokens(json: string): unknown[] {
  const tokens = [];
  const tokenizer = new Tokenizer();
  tokenizer.onToken = ({ token, value }) => tokens.push({ token, value });
  tokenizer.write(json);
  return tokens;
}

test('the tokens equal those of the library, wherever the chunks split', () => {
  const property = fc.property(
    fc.array(record),
    fc.integer({ min: 1, max: 80 }),
    (records, chunkSize) => {
      const json = JSON.stringify(records);
      const bytes = new TextEncoder().encode(json);
      const tokens = [];
      const tokenizer = createBackupTokenizer(({ token, value }) => tokens.push({ token, value }));
      for (let offset = 0; offset < bytes.length; offset += chunkSize) {
        tokenizer.write(bytes.subarray(offset, offset + chunkSize));
      }
      tokenizer.end();
      expect(tokens).toEqual(listLibraryTokens(json));
    },
  );
  fc.assert(property, { numRuns: 300 });
});

test('end throws for input that stops inside a photo', () => {
  const tokenizer = createBackupTokenizer(() => {});
  tokenizer.write(new TextEncoder().encode('{"photoData":"AAAA'));
  expect(() => tokenizer.end()).toThrow('The input ends inside a photoData string');
});
