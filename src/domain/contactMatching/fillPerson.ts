import type { ImportedContact } from '../contactImport/importedContact';
import { quoteValue } from '../contactImport/valueLimiter';
import { findCountry } from '../locations/countries';
import { toLocationKey } from '../locations/toLocationKey';
import { hasValidBirthday } from '../people/listBirthdayErrors';
import type { Person, PersonFields } from '../people/person';
import {
  EMAIL_LIST,
  FOLLOW_UP_LIST,
  GIFT_IDEA_LIST,
  IMPORTANT_DATE_LIST,
  INTEREST_LIST,
  type ListRule,
  PHONE_LIST,
  selectAdditions,
  SIZE_LIST,
} from './personLists';

export interface FillContext {
  createId(): string;
  /** Receives the reason for each value of the card that is left out. */
  report(reason: string): void;
}

// An item that the user edited after an earlier import still counts as the card's item.
const IMPORTED_DATE_LIST: typeof IMPORTANT_DATE_LIST = {
  ...IMPORTANT_DATE_LIST,
  isSame: (first, second) => first.date === second.date,
};
const IMPORTED_FOLLOW_UP_LIST: typeof FOLLOW_UP_LIST = {
  ...FOLLOW_UP_LIST,
  isSame: (first, second) => first.text === second.text,
};

/**
 * Returns `person` with its empty fields filled from `card` and its lists extended. A field that
 * does not change keeps its identity. The photo, circles and moments are left to the caller.
 */
export function fillPerson(person: Person, card: ImportedContact, context: FillContext): Person {
  const addId = <Item>(item: Item): Item & { id: string } => ({ id: context.createId(), ...item });
  const keepItem = <Item>(item: Item): Item => item;
  const hasOwnInterval = person.contactIntervalDays !== null || person.isContactReminderDisabled;
  return {
    ...person,
    ...fillBirthday(person, card, context),
    ...fillLocation(person, card, context),
    nickname: fillText(person.nickname, card.nickname, 'The nickname', context),
    howMet: fillText(person.howMet, card.howMet, '“How we met”', context),
    notes: fillText(person.notes, card.notes, 'The note', context),
    phones: extendList(person.phones, card.phones, PHONE_LIST, keepItem, context),
    emails: extendList(person.emails, card.emails, EMAIL_LIST, keepItem, context),
    interests: extendList(person.interests, card.interests, INTEREST_LIST, keepItem, context),
    sizes: extendList(person.sizes, card.sizes, SIZE_LIST, keepItem, context),
    importantDates: extendList(
      person.importantDates,
      card.importantDates,
      IMPORTED_DATE_LIST,
      addId,
      context,
    ),
    followUps: extendList(
      person.followUps,
      card.followUps,
      IMPORTED_FOLLOW_UP_LIST,
      addId,
      context,
    ),
    giftIdeas: extendList(person.giftIdeas, card.giftIdeas, GIFT_IDEA_LIST, addId, context),
    contactIntervalDays: hasOwnInterval ? person.contactIntervalDays : card.contactIntervalDays,
    lastContactAt: person.lastContactAt ?? card.lastContactAt,
    isDeceased: person.isDeceased || card.isDeceased,
  };
}

/** Returns `items` itself when nothing is added. */
export function extendList<Addition, Item extends Addition>(
  items: Item[],
  additions: readonly Addition[],
  rule: ListRule<Addition>,
  toItem: (addition: Addition) => Item,
  { report }: Pick<FillContext, 'report'>,
): Item[] {
  if (additions.length === 0) return items;
  const { accepted, overflow } = selectAdditions(items, additions, rule);
  for (const item of overflow) {
    const limit = `a person can have up to ${rule.maxCount} ${rule.pluralLabel}`;
    report(`${quoteValue(rule.formatItem(item))} was left out: ${limit}`);
  }
  return accepted.length === 0 ? items : [...items, ...accepted.map(toItem)];
}

function fillText(
  text: string | null,
  cardText: string | null,
  label: string,
  { report }: FillContext,
): string | null {
  if (text !== null && cardText !== null && !text.includes(cardText)) {
    report(describeKeptValue(`${label} ${quoteValue(cardText)}`));
  }
  return text ?? cardText;
}

function fillBirthday(
  person: Person,
  card: ImportedContact,
  { report }: FillContext,
): Partial<PersonFields> {
  if (card.birthDay === null) return {};
  const birthday = {
    birthDay: card.birthDay,
    birthMonth: card.birthMonth,
    birthYear: card.birthYear ?? person.birthYear,
  };
  const isDifferentDay =
    person.birthDay !== null &&
    (person.birthDay !== card.birthDay || person.birthMonth !== card.birthMonth);
  const isDifferentYear = person.birthYear !== null && person.birthYear !== birthday.birthYear;
  // The card's day and month may not exist, or not have passed, in the person's year.
  const isInvalid =
    person.birthDay === null &&
    person.birthYear !== null &&
    !hasValidBirthday({ ...person, ...birthday });
  if (!isDifferentDay && !isDifferentYear && !isInvalid) return birthday;

  report(describeKeptValue('The birthday'));
  return {};
}

/** The city and the country are filled together, so that they never describe two locations. */
function fillLocation(
  person: PersonFields,
  { city, country }: ImportedContact,
  { report }: FillContext,
): Partial<PersonFields> {
  const isSameCity = !person.city || !city || toLocationKey(person.city) === toLocationKey(city);
  if (isSameCity && (!person.country || !country || isSameCountry(person.country, country))) {
    const canFillCountry = person.city === null || city !== null;
    return {
      city: person.city ?? city,
      country: person.country ?? (canFillCountry ? country : null),
    };
  }
  report(describeKeptValue(`The place ${quoteValue([city, country].filter(Boolean).join(', '))}`));
  return {};
}

function isSameCountry(first: string, second: string): boolean {
  if (toLocationKey(first) === toLocationKey(second)) return true;
  const country = findCountry(first);
  return country !== undefined && country === findCountry(second);
}

function describeKeptValue(subject: string): string {
  return `${subject} was left out: Keeper already has a different one`;
}
