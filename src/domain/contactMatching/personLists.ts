import type { FollowUp, GiftIdea, ImportantDate, LabeledValue, Size } from '../people/person';
import { PERSON_LIMITS as LIMITS } from '../people/personLimits';
import { foldText } from '../text/foldText';
import { isFingerprint } from './fingerprint';
import { isSamePhoneKey, toPhoneKey } from './identity';

/** How two versions of one of a person's lists are united. */
export interface ListRule<Item> {
  pluralLabel: string;
  maxCount: number;
  isSame(first: Item, second: Item): boolean;
  formatItem(item: Item): string;
}

function isSameText(first: string, second: string): boolean {
  return first === second || foldText(first) === foldText(second);
}

function formatLabeledValue({ label, value }: LabeledValue): string {
  return label ? `${label}: ${value}` : value;
}

export const PHONE_LIST: ListRule<LabeledValue> = {
  pluralLabel: 'phone numbers',
  maxCount: LIMITS.phoneCount,
  isSame: (first, second) =>
    isSamePhoneKey(
      toPhoneKey(first.value) || first.value,
      toPhoneKey(second.value) || second.value,
    ),
  formatItem: formatLabeledValue,
};

export const EMAIL_LIST: ListRule<LabeledValue> = {
  pluralLabel: 'email addresses',
  maxCount: LIMITS.emailCount,
  isSame: (first, second) => first.value.toLowerCase() === second.value.toLowerCase(),
  formatItem: formatLabeledValue,
};

export const INTEREST_LIST: ListRule<string> = {
  pluralLabel: 'interests',
  maxCount: LIMITS.interestCount,
  isSame: isSameText,
  formatItem: (interest) => interest,
};

export const SIZE_LIST: ListRule<Size> = {
  pluralLabel: 'sizes',
  maxCount: LIMITS.sizeCount,
  isSame: (first, second) => isSameText(formatLabeledValue(first), formatLabeledValue(second)),
  formatItem: formatLabeledValue,
};

export const IMPORTANT_DATE_LIST: ListRule<Omit<ImportantDate, 'id'>> = {
  pluralLabel: 'important dates',
  maxCount: LIMITS.importantDateCount,
  isSame: (first, second) => first.date === second.date && isSameText(first.label, second.label),
  formatItem: ({ label, date }) => `${label}: ${date}`,
};

export const FOLLOW_UP_LIST: ListRule<Omit<FollowUp, 'id'>> = {
  pluralLabel: 'follow-ups',
  maxCount: LIMITS.followUpCount,
  isSame: (first, second) =>
    first.dueDate === second.dueDate && isSameText(first.text, second.text),
  formatItem: ({ text, dueDate }) => (dueDate ? `${text} (${dueDate})` : text),
};

export const GIFT_IDEA_LIST: ListRule<Omit<GiftIdea, 'id'>> = {
  pluralLabel: 'gift ideas',
  maxCount: LIMITS.giftIdeaCount,
  isSame: (first, second) => isSameText(first.title, second.title),
  formatItem: ({ title }) => title,
};

export function createCircleListRule(getName: (circleId: string) => string): ListRule<string> {
  return {
    pluralLabel: 'circles',
    maxCount: LIMITS.circleCount,
    isSame: (first, second) => first === second,
    formatItem: getName,
  };
}

/** Splits the `additions` that `items` lacks into those within `rule.maxCount` and the rest. */
export function selectAdditions<Item, Addition extends Item>(
  items: readonly Item[],
  additions: readonly Addition[],
  rule: ListRule<Item>,
): { accepted: Addition[]; overflow: Addition[] } {
  const newItems = additions.filter(
    (addition) => !items.some((item) => rule.isSame(item, addition)),
  );
  const freeCount = Math.max(0, rule.maxCount - items.length);
  return { accepted: newItems.slice(0, freeCount), overflow: newItems.slice(freeCount) };
}

/** Over the limit, the oldest fingerprints are dropped first, and then the oldest ids. */
export function uniteSourceIds(sourceIds: string[], additions: readonly string[]): string[] {
  const united = [...new Set([...sourceIds, ...additions])];
  if (united.length === sourceIds.length) return sourceIds;
  const ordered = [...united.filter(isFingerprint), ...united.filter((id) => !isFingerprint(id))];
  return ordered.slice(-LIMITS.sourceIdCount);
}
