import type { PersonFields } from '../people/person';
import { foldText } from '../text/foldText';

const NAME_SEPARATOR_PATTERN = /[\s.,()"-]+/g;
const NON_DIGIT_PATTERN = /\D+/g;
const LEADING_ZERO_PATTERN = /^0+/;

/** A shorter number is a service code or an extension, which identifies nobody. */
const MIN_PHONE_DIGIT_COUNT = 6;

export type IdentityFields = Pick<
  PersonFields,
  'name' | 'nickname' | 'birthDay' | 'birthMonth' | 'birthYear' | 'city' | 'phones' | 'emails'
>;

/** A person or an imported contact, with the values that identify them in comparable form. */
export interface Identity<Fields extends IdentityFields = IdentityFields> {
  fields: Fields;
  nameKey: string;
  emailKeys: string[];
  phoneKeys: string[];
}

export function toIdentity<Fields extends IdentityFields>(fields: Fields): Identity<Fields> {
  const phoneKeys: string[] = [];
  for (const { value } of fields.phones) {
    const key = toPhoneKey(value);
    if (key.length >= MIN_PHONE_DIGIT_COUNT) phoneKeys.push(key);
  }
  const emailKeys: string[] = [];
  for (const { value } of fields.emails) {
    if (value.includes('@')) emailKeys.push(value.toLowerCase());
  }
  return { fields, nameKey: toNameKey(fields.name), emailKeys, phoneKeys };
}

/** Returns the folded words of `name`, separated by single spaces. */
export function toNameKey(name: string): string {
  return foldText(name).replace(NAME_SEPARATOR_PATTERN, ' ').trim() || name;
}

/** Returns the digits of `phone` without a trunk or international prefix. */
export function toPhoneKey(phone: string): string {
  return phone.replace('(0)', '').replace(NON_DIGIT_PATTERN, '').replace(LEADING_ZERO_PATTERN, '');
}

/** Returns the part of `phoneKey` that is equal with and without a country code. */
export function getPhoneSuffix(phoneKey: string): string {
  return phoneKey.slice(-MIN_PHONE_DIGIT_COUNT);
}

/** A number with a country code equals the same number without one. */
export function isSamePhoneKey(first: string, second: string): boolean {
  if (Math.min(first.length, second.length) < MIN_PHONE_DIGIT_COUNT) return first === second;
  return first.endsWith(second) || second.endsWith(first);
}
