import type { ContactDate, ContactDetails } from 'expo-contacts';
import { Platform } from 'react-native';

import type { DeviceContact, DeviceContactDate } from '../../services/deviceContacts';

/** Each platform omits the fields that it lacks, and gives `null` for some empty lists. */
export type SystemContact = { id: string } & {
  [Field in keyof ContactDetails]?: ContactDetails[Field] | null;
};

/** Address books store these years for a date whose year is unknown. */
const PLACEHOLDER_YEARS = [0, 1604];
const NON_NICKNAME_LABELS = ['maidenName', 'initials'];

function toDate(date: ContactDate | null | undefined): DeviceContactDate | null {
  if (!date || date.month < 1 || date.month > 12) return null;
  const { year = null, month, day } = date;
  return { year: year === null || PLACEHOLDER_YEARS.includes(year) ? null : year, month, day };
}

/** iOS wraps a system label that the library does not know as `_$!<Label>!$_`. */
function toLabel(label: string | null | undefined): string {
  return (label ?? '').replace(/^_\$!<(.*)>!\$_$/, '$1');
}

/** An Android id is a row number, which belongs to someone else on the user's next phone. */
function toId({ id, fullName }: SystemContact): string {
  return Platform.OS === 'android' ? `${id}:${fullName ?? ''}` : id;
}

export function toDeviceContact(contact: SystemContact, groupNames: string[]): DeviceContact {
  const dates = (contact.dates ?? []).flatMap((entry) => {
    const date = toDate(entry.date);
    return date ? [{ label: toLabel(entry.label), date }] : [];
  });
  // Android has no birthday or nickname field. It lists them among the dates and the extra names.
  const birthdayEntry = dates.find(({ label }) => label === 'birthday');
  const nicknameEntry = contact.extraNames?.find(
    ({ label }) => !NON_NICKNAME_LABELS.includes(toLabel(label)),
  );

  return {
    id: toId(contact),
    name: contact.fullName ?? null,
    nickname: contact.nickname ?? nicknameEntry?.name ?? null,
    company: contact.company ?? null,
    birthday: toDate(contact.birthday) ?? birthdayEntry?.date ?? null,
    dates: dates.filter(({ label }) => label !== 'birthday'),
    addresses: (contact.addresses ?? []).map(({ label, city, country }) => ({
      label: toLabel(label),
      city: city ?? null,
      country: country ?? null,
    })),
    phones: (contact.phones ?? []).flatMap(({ label, number }) =>
      number ? [{ label: toLabel(label), value: number }] : [],
    ),
    emails: (contact.emails ?? []).flatMap(({ label, address }) =>
      address ? [{ label: toLabel(label), value: address }] : [],
    ),
    note: contact.note ?? null,
    groupNames,
    photoUri: contact.image ?? contact.thumbnail ?? null,
  };
}
