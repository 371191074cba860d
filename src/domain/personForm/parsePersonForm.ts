import * as v from 'valibot';

import type { CalendarDate } from '../dates/calendarDate';
import { listBirthdayErrors } from '../people/listBirthdayErrors';
import { type LabeledValue, personSchema } from '../people/person';
import { addInterests } from './addInterests';
import type { PersonForm } from './personForm';

/** Anything but white space and invisible formatting characters such as U+200B. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}]/u;

const editedFieldsSchema = v.omit(personSchema, [
  'id',
  'followUps',
  'giftIdeas',
  'snoozedUntil',
  'isArchived',
  'isDeceased',
  'sourceIds',
  'createdAt',
  'updatedAt',
]);

export type EditedPersonFields = v.InferOutput<typeof editedFieldsSchema>;

/** Messages by field path, such as `name` or `sizes.2.value`. */
export type PersonFormErrors = Readonly<Partial<Record<string, string>>>;

export type PersonFormResult =
  { isValid: true; fields: EditedPersonFields } | { isValid: false; errors: PersonFormErrors };

/** Reports every error at once. Rows that were added but left blank are ignored. */
export function parsePersonForm(form: PersonForm, today: CalendarDate): PersonFormResult {
  const birthday = {
    birthDay: parseWholeNumber(form.birthDay),
    birthMonth: form.birthMonth,
    birthYear: parseWholeNumber(form.birthYear),
  };
  const filledRows = {
    phones: form.phones.filter(hasValue),
    emails: form.emails.filter(hasValue),
    sizes: form.sizes.filter((size) => hasValue(size) || size.label.trim() !== ''),
    importantDates: form.importantDates.filter(({ label, date }) => label.trim() || date),
  };
  const interests = addInterests(form.interests, form.pendingInterest);
  const result = v.safeParse(editedFieldsSchema, {
    ...form,
    name: VISIBLE_CHARACTER_PATTERN.test(form.name) ? form.name : '',
    ...birthday,
    ...filledRows,
    interests,
  });

  const errors: Record<string, string> = {};
  for (const { field, message } of listBirthdayErrors(birthday, today)) errors[field] = message;
  for (const issue of result.issues ?? []) errors[getErrorPath(form, issue)] ??= issue.message;

  return result.success && Object.keys(errors).length === 0
    ? { isValid: true, fields: result.output }
    : { isValid: false, errors };
}

/** Numbers an invalid row by its index in `form`, which still contains the blank rows. */
function getErrorPath(form: PersonForm, { path }: v.BaseIssue<unknown>): string {
  const [field, row, rowField] = path ?? [];
  const fieldName = field?.key as keyof PersonForm;
  if (!row || !rowField) return fieldName;
  const rowIndex = (form[fieldName] as unknown[]).indexOf(row.value);
  return `${fieldName}.${rowIndex}.${String(rowField.key)}`;
}

function hasValue({ value }: LabeledValue): boolean {
  return value.trim() !== '';
}

/** Returns `null` for blank text and `NaN` for anything but digits. */
function parseWholeNumber(text: string): number | null {
  if (text.trim() === '') return null;
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}
