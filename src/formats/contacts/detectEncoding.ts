import { analyse } from 'chardet';

/** chardet gives about this confidence to any encoding that the sample merely does not violate. */
const BASELINE_CONFIDENCE = 10;
/** Outlook names its code page on each property that needs it. */
const VCARD_CHARSET_PATTERN = /;CHARSET=(?!UTF|US-ASCII)([\w-]+)/i;
const WORD_PATTERN = /[A-Za-z\x80-\xff]+/g;
const NON_ASCII_PATTERN = /[\x80-\xff]/;
/** A word in a Latin script mixes its accented letters with ASCII ones. */
const NON_LATIN_WORD_PATTERN = /[\x80-\xff]{3}/;
const LATIN_ENCODING_PATTERN = /^(?:ISO-8859-[129]|windows-125[024])$/;
/** Hebrew has no capitals, so it uses only the bytes of other code pages' lower case. */
const HEBREW_PATTERN = /^[ \xe0-\xfa]+$/;
/** Polish and Czech ł, ą, ż, Ł, Ż, ří and ě, which Windows-1252 reads as ³, ¹, øí and so on. */
const CENTRAL_EUROPEAN_PATTERN = /[a-z][\xb3\xb9\xbf\xec][a-z]|[\xa3\xaf][a-z]{2}|\xf8\xed/;
/** Turkish ş, ğı, Yı and İ, in sequences that Icelandic, which shares their bytes, does not have. */
const TURKISH_PATTERN = /[a-z]\xfe(?![\xf3\xfar])|[\xf0Y]\xfd|\xdd[a-ln-z]/;

/** Returns the encoding of a `sample` of text that is neither UTF-8 nor UTF-16. */
export function detectLegacyEncoding(sample: Uint8Array): string {
  const byteText = String.fromCharCode(...sample);
  const declaredEncoding = VCARD_CHARSET_PATTERN.exec(byteText)?.[1];
  if (declaredEncoding) return declaredEncoding;

  // Headers and email addresses make any file look like English, so only the other words count.
  const words = (byteText.match(WORD_PATTERN) ?? []).filter((word) => NON_ASCII_PATTERN.test(word));
  const wordText = words.join(' ');
  const nonLatinWordCount = words.filter((word) => NON_LATIN_WORD_PATTERN.test(word)).length;
  if (nonLatinWordCount > words.length / 2) return detectNonLatinEncoding(wordText);
  // chardet needs prose to tell the Latin code pages apart, and a contact file has only names.
  if (CENTRAL_EUROPEAN_PATTERN.test(wordText)) return 'windows-1250';
  return TURKISH_PATTERN.test(wordText) ? 'windows-1254' : 'windows-1252';
}

/** Returns `null` unless the file starts with a byte order mark or the zero bytes of UTF-16. */
export function detectUtf16Encoding(firstBytes: Uint8Array): string | null {
  if (firstBytes[0] === 0xff && firstBytes[1] === 0xfe) return 'utf-16le';
  if (firstBytes[0] === 0xfe && firstBytes[1] === 0xff) return 'utf-16be';
  if (firstBytes[0] === 0 && firstBytes[2] === 0) return 'utf-16be';
  return firstBytes[1] === 0 && firstBytes[3] === 0 ? 'utf-16le' : null;
}

/** `byteText` has one character per byte. */
function detectNonLatinEncoding(byteText: string): string {
  if (HEBREW_PATTERN.test(byteText)) return 'windows-1255';
  const match = analyse(Uint8Array.from(byteText, (character) => character.charCodeAt(0))).find(
    ({ name, confidence }) =>
      confidence > BASELINE_CONFIDENCE && !LATIN_ENCODING_PATTERN.test(name),
  );
  return match?.name ?? 'windows-1251';
}
