import { Platform } from 'react-native';

import { type SystemContact, toDeviceContact } from './toDeviceContact';

const BIRTHDAY_ENTRY = { id: 'd', label: 'birthday', date: { year: 1990, month: 1, day: 31 } };

function convert(fields: Omit<SystemContact, 'id'>) {
  return toDeviceContact({ id: '7', ...fields }, []);
}

test('a date labelled birthday becomes the birthday', () => {
  expect(convert({ dates: [BIRTHDAY_ENTRY] })).toMatchObject({
    birthday: { year: 1990, month: 1, day: 31 },
    dates: [],
  });
});

test('an anniversary stays among the dates', () => {
  expect(convert({ dates: [{ ...BIRTHDAY_ENTRY, label: 'anniversary' }] })).toMatchObject({
    birthday: null,
    dates: [{ label: 'anniversary', date: { year: 1990, month: 1, day: 31 } }],
  });
});

test.each([undefined, 0, 1604])('the year %s means unknown', (year) => {
  expect(convert({ birthday: { year, month: 12, day: 5 } }).birthday).toEqual({
    year: null,
    month: 12,
    day: 5,
  });
});

test('a date with month 0 is no birthday', () => {
  expect(convert({ birthday: { year: 0, month: 0, day: 0 } }).birthday).toBeNull();
});

test('the nickname is the first extra name that is no maiden name', () => {
  const extraNames = [
    { id: 'a', label: 'maidenName', name: 'Okafor' },
    { id: 'b', label: 'default', name: 'Ami' },
  ];
  expect(convert({ extraNames }).nickname).toBe('Ami');
});

test('a raw iOS label loses its wrapper', () => {
  expect(convert({ phones: [{ id: 'p', label: '_$!<Car>!$_', number: '555' }] }).phones).toEqual([
    { label: 'Car', value: '555' },
  ]);
});

test('an email entry without an address is omitted', () => {
  expect(convert({ emails: [{ id: 'e', label: 'home' }] }).emails).toEqual([]);
});

test('the id includes the name on Android only', () => {
  expect(convert({ fullName: 'Mei Lin' }).id).toBe(Platform.OS === 'android' ? '7:Mei Lin' : '7');
});
