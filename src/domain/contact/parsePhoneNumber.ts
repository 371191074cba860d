import { countDigits } from '../text/countDigits';

interface DialableNumber {
  /** ASCII digits, with an optional leading `+`. */
  number: string;
  /** The keys to press once connected, such as an extension. Each comma is a pause. */
  postDialKeys: string;
}

const MIN_DIGIT_COUNT = 3;
/** The 15 digits of E.164, after an international call prefix of up to 4. */
const MAX_DIGIT_COUNT = 19;
/** The length of a local number. Letters after more digits than this are a remark. */
const LOCAL_DIGIT_COUNT = 7;

const KEYPAD_LETTERS = ['', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];

const DECIMAL_DIGIT_PATTERN = /\p{Nd}/u;
const EXTENSION_PATTERN = /(\d)[\s,;(.-]*(?:extension|extn?|x|#)[\s.:=]*(\d+)\)?$/i;
/** "+44 (0)20": the 0 is dialled only from inside the country. */
const TRUNK_PREFIX_PATTERN = /^((?:\+|00)\s*\d{1,3}[\s.-]*)\(0\)/;

/** Returns what to dial for a phone number as people write it, or `null` when it has none. */
export function parsePhoneNumber(value: string): DialableNumber | null {
  const text = toAsciiDigits(value.normalize('NFKC')).trim().replace(EXTENSION_PATTERN, '$1,$2');
  const [numberText = '', ...pausedParts] = text.split(/[,;]/);
  // These characters form carrier and device codes, such as call forwarding.
  if (/[*#]/.test(numberText)) return null;

  const withoutLabel = numberText.replace(/^[^\d+]+/, '').replace(TRUNK_PREFIX_PATTERN, '$1');
  const digits = convertLetters(takeFirstNumber(withoutLabel)).replace(/\D/g, '');
  if (digits.length < MIN_DIGIT_COUNT || digits.length > MAX_DIGIT_COUNT) return null;

  const keys = pausedParts.map((part) => `,${part.replace(/\s/g, '')}`).join('');
  return {
    number: withoutLabel.startsWith('+') ? `+${digits}` : digits,
    postDialKeys: /^[\d,*#]*[\d*#]$/.test(keys) ? keys : '',
  };
}

/** Unicode encodes each script's digits as a contiguous run that starts at zero. */
function toAsciiDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const codePoint = digit.codePointAt(0) ?? 0;
    let offset = 0;
    while (DECIMAL_DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
    return String(offset % 10);
  });
}

/** A slash separates either two whole numbers or an area code from its number. */
function takeFirstNumber(text: string): string {
  const parts = text.split('/');
  const areWholeNumbers = parts.every((part) => countDigits(part) >= LOCAL_DIGIT_COUNT);
  return areWholeNumbers ? (parts[0] ?? '') : text;
}

/** Converts "1-800-FLOWERS" to its keypad digits, and drops a remark such as "(evenings)". */
function convertLetters(text: string): string {
  const letterIndex = text.search(/\p{L}/u);
  if (letterIndex === -1) return text;
  const prefix = text.slice(0, letterIndex);
  const suffix = text.slice(letterIndex);
  const isSpelledNumber =
    countDigits(prefix) <= LOCAL_DIGIT_COUNT &&
    /^[A-Z\d\s.-]+$/.test(/[\d-]$/.test(prefix) ? suffix.toUpperCase() : suffix);
  if (!isSpelledNumber) return prefix;
  return prefix + suffix.toUpperCase().replace(/[A-Z]/g, getKeypadDigit);
}

function getKeypadDigit(letter: string): string {
  return String(KEYPAD_LETTERS.findIndex((letters) => letters.includes(letter)));
}
