import { foldText } from '../text/foldText';

const PLAIN_WORD_PATTERN = /^[a-z]*$/;
const IGNORED_PUNCTUATION_PATTERN = /[.']/g;
const SEPARATOR_PATTERN = /[\s,()/–-]+/g;
const SAINT_PATTERN = /\b(?:saint|sankt) /g;

/**
 * Returns the form of a city or country name that is equal across case, accents and punctuation.
 * "Saint-Étienne" and "st. etienne" both become "st etienne".
 */
export function toLocationKey(name: string): string {
  const foldedName = foldText(name);
  if (PLAIN_WORD_PATTERN.test(foldedName)) return foldedName;
  const key = foldedName
    .replace(IGNORED_PUNCTUATION_PATTERN, '')
    .replace(SEPARATOR_PATTERN, ' ')
    .replace(SAINT_PATTERN, 'st ')
    .trim();
  // A name that consists of punctuation still needs a key that differs from "no name".
  return key || foldedName.trim();
}
