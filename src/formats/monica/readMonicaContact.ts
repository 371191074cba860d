import type { DraftDate } from '../../domain/contactImport/contactDraft';
import { quoteValue } from '../../domain/contactImport/valueLimiter';
import { getDateParts } from '../../domain/dates/calendarDate';
import { type CollectedDraft, createCollectedDraft } from '../contacts/collectedDraft';
import { joinNameParts } from '../contacts/joinNameParts';
import { DAMAGED_PHOTO_WARNING, readEmbeddedPhoto } from '../contacts/readEmbeddedPhoto';
import {
  getProperties,
  type JsonObject,
  listCollection,
  toArray,
  toDate,
  toObject,
  toText,
} from './monicaRecord';
import type { MonicaAccount } from './parseMonicaAccount';
import { readMonicaHistory } from './readMonicaHistory';

interface MonicaContext {
  account: MonicaAccount;
  namesByUuid: ReadonlyMap<unknown, string>;
  /** Lines such as "Parent: Otto Vantressel". */
  relationshipLinesByUuid: ReadonlyMap<unknown, string[]>;
}

export function getContactName({ first_name, middle_name, last_name }: JsonObject): string {
  return joinNameParts([first_name, middle_name, last_name].map(toText));
}

export function readMonicaContact(contact: unknown, context: MonicaContext): CollectedDraft {
  const properties = getProperties(contact);
  const lastTalkedDate = toDate(properties.last_talked_to);
  const draft: CollectedDraft = {
    ...createCollectedDraft(),
    sourceId: toText(properties.uuid),
    name: getContactName(properties),
    nickname: toText(properties.nickname),
    birthday: readSpecialDate(properties.birthdate),
    circleNames: toArray(properties.tags).map(toText),
    addresses: listCollection(contact, 'address').map(({ name, city, country }) => ({
      label: toText(name),
      city: toText(city),
      country: toText(country),
    })),
    howMet: describeFirstMeeting(properties, context),
    notes: listNoteLines(contact, properties, context).join('\n'),
    contactIntervalDays: Number(properties.stay_in_touch_frequency),
    lastContactAt: lastTalkedDate ? getDateParts(lastTalkedDate) : null,
    isArchived: properties.is_active === false || properties.is_active === 0,
    isDeceased: Boolean(properties.is_dead),
  };

  const deathDate = readSpecialDate(properties.deceased_date);
  if (deathDate) draft.dates.push({ label: 'Day of death', date: deathDate, yearly: false });
  for (const { type, data } of listCollection(contact, 'contact_field')) {
    const kind = context.account.contactFieldTypes.get(type)?.type;
    if (kind === 'phone') draft.phones.push({ label: '', value: toText(data) });
    if (kind === 'email') draft.emails.push({ label: '', value: toText(data) });
  }
  readAvatar(toObject(properties.avatar), context.account, draft);
  readRemindersAndTasks(contact, draft);
  readMonicaHistory(contact, context.account, draft);
  return draft;
}

/** A date derived from an age is 1 January of an estimated year, so it is not a real date. */
function readSpecialDate(value: unknown): DraftDate | null {
  const specialDate = toObject(value);
  const date = toDate(specialDate.date);
  if (date === null || specialDate.is_age_based) return null;
  const parts = getDateParts(date);
  return specialDate.is_year_unknown ? { ...parts, year: null } : parts;
}

function describeFirstMeeting(properties: JsonObject, { namesByUuid }: MonicaContext): string {
  const introducer = properties.first_met_through && namesByUuid.get(properties.first_met_through);
  const year = readSpecialDate(properties.first_met_date)?.year;
  if (!introducer && !year) return '';
  return joinNameParts([
    'Met',
    introducer ? `through ${toText(introducer)}` : '',
    year ? `in ${year}` : '',
  ]);
}

/** Details that have no field of their own become lines of the notes. */
function listNoteLines(contact: unknown, properties: JsonObject, context: MonicaContext): string[] {
  const birthdate = toObject(properties.birthdate);
  const estimatedYear = birthdate.is_age_based ? toDate(birthdate.date)?.slice(0, 4) : undefined;
  const otherFields = listCollection(contact, 'contact_field').flatMap(({ type, data }) => {
    const fieldType = context.account.contactFieldTypes.get(type);
    if (fieldType?.type === 'phone' || fieldType?.type === 'email') return [];
    return formatLine(toText(fieldType?.name) || 'Contact', [data]);
  });
  return [
    toText(properties.description),
    formatLine('Work', [properties.job, properties.company]),
    formatLine('Food', [properties.food_preferences]),
    estimatedYear ? `Born around ${estimatedYear}` : '',
    ...(context.relationshipLinesByUuid.get(properties.uuid) ?? []),
    ...listCollection(contact, 'pet').map(({ name, category }) =>
      formatLine('Pet', [name, category]),
    ),
    ...otherFields,
  ].filter(Boolean);
}

function formatLine(label: string, values: unknown[]): string {
  const text = values.map(toText).filter(Boolean).join(', ');
  return text && `${label}: ${text}`;
}

/** The other avatar sources are generated pictures or URLs, which have no bytes in the file. */
function readAvatar(avatar: JsonObject, { photos }: MonicaAccount, draft: CollectedDraft): void {
  if (avatar.avatar_source !== 'photo') return;
  const dataUrl = toText(photos.get(avatar.avatar_photo)?.dataUrl);
  if (dataUrl) draft.photo = readEmbeddedPhoto(dataUrl, draft.warnings);
  else draft.warnings.push(DAMAGED_PHOTO_WARNING);
}

function readRemindersAndTasks(contact: unknown, draft: CollectedDraft): void {
  for (const { title, completed } of listCollection(contact, 'task')) {
    if (!completed) draft.followUps.push({ text: toText(title), dueDate: null });
  }
  for (const reminder of listCollection(contact, 'reminder')) {
    // Monica generates the undeletable reminders from the birthday.
    if (reminder.delible === false || reminder.delible === 0) continue;
    const title = toText(reminder.title);
    const date = toDate(reminder.initial_date);
    const isYearly =
      reminder.frequency_type === 'year' && Number(reminder.frequency_number ?? 1) === 1;
    if (reminder.inactive) {
      draft.warnings.push(`The reminder ${quoteValue(title)} was left out: it is no longer active`);
    } else if (reminder.frequency_type === 'one_time') {
      draft.followUps.push({ text: title, dueDate: date });
    } else if (isYearly && date) {
      draft.dates.push({ label: title, date: getDateParts(date) });
    } else {
      draft.warnings.push(
        `The reminder ${quoteValue(title)} was left out: Keeper only repeats dates every year`,
      );
    }
  }
}
