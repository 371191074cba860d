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
/** A quoted parameter can contain a colon, and the other two mark a value that needs decoding. */
const COMPLEX_LINE_PATTERN = /\\|^[^:]*(?:"|QUOTED-PRINTABLE)/i;
const MAX_CACHED_HEADER_COUNT = 200;

const emptyPropertiesByHeader = new Map<string, VCardProperty>();

/**
 * Throws when ical.js cannot parse the line, or when the line's CHARSET is unsupported. A file
 * repeats a few headers, such as `TEL;TYPE=CELL:`, so each is parsed once for all plain values.
 */
export function parseProperty({ name, text }: ContentLine): VCardProperty {
  const valueIndex = text.indexOf(':') + 1;
  if (valueIndex === 0 || COMPLEX_LINE_PATTERN.test(text)) return parseLine(text);
  const { types, group, parameters } = parseHeader(text.slice(0, valueIndex));
  const separator = VALUE_SEPARATORS.get(name);
  const value = text.slice(valueIndex);
  const values = separator ? value.split(separator) : [value];
  return { value: values[0] ?? '', values, types, group, parameters };
}

function parseHeader(header: string): VCardProperty {
  const cachedProperty = emptyPropertiesByHeader.get(header);
  if (cachedProperty) return cachedProperty;
  if (emptyPropertiesByHeader.size === MAX_CACHED_HEADER_COUNT) emptyPropertiesByHeader.clear();
  const property = parseLine(header);
  emptyPropertiesByHeader.set(header, property);
  return property;
}

function parseLine(line: string): VCardProperty {
  const standardLine = nameBareParameters(line).replaceAll('\\\\', ESCAPED_BACKSLASH_MARKER);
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

/** vCard 2.1 writes `TEL;CELL:` for `TEL;TYPE=CELL:`. */
function nameBareParameters(line: string): string {
  if (!HAS_BARE_PARAMETER_PATTERN.test(line)) return line;
  const colonIndex = line.indexOf(':');
  const header = line
    .slice(0, colonIndex)
    .replace(BARE_PARAMETER_PATTERN, (_, type: string) => type && `;TYPE=${type}`);
  return header + line.slice(colonIndex);
}
