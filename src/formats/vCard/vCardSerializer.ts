import { createCalendarDate } from '../../domain/dates/calendarDate';
import type { LabeledValue, Person } from '../../domain/people/person';
import {
  type ContactSerializer,
  type ExportedContact,
  KEEPER_PRODUCT_ID,
  LINE_BREAK,
} from '../contacts/contactSerializer';
import { serializeProperty } from '../contacts/serializeProperty';
import { DEFAULT_VALUE_TYPE, VCARD_DESIGN } from './vCardDesign';

type Parameters = Record<string, string>;

/** vCard 3.0 has no form for a date without a year. Apple and Google use this leap year instead. */
const OMITTED_YEAR = 1604;
const BASE64_LINE_PATTERN = /.{1,74}/g;
const EMAIL_TYPES_BY_LABEL = new Map([
  ['Home', 'HOME'],
  ['Work', 'WORK'],
]);
const PHONE_TYPES_BY_LABEL = new Map([
  ...EMAIL_TYPES_BY_LABEL,
  ['Mobile', 'CELL'],
  ['Fax', 'FAX'],
  ['Pager', 'PAGER'],
]);

/** Writes vCard 3.0, the version that the most address books read. */
export const VCARD_SERIALIZER: ContactSerializer = { header: '', serializeContact, footer: '' };

function serializeContact({
  person,
  circleNames,
  lastContactDate,
  photoBase64,
}: ExportedContact): string {
  let groupCount = 0;
  const createGroup = (): string => `item${++groupCount}`;
  return [
    createLine('begin', 'VCARD'),
    createLine('version', '3.0'),
    createLine('prodid', KEEPER_PRODUCT_ID),
    createLine('uid', person.id),
    createLine('fn', person.name),
    createLine('n', splitName(person.name)),
    createLine('nickname', person.nickname),
    createBirthdayLine(person),
    createAddressLine(person),
    ...person.phones.map((phone) => createLabeledLines('tel', phone, createGroup())),
    ...person.emails.map((email) => createLabeledLines('email', email, createGroup())),
    ...person.importantDates.map(({ label, date, yearly }) => {
      const group = createGroup();
      const parameters: Parameters = yearly ? { group } : { group, 'x-keeper-repeat': 'never' };
      return createLine('x-abdate', date, parameters) + createLine('x-ablabel', label, { group });
    }),
    circleNames.length > 0
      ? serializeProperty(['categories', {}, DEFAULT_VALUE_TYPE, ...circleNames], VCARD_DESIGN)
      : '',
    createLine('note', person.notes),
    createLine('x-keeper-how-met', person.howMet),
    ...person.interests.map((interest) => createLine('x-keeper-interest', interest)),
    ...person.sizes.map(({ label, value }) => createLine('x-keeper-size', [label, value])),
    ...person.giftIdeas.map(({ title }) => createLine('x-keeper-gift-idea', title)),
    createLine('x-keeper-interval-days', person.contactIntervalDays?.toString() ?? null),
    createLine('x-keeper-last-contact', lastContactDate),
    createLine('x-keeper-archived', person.isArchived ? 'TRUE' : null),
    createLine('x-keeper-deceased', person.isDeceased ? 'TRUE' : null),
    createPhotoLine(photoBase64),
    createLine('end', 'VCARD'),
  ].join('');
}

/** An array is a structured value. Returns '' for a missing value. */
function createLine(
  name: string,
  value: string | string[] | null,
  parameters: Parameters = {},
): string {
  return value
    ? serializeProperty([name, parameters, DEFAULT_VALUE_TYPE, value], VCARD_DESIGN)
    : '';
}

/** N is required, and Keeper stores only a full name, so its last word serves as the family name. */
function splitName(name: string): string[] {
  const spaceIndex = name.lastIndexOf(' ');
  if (spaceIndex === -1) return ['', name, '', '', ''];
  return [name.slice(spaceIndex + 1), name.slice(0, spaceIndex), '', '', ''];
}

function createBirthdayLine({ birthDay, birthMonth, birthYear }: Person): string {
  if (birthDay === null || birthMonth === null) return '';
  const parameters: Parameters =
    birthYear === null ? { 'x-apple-omit-year': String(OMITTED_YEAR) } : {};
  return createLine(
    'bday',
    createCalendarDate(birthYear ?? OMITTED_YEAR, birthMonth, birthDay),
    parameters,
  );
}

function createAddressLine({ city, country }: Person): string {
  if (city === null && country === null) return '';
  return createLine('adr', ['', '', '', city ?? '', '', '', country ?? ''], { type: 'HOME' });
}

/** A label without a standard TYPE goes in an X-ABLabel, which `group` links to the value. */
function createLabeledLines(
  name: 'tel' | 'email',
  { label, value }: LabeledValue,
  group: string,
): string {
  if (label === '') return createLine(name, value);
  const type = (name === 'tel' ? PHONE_TYPES_BY_LABEL : EMAIL_TYPES_BY_LABEL).get(label);
  if (type) return createLine(name, value, { type });
  return createLine(name, value, { group }) + createLine('x-ablabel', label, { group });
}

/** ical.js folds one character at a time, which is too slow for a photo. */
function createPhotoLine(base64: string | null): string {
  if (!base64) return '';
  const lines = `PHOTO;ENCODING=b;TYPE=JPEG:${base64}`.match(BASE64_LINE_PATTERN) ?? [];
  return lines.join(`${LINE_BREAK} `) + LINE_BREAK;
}
