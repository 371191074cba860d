import { quoteValue } from '../../domain/contactImport/valueLimiter';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { createCollectedDraft } from '../contacts/collectedDraft';
import { readGroupNames } from '../contacts/readGroupNames';
import type { ContentLine, RawCard } from './cardSplitter';
import { parseProperty, type VCardProperty } from './parseProperty';
import { type Card, PROPERTY_READERS } from './propertyReaders';

/** Properties that users fill in and that have no field in Keeper, with their names on screen. */
const UNSUPPORTED_DETAILS = new Map([
  ['title', 'job titles'],
  ['role', 'job titles'],
  ['url', 'websites'],
  ['impp', 'social profiles'],
  ['x-socialprofile', 'social profiles'],
  ['related', 'related people'],
  ['x-abrelatednames', 'related people'],
  ['x-spouse', 'related people'],
  ['x-ms-spouse', 'related people'],
  ['label', 'street addresses'],
  ['x-altbday', 'birthdays in other calendars'],
]);

/** Properties are parsed one at a time, so a malformed line costs only that line. */
export function readCard(
  { lines, isComplete }: RawCard,
  today: CalendarDate,
  unsupportedDetailNames: Set<string>,
): Card {
  const draft = createCollectedDraft();
  const card: Card = {
    draft,
    structuredName: '',
    isGroup: false,
    memberIds: [],
    labelsByGroup: new Map(),
    unsupportedDetailNames,
    today,
  };

  // A label can follow the property that it names, so labels are read first.
  for (const line of lines) {
    if (line.name !== 'x-ablabel') continue;
    const property = tryParseProperty(line, draft.warnings);
    if (property?.group) card.labelsByGroup.set(property.group, property.value);
  }
  for (const line of lines) {
    const readProperty = PROPERTY_READERS.get(line.name);
    if (readProperty) {
      const property = tryParseProperty(line, draft.warnings);
      if (property) readProperty(property, card);
    } else if (line.name === '') {
      draft.warnings.push(formatUnreadableLineWarning(line));
    } else {
      const detailName = UNSUPPORTED_DETAILS.get(line.name);
      if (detailName && !line.text.endsWith(':')) unsupportedDetailNames.add(detailName);
    }
  }

  draft.name ||= card.structuredName;
  if (draft.company && draft.name && draft.company !== draft.name) {
    unsupportedDetailNames.add('companies');
  }
  if (!draft.isKeeperExport) draft.circleNames = readGroupNames(draft.circleNames);
  if (!isComplete) draft.warnings.push('The card is cut off, so some details may be missing');
  return card;
}

function tryParseProperty(line: ContentLine, warnings: string[]): VCardProperty | null {
  try {
    return parseProperty(line);
  } catch {
    warnings.push(formatUnreadableLineWarning(line));
    return null;
  }
}

function formatUnreadableLineWarning({ text }: ContentLine): string {
  return `The line ${quoteValue(text)} was left out: it could not be read`;
}
