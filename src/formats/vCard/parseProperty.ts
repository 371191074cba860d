import ICAL from 'ical.js';

import type { ContentLine } from './cardSplitter';
import { decodeQuotedPrintable } from './decodeQuotedPrintable';
import { ESCAPED_BACKSLASH_MARKER, VALUE_SEPARATORS, VCARD_DESIGN } from './vCardDesign';

export interface VCardProperty {
  /** The first item of `values`. */
  value: string;
  /** The components of a structured value, or the items of a list. */
  values: string[];
  /** The TYPE parameters in lower case, joined with commas. */
  types: string;
  /** Links a property to its label, as in `item1.TEL` and `item1.X-ABLabel`. */
  group: string | undefined;
  parameters: Parameters;
}

type Parameters = Partial<Record<string, string>>;
type JCardProperty = [
  name: string,
  parameters: Parameters,
  type: string,
  ...values: (string | string[])[],
];

const HAS_BARE_PARAMETER_PATTERN = /^[^:"]*;[^=;:"]*[;:]/;
const BARE_PARAMETER_PATTERN = /;([^=;]*)(?=;|$)/g;
/** A quoted parameter can contain a colon, and the encoding marks a value that needs decoding. */
const COMPLEX_HEADER_PATTERN = /"|QUOTED-PRINTABLE/i;
/** Samsung writes a custom label as `TEL;X-CUSTOM(CHARSET=UTF-8,ENCODING=QUOTED-PRINTABLE,=41):`. */
const SAMSUNG_LABEL_PATTERN =
  /^([^:]*;)X-CUSTOM\(CHARSET=UTF-8,ENCODING=QUOTED-PRINTABLE,([^):]*)\)/i;
const PARAMETER_DELIMITER_PATTERN = /[;:,="]/g;
const BASE64_ENCODING_PATTERN = /^(?:b|base64)$/i;
const MAX_CACHED_HEADER_COUNT = 200;
/** ical.js takes quadratic time in the number of parameters. */
const MAX_HEADER_LENGTH = 1024;
/** Far above every limit on a value, even in quoted-printable, so the cut is always reported. */
const MAX_TEXT_LINE_LENGTH = 256 * 1024;

const emptyPropertiesByHeader = new Map<string, VCardProperty>();

/** Throws when the line is malformed, or when its CHARSET is unsupported. */
export function parseProperty({ name, text }: ContentLine): VCardProperty {
  if (name === 'photo') return parseText(name, text);
  const property = parseText(name, text.slice(0, MAX_TEXT_LINE_LENGTH));
  const { encoding, charset } = property.parameters;
  if (encoding === undefined || !BASE64_ENCODING_PATTERN.test(encoding)) return property;
  const bytes = Uint8Array.from(atob(property.value), (character) => character.charCodeAt(0));
  const values = splitValue(name, new TextDecoder(charset).decode(bytes));
  return { ...property, value: values[0] ?? '', values };
}

/** A file repeats a few headers, such as `TEL;TYPE=CELL:`, so each is parsed only once. */
function parseText(name: string, text: string): VCardProperty {
  const valueIndex = text.indexOf(':') + 1;
  if ((valueIndex || text.length) > MAX_HEADER_LENGTH) {
    throw new Error(`The header of ${name} is longer than ${MAX_HEADER_LENGTH} characters`);
  }
  if (valueIndex === 0 || text.includes('\\')) return parseLine(text);
  const header = text.slice(0, valueIndex);
  const cachedProperty = emptyPropertiesByHeader.get(header);
  if (!cachedProperty && COMPLEX_HEADER_PATTERN.test(header)) return parseLine(text);
  const { types, group, parameters } = cachedProperty ?? parseAndCacheHeader(header);
  const values = splitValue(name, text.slice(valueIndex));
  return { value: values[0] ?? '', values, types, group, parameters };
}

function splitValue(name: string, value: string): string[] {
  const separator = VALUE_SEPARATORS.get(name);
  return separator ? value.split(separator) : [value];
}

function parseAndCacheHeader(header: string): VCardProperty {
  if (emptyPropertiesByHeader.size === MAX_CACHED_HEADER_COUNT) emptyPropertiesByHeader.clear();
  const property = parseLine(header);
  emptyPropertiesByHeader.set(header, property);
  return property;
}

function parseLine(line: string): VCardProperty {
  const standardLine = nameBareParameters(decodeSamsungLabel(line)).replaceAll(
    '\\\\',
    ESCAPED_BACKSLASH_MARKER,
  );
  const property = ICAL.parse.property(standardLine, VCARD_DESIGN) as JCardProperty;
  const parameters = property[1];
  const firstValue = property[3];
  const types = parameters.type === undefined ? '' : String(parameters.type).toLowerCase();
  let values = Array.isArray(firstValue) ? firstValue : (property.slice(3) as string[]);
  if ((parameters.encoding?.toLowerCase() ?? types).includes('quoted-printable')) {
    values = values.map((value) => decodeQuotedPrintable(value, parameters.charset));
  }
  return { value: values[0] ?? '', values, types, group: parameters.group, parameters };
}

function decodeSamsungLabel(line: string): string {
  return line.replace(SAMSUNG_LABEL_PATTERN, (_, prefix: string, encodedLabel: string) => {
    const label = decodeQuotedPrintable(encodedLabel, 'utf-8');
    return `${prefix}TYPE=X-${label.replace(PARAMETER_DELIMITER_PATTERN, ' ')}`;
  });
}

/** vCard 2.1 writes `TEL;CELL:` for `TEL;TYPE=CELL:`. */
function nameBareParameters(line: string): string {
  if (!HAS_BARE_PARAMETER_PATTERN.test(line)) return line;
  const colonIndex = line.indexOf(':');
  const header = line
    .slice(0, colonIndex)
    .replace(BARE_PARAMETER_PATTERN, (_, type: string) => type && `;TYPE=${type}`);
  return header + line.slice(colonIndex);
}
