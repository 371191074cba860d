import * as v from 'valibot';

import type { Timestamp } from '../dates/calendarDate';
import {
  calendarDateSchema,
  contactIntervalSchema,
  createListSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  MAX_LOCATION_NAME_LENGTH,
  optionalFlagSchema,
  timestampSchema,
} from '../validation/fieldSchemas';
import { PERSON_LIMITS as LIMITS } from './personLimits';

const optionalIntegerSchema = v.nullish(v.pipe(v.number(), v.integer()), null);
const optionalDateSchema = v.nullish(calendarDateSchema, null);

export const sizeSchema = v.object({
  label: createRequiredTextSchema('Label', LIMITS.labelLength),
  value: createRequiredTextSchema('Size', LIMITS.sizeValueLength),
});

export const importantDateSchema = v.object({
  id: idSchema,
  label: createRequiredTextSchema('Label', LIMITS.labelLength),
  date: calendarDateSchema,
  yearly: v.boolean(),
});

export const phoneSchema = v.object({
  label: createTextSchema('Label', LIMITS.labelLength),
  value: createRequiredTextSchema('Phone number', LIMITS.phoneLength),
});

export const emailSchema = v.object({
  label: createTextSchema('Label', LIMITS.labelLength),
  value: createRequiredTextSchema('Email address', LIMITS.emailLength),
});

export const followUpSchema = v.object({
  id: idSchema,
  text: createRequiredTextSchema('Follow-up', LIMITS.followUpLength),
  dueDate: optionalDateSchema,
});

export const giftIdeaSchema = v.object({
  id: idSchema,
  title: createRequiredTextSchema('Gift idea', LIMITS.giftIdeaLength),
});

/** Validates each field alone. `listBirthdayErrors` validates the birthday fields together. */
export const personSchema = v.object({
  id: idSchema,
  name: createRequiredTextSchema('Name', LIMITS.nameLength),
  nickname: createOptionalTextSchema('Nickname', LIMITS.nicknameLength),
  /** A file name in the photo directory, whose absolute path changes with iOS updates. */
  photoUri: v.nullish(v.string(), null),
  birthDay: optionalIntegerSchema,
  birthMonth: optionalIntegerSchema,
  birthYear: optionalIntegerSchema,
  country: createOptionalTextSchema('Country', MAX_LOCATION_NAME_LENGTH),
  city: createOptionalTextSchema('City', MAX_LOCATION_NAME_LENGTH),
  /** An IANA time zone that the user picked. `null` derives it from `city` and `country`. */
  timeZone: createOptionalTextSchema('Time zone', LIMITS.labelLength),
  howMet: createOptionalTextSchema('How we met', LIMITS.howMetLength),
  interests: createListSchema(
    createRequiredTextSchema('An interest', LIMITS.interestLength),
    'interests',
    LIMITS.interestCount,
  ),
  sizes: createListSchema(sizeSchema, 'sizes', LIMITS.sizeCount),
  importantDates: createListSchema(
    importantDateSchema,
    'important dates',
    LIMITS.importantDateCount,
  ),
  notes: createOptionalTextSchema('Notes', LIMITS.notesLength),
  phones: createListSchema(phoneSchema, 'phone numbers', LIMITS.phoneCount),
  emails: createListSchema(emailSchema, 'email addresses', LIMITS.emailCount),
  followUps: createListSchema(followUpSchema, 'follow-ups', LIMITS.followUpCount),
  giftIdeas: createListSchema(giftIdeaSchema, 'gift ideas', LIMITS.giftIdeaCount),
  circleIds: createListSchema(idSchema, 'circles', LIMITS.circleCount),
  /** `null` inherits the interval from the person's circles or the settings. */
  contactIntervalDays: v.nullish(contactIntervalSchema, null),
  /** "No reminders": the person is never overdue. Birthdays and dates are unaffected. */
  isContactReminderDisabled: optionalFlagSchema,
  /** A typed or imported date. `getLastContactDate` combines it with the person's moments. */
  lastContactAt: optionalDateSchema,
  /** The first day on which the person can be listed as overdue again. */
  snoozedUntil: optionalDateSchema,
  isArchived: optionalFlagSchema,
  isDeceased: optionalFlagSchema,
  /** The person's ids in the sources they were imported from, for matching a repeated import. */
  sourceIds: createListSchema(
    createRequiredTextSchema('Source id', LIMITS.sourceIdLength),
    'source ids',
    LIMITS.sourceIdCount,
  ),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Person = Readonly<v.InferOutput<typeof personSchema>>;
export type Size = v.InferOutput<typeof sizeSchema>;
export type ImportantDate = v.InferOutput<typeof importantDateSchema>;
export type LabeledValue = v.InferOutput<typeof phoneSchema>;
export type FollowUp = v.InferOutput<typeof followUpSchema>;
export type GiftIdea = v.InferOutput<typeof giftIdeaSchema>;
export type PersonFields = Omit<Person, 'id' | 'createdAt' | 'updatedAt'>;

export const EMPTY_PERSON_FIELDS: PersonFields = {
  name: '',
  nickname: null,
  photoUri: null,
  birthDay: null,
  birthMonth: null,
  birthYear: null,
  country: null,
  city: null,
  timeZone: null,
  howMet: null,
  interests: [],
  sizes: [],
  importantDates: [],
  notes: null,
  phones: [],
  emails: [],
  followUps: [],
  giftIdeas: [],
  circleIds: [],
  contactIntervalDays: null,
  isContactReminderDisabled: false,
  lastContactAt: null,
  snoozedUntil: null,
  isArchived: false,
  isDeceased: false,
  sourceIds: [],
};

export function createPerson(id: string, fields: Partial<PersonFields>, now: Timestamp): Person {
  return { id, ...EMPTY_PERSON_FIELDS, ...fields, createdAt: now, updatedAt: now };
}
