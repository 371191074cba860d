import * as v from 'valibot';

import type { PersonFields } from '../people/person';

const labeledValuesSchema = v.array(v.object({ label: v.string(), value: v.string() }));

/** The shape of Person Editor's values as typed. `parsePersonForm` applies the rules. */
export const personFormSchema = v.object({
  name: v.string(),
  nickname: v.string(),
  photoUri: v.nullable(v.string()),
  birthDay: v.string(),
  birthMonth: v.nullable(v.number()),
  birthYear: v.string(),
  city: v.string(),
  country: v.string(),
  timeZone: v.nullable(v.string()),
  phones: labeledValuesSchema,
  emails: labeledValuesSchema,
  circleIds: v.array(v.string()),
  contactIntervalDays: v.nullable(v.number()),
  isContactReminderDisabled: v.boolean(),
  lastContactAt: v.nullable(v.string()),
  howMet: v.string(),
  interests: v.array(v.string()),
  /** An interest that was typed but not yet added. Saving adds it. */
  pendingInterest: v.string(),
  sizes: labeledValuesSchema,
  importantDates: v.array(
    v.object({ id: v.string(), label: v.string(), date: v.string(), yearly: v.boolean() }),
  ),
  notes: v.string(),
});

export type PersonForm = v.InferOutput<typeof personFormSchema>;

export function toPersonForm(person: PersonFields): PersonForm {
  return {
    name: person.name,
    nickname: person.nickname ?? '',
    photoUri: person.photoUri,
    birthDay: String(person.birthDay ?? ''),
    birthMonth: person.birthMonth,
    birthYear: String(person.birthYear ?? ''),
    city: person.city ?? '',
    country: person.country ?? '',
    timeZone: person.timeZone,
    phones: person.phones,
    emails: person.emails,
    circleIds: person.circleIds,
    contactIntervalDays: person.contactIntervalDays,
    isContactReminderDisabled: person.isContactReminderDisabled,
    lastContactAt: person.lastContactAt,
    howMet: person.howMet ?? '',
    interests: person.interests,
    pendingInterest: '',
    sizes: person.sizes,
    importantDates: person.importantDates,
    notes: person.notes ?? '',
  };
}
