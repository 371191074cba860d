import ICAL from 'ical.js';

import { LINE_BREAK } from './contactSerializer';

// The standards allow 75 octets per line, and ical.js does not count a folded line's leading space.
ICAL.foldLength = 74;

export type DesignSet = typeof ICAL.design.vcard;

/** A property in jCard or jCal form. */
export type JsonProperty = [
  name: string,
  parameters: Record<string, string>,
  type: string,
  ...values: unknown[],
];

const UNWRITABLE_CHARACTER_PATTERN = /[\u0000-\u0008\u000b-\u001f]/g;

/** Returns one escaped and folded vCard or iCalendar line, with its line break. */
export function serializeProperty(property: JsonProperty, design: DesignSet): string {
  const line = ICAL.stringify
    .property(property, design, true)
    .replace(UNWRITABLE_CHARACTER_PATTERN, '');
  return ICAL.helpers.foldline(line) + LINE_BREAK;
}
