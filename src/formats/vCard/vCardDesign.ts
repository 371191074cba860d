import type { DesignSet } from '../contacts/serializeProperty';

/**
 * ical.js takes any separator after a backslash as escaped, even when that backslash is itself
 * escaped. So `\\` is replaced by this character before parsing, and restored afterwards.
 */
export const ESCAPED_BACKSLASH_MARKER = '\u0000';

const ESCAPE_SEQUENCE_PATTERN = /\\[nN,;:"]|\u0000/g;
const RESERVED_CHARACTER_PATTERN = /[\\,;\n]/g;

function unescapeSequence(sequence: string): string {
  if (sequence === ESCAPED_BACKSLASH_MARKER) return '\\';
  return sequence === '\\n' || sequence === '\\N' ? '\n' : sequence.charAt(1);
}

const TEXT_TYPE = {
  fromICAL: (value: string): string => value.replace(ESCAPE_SEQUENCE_PATTERN, unescapeSequence),
  toICAL: (value: string): string =>
    value.replace(RESERVED_CHARACTER_PATTERN, (character) =>
      character === '\n' ? '\\n' : `\\${character}`,
    ),
};

/** ical.js gives this type to a property that declares none. */
export const DEFAULT_VALUE_TYPE = 'unknown';

/** A semicolon separates the components of a structured value, and a comma the items of a list. */
export const VALUE_SEPARATORS: ReadonlyMap<string, string> = new Map([
  ['n', ';'],
  ['adr', ';'],
  ['org', ';'],
  ['x-android-custom', ';'],
  ['x-keeper-size', ';'],
  ['categories', ','],
  ['nickname', ','],
]);

/**
 * Tells ical.js to treat every value as text, in all vCard versions. Its own designs rewrite dates
 * by character position, which garbles any date that is not in the form of the card's version.
 */
export const VCARD_DESIGN: DesignSet = {
  propertyGroups: true,
  param: { type: { multiValue: ',' } },
  value: { [DEFAULT_VALUE_TYPE]: TEXT_TYPE, text: TEXT_TYPE, uri: TEXT_TYPE },
  property: Object.fromEntries(
    [...VALUE_SEPARATORS].map(([name, separator]) => [
      name,
      {
        defaultType: DEFAULT_VALUE_TYPE,
        ...(separator === ';' ? { structuredValue: ';' } : { multiValue: ',' }),
      },
    ]),
  ),
};
