import ICAL from 'ical.js';

import { ESCAPED_BACKSLASH_MARKER, VCARD_DESIGN } from './vCardDesign';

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
const ENCODED_BYTES_PATTERN = /=[\da-f]{2}(?:=[\da-f]{2}|[ -<>-~])*/gi;
const BYTE_PATTERN = /=[\da-f]{2}|./gi;

/** Throws when ical.js cannot parse the line, or when the line's CHARSET is unsupported. */
export function parseProperty(line: string): VCardProperty {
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

function decodeQuotedPrintable(text: string, charset: string | undefined): string {
  return text.replace(ENCODED_BYTES_PATTERN, (encodedText) => {
    const bytes = Uint8Array.from(encodedText.match(BYTE_PATTERN) ?? [], (token) =>
      token.length === 1 ? token.charCodeAt(0) : parseInt(token.slice(1), 16),
    );
    const decodedText = getDecoder(charset ?? 'utf-8').decode(bytes);
    // Outlook declares no CHARSET and writes the Windows code page.
    const isLegacyText = charset === undefined && decodedText.includes('\ufffd');
    return isLegacyText ? getDecoder('windows-1252').decode(bytes) : decodedText;
  });
}

const decodersByCharset = new Map<string, TextDecoder>();

function getDecoder(charset: string): TextDecoder {
  const decoder = decodersByCharset.get(charset) ?? new TextDecoder(charset);
  decodersByCharset.set(charset, decoder);
  return decoder;
}
