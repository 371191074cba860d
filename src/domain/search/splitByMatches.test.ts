import { splitByMatches } from './splitByMatches';

function markMatches(text, terms) {
  return splitByMatches(text, terms)
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test.each([
  ['an accented letter', 'Anaïs', ['ais'], 'An[aïs]'],
  ['text after a letter that folds to two', 'Straße 12', ['12'], 'Straße [12]'],
  ['a letter with its combining mark', 'Zoe\u0308 Li', ['zoe'], '[Zoe\u0308] Li'],
  ['each of several terms', 'Ada Byron', ['by', 'ad'], '[Ad]a [By]ron'],
  ['text after an emoji', '💛 Mum', ['mum'], '💛 [Mum]'],
])('splitByMatches marks %s', (_, text, terms, expected) => {
  expect(markMatches(text, terms)).toBe(expected);
});
