import type { LabeledValue, Person } from '../people/person';
import { parsePhoneNumber } from './parsePhoneNumber';

export type ContactChannel = 'call' | 'message' | 'email';

/**
 * One address. It excludes the separators of recipients and headers, and `%`, because some mail
 * apps decode a URL before they split it.
 */
const EMAIL_PATTERN = /^([^\s\p{C}@,;:<>?%]+)@([\p{L}\p{M}\p{N}._-]+)$/u;

export function listContactValues(
  person: Person,
  channel: ContactChannel,
): readonly LabeledValue[] {
  return channel === 'email' ? person.emails : person.phones;
}

/**
 * Returns a `tel:`, `sms:` or `mailto:` URL with one recipient and no parameters, or `null` when
 * `value` is not a usable phone number or email address.
 */
export function createContactUrl(channel: ContactChannel, value: string): string | null {
  // Address books wrap values in invisible text direction marks.
  const text = value.replace(/\p{Cf}/gu, '').trim();
  if (channel === 'email') return createEmailUrl(text);

  const dialable = parsePhoneNumber(text);
  if (!dialable) return null;
  if (channel === 'message') return `sms:${dialable.number}`;
  return `tel:${dialable.number}${dialable.postDialKeys.replaceAll('#', '%23')}`;
}

function createEmailUrl(text: string): string | null {
  const address = /^[^<>@]*<(.+)>$/.exec(text)?.[1] ?? text.replace(/^mailto:/i, '');
  const [, localPart, domain] = EMAIL_PATTERN.exec(address) ?? [];
  if (localPart === undefined || domain === undefined) return null;
  return `mailto:${encodeURIComponent(localPart)}@${encodeURIComponent(domain)}`;
}
