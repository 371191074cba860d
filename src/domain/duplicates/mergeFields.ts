import type { Person, PersonFields } from '../people/person';

/** Each merge field is taken whole from one person, so that its values stay consistent. */
const MERGE_FIELD_KEYS = {
  name: ['name'],
  nickname: ['nickname'],
  photo: ['photoUri'],
  birthday: ['birthDay', 'birthMonth', 'birthYear'],
  location: ['city', 'country'],
  timeZone: ['timeZone'],
  interval: ['contactIntervalDays', 'isContactReminderDisabled'],
  howMet: ['howMet'],
  notes: ['notes'],
} as const satisfies Record<string, readonly (keyof PersonFields)[]>;

export type MergeField = keyof typeof MERGE_FIELD_KEYS | 'status';
export type MergeChoice = 'first' | 'second' | 'both';
export type MergeChoices = Partial<Record<MergeField, MergeChoice>>;

export const MERGE_FIELDS = [...Object.keys(MERGE_FIELD_KEYS), 'status'] as MergeField[];

export function listFieldKeys(field: MergeField): readonly (keyof PersonFields)[] {
  return field === 'status' ? ['isArchived', 'isDeceased'] : MERGE_FIELD_KEYS[field];
}

/** Only free text can be kept from both people. */
export function isTextField(field: MergeField): field is 'howMet' | 'notes' {
  return field === 'howMet' || field === 'notes';
}

/** Returns whether each person has something in `field` that the other lacks. */
export function hasMergeConflict(first: Person, second: Person, field: MergeField): boolean {
  return !containsField(first, second, field) && !containsField(second, first, field);
}

export function listMergeConflicts(first: Person, second: Person): MergeField[] {
  return MERGE_FIELDS.filter((field) => hasMergeConflict(first, second, field));
}

/** Returns the choice that loses the least. */
export function getDefaultChoice(first: Person, second: Person, field: MergeField): MergeChoice {
  if (containsField(first, second, field)) return 'first';
  if (containsField(second, first, field)) return 'second';
  if (isTextField(field)) return 'both';
  return isPreferred(second, first, field) ? 'second' : 'first';
}

function isPreferred(person: Person, other: Person, field: MergeField): boolean {
  if (field === 'name') return person.name.length > other.name.length;
  // An import sets "No reminders", so the other setting is more likely the user's own.
  if (field === 'interval') return other.isContactReminderDisabled;
  if (field === 'status') {
    return person.isDeceased === other.isDeceased ? other.isArchived : person.isDeceased;
  }
  return false;
}

/** Returns whether taking `field` from `person` loses nothing that `other` has. */
function containsField(person: Person, other: Person, field: MergeField): boolean {
  if (isTextField(field)) return (person[field] ?? '').includes(other[field] ?? '');
  return listFieldKeys(field).every((key) => other[key] === null || other[key] === person[key]);
}
