import removeAccents from 'remove-accents';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
// Only the block of marks used by Latin, Greek and Cyrillic. Devanagari vowel signs and Japanese
// voicing marks distinguish letters, and lie outside it.
const ACCENT_MARK_PATTERN = /[\u0300-\u036f]/g;
const UNDECOMPOSED_LATIN_LETTER_PATTERN = /[\u00e0-\u024f]/g;

/** Returns the form of `text` that is equal across letter case, accents and apostrophe styles. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(ACCENT_MARK_PATTERN, '')
    .normalize('NFC')
    .replace(UNDECOMPOSED_LATIN_LETTER_PATTERN, (letter) => removeAccents(letter))
    .replaceAll('ß', 'ss')
    .replaceAll('ς', 'σ')
    .replaceAll('’', "'");
}
