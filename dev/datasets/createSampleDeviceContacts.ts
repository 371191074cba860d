import type { DeviceContact } from '../../src/services/deviceContacts';

const NAMES = [
  'Ada Lindqvist',
  'Amara Okafor',
  'Bruno Salgado',
  'Cleo Marchetti',
  'Dentist',
  'Emeka Obi',
  'Freya Holm',
  'Gabriel Roche',
  'Hana Sato',
  'Isla Murray',
  'Jonas Weber',
  'Kofi Mensah',
  'Lucía Paredes',
  'Marek Dvořák',
  'Nadia Rahman',
  'Oskar Berg',
];

/** Returns an invented address book. Two of its entries are also in the sample dataset. */
export function createSampleDeviceContacts(): DeviceContact[] {
  return NAMES.map((name, index) => ({
    id: `device-${index}`,
    name,
    nickname: null,
    company: null,
    birthday:
      index % 3 === 0
        ? { year: index % 2 ? null : 1980 + index, month: 1 + (index % 12), day: 3 + index }
        : null,
    dates: [],
    addresses: index % 4 === 2 ? [{ label: 'home', city: 'Porto', country: 'Portugal' }] : [],
    phones: [{ label: 'mobile', value: `+44 7700 9005${String(index).padStart(2, '0')}` }],
    emails: [],
    note: null,
    groupNames: [],
    photoUri: null,
  }));
}
