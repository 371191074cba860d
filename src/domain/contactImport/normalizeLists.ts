import { MAX_CIRCLE_NAME_LENGTH } from '../circles/circle';
import {
  MAX_MOMENT_NOTE_LENGTH,
  MAX_MOMENT_TITLE_LENGTH,
  type MomentFields,
} from '../moments/moment';
import type { LabeledValue } from '../people/person';
import { PERSON_LIMITS as LIMITS } from '../people/personLimits';
import type { ImportedContact } from './importedContact';
import type { ValueLimiter } from './valueLimiter';

interface ListLimits {
  itemLabel: string;
  pluralLabel: string;
  maxLength: number;
  maxCount: number;
}

interface LabeledListLimits extends ListLimits {
  /** Items with equal keys are duplicates. */
  getKey(item: LabeledValue): string;
}

const PHONE_PUNCTUATION_PATTERN = /[\s().\-/]/g;

export const PHONE_LIMITS: LabeledListLimits = {
  itemLabel: 'A phone number',
  pluralLabel: 'phone numbers',
  maxLength: LIMITS.phoneLength,
  maxCount: LIMITS.phoneCount,
  // Stricter than `toPhoneKey`: a card that has a number in two notations keeps both.
  getKey: ({ value }) => value.replace(PHONE_PUNCTUATION_PATTERN, '') || value,
};

export const EMAIL_LIMITS: LabeledListLimits = {
  itemLabel: 'An email address',
  pluralLabel: 'email addresses',
  maxLength: LIMITS.emailLength,
  maxCount: LIMITS.emailCount,
  getKey: ({ value }) => value.toLowerCase(),
};

export const SIZE_LIMITS: LabeledListLimits = {
  itemLabel: 'A size',
  pluralLabel: 'sizes',
  maxLength: LIMITS.sizeValueLength,
  maxCount: LIMITS.sizeCount,
  getKey: ({ label, value }) => value && `${label}\n${value}`,
};

export const CIRCLE_LIMITS: ListLimits = {
  itemLabel: 'A circle’s name',
  pluralLabel: 'circles',
  maxLength: MAX_CIRCLE_NAME_LENGTH,
  maxCount: LIMITS.circleCount,
};

export const INTEREST_LIMITS: ListLimits = {
  itemLabel: 'An interest',
  pluralLabel: 'interests',
  maxLength: LIMITS.interestLength,
  maxCount: LIMITS.interestCount,
};

export const GIFT_IDEA_LIMITS: ListLimits = {
  itemLabel: 'A gift idea',
  pluralLabel: 'gift ideas',
  maxLength: LIMITS.giftIdeaLength,
  maxCount: LIMITS.giftIdeaCount,
};

export function normalizeTextList(
  texts: readonly string[] | undefined,
  { itemLabel, pluralLabel, maxLength, maxCount }: ListLimits,
  limiter: ValueLimiter,
): string[] {
  if (!texts?.length) return [];
  const lines = texts.map((text) => limiter.limitLine(text, maxLength, itemLabel));
  return limiter.limitList(lines, (line) => line.toLowerCase(), maxCount, pluralLabel);
}

export function normalizeLabeledList(
  items: readonly LabeledValue[] | undefined,
  { itemLabel, pluralLabel, maxLength, maxCount, getKey }: LabeledListLimits,
  limiter: ValueLimiter,
): LabeledValue[] {
  if (!items?.length) return [];
  const limitedItems = items.map(({ label, value }) => ({
    label: limiter.limitLine(label, LIMITS.labelLength, 'A label'),
    value: limiter.limitLine(value, maxLength, itemLabel),
  }));
  return limiter.limitList(limitedItems, getKey, maxCount, pluralLabel);
}

export function normalizeFollowUps(
  followUps: ImportedContact['followUps'] | undefined,
  limiter: ValueLimiter,
): ImportedContact['followUps'] {
  if (!followUps?.length) return [];
  return limiter.limitList(
    followUps.map(({ text, dueDate }) => ({
      text: limiter.limitLine(text, LIMITS.followUpLength, 'A follow-up'),
      dueDate,
    })),
    ({ text, dueDate }) => text && `${dueDate} ${text}`,
    LIMITS.followUpCount,
    'follow-ups',
  );
}

export function normalizeMoment(moment: MomentFields, limiter: ValueLimiter): MomentFields {
  const { date, kind, title, note } = moment;
  return {
    date,
    kind,
    title: limiter.limitLine(title, MAX_MOMENT_TITLE_LENGTH, `A title from ${date}`) || kind,
    note: limiter.limitText(note, MAX_MOMENT_NOTE_LENGTH, `A note from ${date}`) || null,
  };
}
