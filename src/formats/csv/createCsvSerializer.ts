import Papa from 'papaparse';

import { createCalendarDate } from '../../domain/dates/calendarDate';
import type { LabeledValue, Person } from '../../domain/people/person';
import {
  type ContactSerializer,
  type ExportedContact,
  LINE_BREAK,
} from '../contacts/contactSerializer';
import { FORMULA_PATTERN } from './formulaEscaping';
import { KEEPER_ITEM_SEPARATOR } from './splitCell';

type Column = [
  header: string,
  getCell: (contact: ExportedContact) => string | number | null | undefined,
];

/** Excel reads a file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';

/** Each list gets as many label and value columns as its longest instance in `people` needs. */
export function createCsvSerializer(people: readonly Person[]): ContactSerializer {
  const columns: Column[] = [
    ['Name', ({ person }) => person.name],
    ['Nickname', ({ person }) => person.nickname],
    ['Birthday', ({ person }) => formatBirthday(person)],
    ['City', ({ person }) => person.city],
    ['Country', ({ person }) => person.country],
    ['Circles', ({ circleNames }) => circleNames.join(KEEPER_ITEM_SEPARATOR)],
    ...createListColumns('Phone', people, ({ phones }) => phones),
    ...createListColumns('E-mail', people, ({ emails }) => emails),
    ...createListColumns('Event', people, (person) => listDates(person, true)),
    ...createListColumns('One-off date', people, (person) => listDates(person, false)),
    ...createListColumns('Size', people, ({ sizes }) => sizes),
    ['How we met', ({ person }) => person.howMet],
    ['Interests', ({ person }) => person.interests.join(KEEPER_ITEM_SEPARATOR)],
    [
      'Gift ideas',
      ({ person }) => person.giftIdeas.map(({ title }) => title).join(KEEPER_ITEM_SEPARATOR),
    ],
    ['Notes', ({ person }) => person.notes],
    ['Last talked', ({ lastContactDate }) => lastContactDate],
    ['Contact interval in days', ({ person }) => person.contactIntervalDays],
    ['Archived', ({ person }) => (person.isArchived ? 'Yes' : null)],
    ['Has died', ({ person }) => (person.isDeceased ? 'Yes' : null)],
    ['Keeper ID', ({ person }) => person.id],
  ];
  return {
    header: BYTE_ORDER_MARK + serializeRow(columns.map(([header]) => header)),
    serializeContact: (contact) => serializeRow(columns.map(([, getCell]) => getCell(contact))),
    footer: '',
  };
}

/** Every cell is quoted, so a spreadsheet that splits at semicolons cannot expose a formula. */
function serializeRow(cells: unknown[]): string {
  return Papa.unparse([cells], { quotes: true, escapeFormulae: FORMULA_PATTERN }) + LINE_BREAK;
}

function createListColumns(
  name: string,
  people: readonly Person[],
  listItems: (person: Person) => LabeledValue[],
): Column[] {
  const maxCount = people.reduce((count, person) => Math.max(count, listItems(person).length), 0);
  return Array.from({ length: maxCount }, (_, index): Column[] => [
    [`${name} ${index + 1} - Label`, ({ person }) => listItems(person)[index]?.label],
    [`${name} ${index + 1} - Value`, ({ person }) => listItems(person)[index]?.value],
  ]).flat();
}

function listDates({ importantDates }: Person, isYearly: boolean): LabeledValue[] {
  return importantDates
    .filter(({ yearly }) => yearly === isYearly)
    .map(({ label, date }) => ({ label, value: date }));
}

/** `YYYY-MM-DD`, or `--MM-DD` without a year. */
function formatBirthday({ birthDay, birthMonth, birthYear }: Person): string | null {
  if (birthDay === null || birthMonth === null) return null;
  const monthAndDay = createCalendarDate(2000, birthMonth, birthDay).slice('2000'.length);
  return `${birthYear ?? '-'}${monthAndDay}`;
}
