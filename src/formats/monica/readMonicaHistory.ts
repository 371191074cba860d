import { quoteValue } from '../../domain/contactImport/valueLimiter';
import { MAX_MOMENT_TITLE_LENGTH, type MomentKind } from '../../domain/moments/moment';
import { capitalize } from '../contacts/capitalize';
import type { CollectedDraft } from '../contacts/collectedDraft';
import {
  getProperties,
  type JsonObject,
  listCollection,
  listCollectionValues,
  toArray,
  toDate,
  toText,
} from './monicaRecord';
import type { MonicaAccount } from './parseMonicaAccount';

interface HistoryEntry {
  record: JsonObject;
  /** The record's own date. Its creation date stands in when this is missing. */
  date?: unknown;
  kind: MomentKind;
  title: string;
  noteParts: unknown[];
}

const GIFT_TITLES = new Map([
  ['offered', 'Gift given'],
  ['received', 'Gift received'],
]);

/** Adds the contact's dated records to `draft` as moments, and their gift ideas. */
export function readMonicaHistory(
  contact: unknown,
  account: MonicaAccount,
  draft: CollectedDraft,
): void {
  const addEntry = (entry: HistoryEntry): void => addMoment(entry, draft);

  for (const record of listCollection(contact, 'note')) {
    addEntry({ record, kind: 'Other', title: 'Note', noteParts: [record.body] });
  }
  for (const record of listCollection(contact, 'call')) {
    const title = record.contact_called ? 'They called' : 'Call';
    addEntry({ record, date: record.called_at, kind: 'Call', title, noteParts: [record.content] });
  }
  for (const record of listCollection(contact, 'conversation')) {
    const noteParts = toArray(record.messages).map(getProperties).map(formatMessage);
    addEntry({
      record,
      date: record.happened_at,
      kind: 'Message',
      title: 'Conversation',
      noteParts,
    });
  }
  for (const uuid of listCollectionValues(contact, 'activity')) {
    const record = account.activities.get(uuid);
    if (!record) {
      draft.warnings.push('An activity was left out: it is missing from the export');
      continue;
    }
    const title = toText(record.summary) || 'Activity';
    addEntry({
      record,
      date: record.happened_at,
      kind: 'Meeting',
      title,
      noteParts: [record.description],
    });
  }
  for (const record of listCollection(contact, 'life_event')) {
    const type = account.lifeEventTypes.get(record.type);
    const typeName =
      toText(type?.name) || capitalize(toText(type?.translation_key).replaceAll('_', ' '));
    const title = toText(record.name) || typeName || 'Life event';
    addEntry({
      record,
      date: record.happened_at,
      kind: 'Milestone',
      title,
      noteParts: [record.note],
    });
  }
  for (const record of listCollection(contact, 'task').filter(({ completed }) => completed)) {
    const title = `Done: ${toText(record.title)}`;
    addEntry({
      record,
      date: record.completed_at,
      kind: 'Other',
      title,
      noteParts: [record.description],
    });
  }
  for (const record of listCollection(contact, 'gift')) {
    const name = toText(record.name);
    const prefix = GIFT_TITLES.get(toText(record.status));
    const noteParts = [
      record.comment,
      record.url,
      record.amount && `Value: ${toText(record.amount)}`,
    ];
    if (prefix) {
      addEntry({
        record,
        date: record.date,
        kind: 'Other',
        title: `${prefix}: ${name}`,
        noteParts,
      });
    } else draft.giftIdeas.push(name);
  }
}

function formatMessage({ written_by_me, content }: JsonObject): string {
  return `${written_by_me ? 'Me' : 'Them'}: ${toText(content)}`;
}

function addMoment(
  { record, date: ownDate, kind, title, noteParts }: HistoryEntry,
  draft: CollectedDraft,
): void {
  const date = toDate(ownDate) ?? toDate(record.created_at);
  if (date === null) {
    draft.warnings.push(`${quoteValue(title)} was left out: it has no date`);
    return;
  }
  // The note keeps the whole of a title that will be shortened.
  const longTitle = title.length > MAX_MOMENT_TITLE_LENGTH ? title : '';
  const note = [longTitle, ...noteParts].map(toText).filter(Boolean).join('\n');
  draft.moments.push({ date, kind, title, note });
}
