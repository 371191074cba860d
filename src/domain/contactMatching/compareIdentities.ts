import { toLocationKey } from '../locations/toLocationKey';
import { type Identity, isSamePhoneKey, toNameKey, toPhoneKey } from './identity';

/** Words that turn a name into the name of a relative or of a couple. */
const DISTINGUISHING_WORDS = new Set('jr sr jnr snr junior senior ii iii mrs & + and'.split(' '));
const TITLES = new Set('mr mrs ms miss dr prof herr frau mme aunt auntie uncle the'.split(' '));
const MOBILE_LABEL_PATTERN = /mobil|cell|iphone|handy/i;

export function hasSharedEmail(first: Identity, second: Identity): boolean {
  return first.emailKeys.some((key) => second.emailKeys.includes(key));
}

export function hasSharedPhone(first: Identity, second: Identity): boolean {
  return first.phoneKeys.some((key) =>
    second.phoneKeys.some((otherKey) => isSamePhoneKey(key, otherKey)),
  );
}

/** A household shares a landline, but rarely a number that either side labels as mobile. */
export function hasSharedMobile(first: Identity, second: Identity): boolean {
  return hasMobileOf(first, second) || hasMobileOf(second, first);
}

function hasMobileOf({ phoneKeys }: Identity, owner: Identity): boolean {
  return owner.fields.phones.some(
    ({ label, value }) =>
      MOBILE_LABEL_PATTERN.test(label) &&
      phoneKeys.some((key) => isSamePhoneKey(key, toPhoneKey(value))),
  );
}

/** An unknown birthday or birth year conflicts with nothing. */
export function hasBirthdayConflict(
  { fields: first }: Identity,
  { fields: second }: Identity,
): boolean {
  if (first.birthDay === null || second.birthDay === null) return false;
  if (first.birthDay !== second.birthDay || first.birthMonth !== second.birthMonth) return true;
  return (
    first.birthYear !== null && second.birthYear !== null && first.birthYear !== second.birthYear
  );
}

/** Returns whether a birthday, city, phone number or email address tells two namesakes apart. */
export function hasAnyConflict(first: Identity, second: Identity): boolean {
  const { city: firstCity } = first.fields;
  const { city: secondCity } = second.fields;
  return (
    hasBirthdayConflict(first, second) ||
    (first.phoneKeys.length > 0 && second.phoneKeys.length > 0 && !hasSharedPhone(first, second)) ||
    (first.emailKeys.length > 0 && second.emailKeys.length > 0 && !hasSharedEmail(first, second)) ||
    (firstCity !== null &&
      secondCity !== null &&
      toLocationKey(firstCity) !== toLocationKey(secondCity))
  );
}

/** Returns whether one name is a shorter form of the other, as "Ada L." is of "Ada Lindqvist". */
export function hasCompatibleName(first: Identity, second: Identity): boolean {
  return isShortFormOf(first, second) || isShortFormOf(second, first);
}

/** Returns whether the names start with the same word, as they do after a change of surname. */
export function hasSameGivenName(first: Identity, second: Identity): boolean {
  const givenName = getGivenName(first);
  return givenName !== null && givenName === getGivenName(second);
}

function getGivenName({ fields, nameKey }: Identity): string | null {
  const words = nameKey.split(' ');
  const isSurnameFirst = fields.name.includes(',');
  if (isSurnameFirst || words.some((word) => DISTINGUISHING_WORDS.has(word))) return null;
  return words.find((word) => !TITLES.has(word)) ?? null;
}

function isShortFormOf(short: Identity, long: Identity): boolean {
  if (isNameless(short)) return true;
  const { nickname } = long.fields;
  const remainingWords = `${long.nameKey} ${toNameKey(nickname ?? '')}`.split(' ');
  for (const word of short.nameKey.split(' ')) {
    const isInitial = /^[a-z]$/.test(word);
    const index = remainingWords.findIndex((other) =>
      isInitial ? other.startsWith(word) : other === word,
    );
    if (index === -1) return false;
    remainingWords.splice(index, 1);
  }
  return !remainingWords.some((word) => DISTINGUISHING_WORDS.has(word));
}

/** A contact without a name is named after its email address or phone number. */
function isNameless({ fields: { name, emails, phones } }: Identity): boolean {
  return name === emails[0]?.value || name === phones[0]?.value;
}
