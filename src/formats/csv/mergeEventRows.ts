import { capitalize } from '../contacts/capitalize';
import type { CollectedDraft } from '../contacts/collectedDraft';
import type { PositionedDraft } from '../contacts/draftList';
import type { ReadRow } from './readCsvRow';

export type PositionedRow = ReadRow & PositionedDraft;

export const BIRTHDAY_TYPE_PATTERN = /birth|b-?day|geburtstag/i;
const EVENT_LABELS = new Map([
  ['death', 'Day of death'],
  ['other', 'Important date'],
]);

function isBirthdayRow({ eventType }: ReadRow): boolean {
  return eventType === undefined || BIRTHDAY_TYPE_PATTERN.test(eventType);
}

/**
 * In a file with one row per event, moves each event other than a birthday to the person of that
 * name. Two birthday rows with one name stay two people.
 */
export function mergeEventRows(rows: readonly PositionedRow[]): PositionedDraft[] {
  const draftsByName = new Map<string | undefined, CollectedDraft>();
  for (const { draft } of rows.filter(isBirthdayRow).reverse()) {
    draftsByName.set(draft.name?.toLowerCase(), draft);
  }

  const personRows: PositionedRow[] = [];
  for (const row of rows) {
    if (isBirthdayRow(row)) {
      personRows.push(row);
      continue;
    }
    convertBirthdayToEvent(row);
    const name = row.draft.name?.toLowerCase();
    const person = name ? draftsByName.get(name) : undefined;
    if (person) {
      addEvent(person, row.draft);
    } else {
      draftsByName.set(name, row.draft);
      personRows.push(row);
    }
  }
  return personRows;
}

function convertBirthdayToEvent({ draft, eventType = '' }: ReadRow): void {
  const type = eventType.toLowerCase();
  const label = EVENT_LABELS.get(type) ?? capitalize(type.replaceAll('_', ' '));
  if (draft.birthday) draft.dates.push({ label, date: draft.birthday });
  draft.birthday = null;
  draft.isDeceased ||= type === 'death';
}

/** `push(...items)` overflows the stack on a long list. */
function appendItems<Item>(list: Item[], items: readonly Item[]): void {
  for (const item of items) list.push(item);
}

function addEvent(person: CollectedDraft, event: CollectedDraft): void {
  appendItems(person.dates, event.dates);
  appendItems(person.phones, event.phones);
  appendItems(person.emails, event.emails);
  appendItems(person.addresses, event.addresses);
  appendItems(person.circleNames, event.circleNames);
  appendItems(person.warnings, event.warnings);
  person.isDeceased ||= event.isDeceased;
  if (event.notes) person.notes = person.notes ? `${person.notes}\n${event.notes}` : event.notes;
}
