import { TODAY } from '../../../test/fixtures/records';
import { EMPTY_PERSON_FIELDS } from '../people/person';
import { parsePersonForm } from './parsePersonForm';
import { toPersonForm } from './personForm';

function parseValues(values) {
  return parsePersonForm({ ...toPersonForm(EMPTY_PERSON_FIELDS), name: 'Mara', ...values }, TODAY);
}

const size = { label: 'Shoe', value: '42' };
const importantDate = { id: 'date', label: 'Exam', date: '2027-02-01', yearly: false };

test.each([
  ['an invisible name', { name: '\u200b' }, { name: 'Name is required' }],
  ['a name of spaces', { name: '  ' }, { name: 'Name is required' }],
  [
    'a name of 81 characters',
    { name: 'a'.repeat(81) },
    { name: 'Name can be up to 80 characters' },
  ],
  ['a day without a month', { birthDay: '3' }, { birthMonth: 'Choose the month too' }],
  ['a month without a day', { birthMonth: 3 }, { birthDay: 'Add the day too' }],
  ['31 April', { birthDay: '31', birthMonth: 4 }, { birthDay: 'That month has days 1–30' }],
  [
    'a day that is not a number',
    { birthDay: '1.5', birthMonth: 1 },
    { birthDay: 'That month has days 1–31' },
  ],
  [
    '29 February 1991',
    { birthDay: '29', birthMonth: 2, birthYear: '1991' },
    { birthYear: '1991 had no 29 February' },
  ],
  [
    'the birth year 1899',
    { birthYear: '1899' },
    { birthYear: 'Birth year must be between 1900 and 2027' },
  ],
  [
    'a birth year after the current one',
    { birthYear: '2028' },
    { birthYear: 'Birth year must be between 1900 and 2027' },
  ],
  [
    'a birth date of tomorrow',
    { birthDay: '12', birthMonth: 1, birthYear: '2027' },
    { birthYear: 'A birth date can’t be in the future' },
  ],
  [
    'an interval of 0',
    { contactIntervalDays: 0 },
    { contactIntervalDays: 'Contact interval must be 1–365 days' },
  ],
  [
    'an interval of 366',
    { contactIntervalDays: 366 },
    { contactIntervalDays: 'Contact interval must be 1–365 days' },
  ],
  [
    'an empty custom interval',
    { contactIntervalDays: NaN },
    { contactIntervalDays: 'Contact interval must be 1–365 days' },
  ],
  [
    'notes of 5,001 characters',
    { notes: 'a'.repeat(5001) },
    { notes: 'Notes can be up to 5,000 characters' },
  ],
  ['21 sizes', { sizes: Array(21).fill(size) }, { sizes: 'A person can have up to 20 sizes' }],
  [
    '21 important dates',
    { importantDates: Array(21).fill(importantDate) },
    { importantDates: 'A person can have up to 20 important dates' },
  ],
  [
    'an important date without a date',
    { importantDates: [{ ...importantDate, date: '' }] },
    { 'importantDates.0.date': 'Choose a date' },
  ],
  [
    'a size without a value after a blank row',
    {
      sizes: [
        { label: '', value: '' },
        { label: 'Shoe', value: '' },
      ],
    },
    { 'sizes.1.value': 'Size is required' },
  ],
])('parsePersonForm rejects %s', (_, values, errors) => {
  expect(parseValues(values)).toEqual({ isValid: false, errors });
});

test.each([
  ['a name of 80 emoji', { name: '😀'.repeat(80) }],
  ['29 February without a year', { birthDay: '29', birthMonth: 2 }],
  ['29 February 1992', { birthDay: '29', birthMonth: 2, birthYear: '1992' }],
  ['a birth date of today', { birthDay: '11', birthMonth: 1, birthYear: '2027' }],
  ['an interval of 365', { contactIntervalDays: 365 }],
  ['20 sizes', { sizes: Array(20).fill(size) }],
])('parsePersonForm accepts %s', (_, values) => {
  expect(parseValues(values).isValid).toBe(true);
});

test('parsePersonForm turns blank optional text into null', () => {
  expect(parseValues({ city: '  ' })).toMatchObject({ fields: { city: null } });
});

test('parsePersonForm drops a phone row without a number', () => {
  expect(parseValues({ phones: [{ label: 'Mobile', value: ' ' }] })).toMatchObject({
    fields: { phones: [] },
  });
});

test('parsePersonForm adds an interest that was typed but not confirmed', () => {
  expect(parseValues({ interests: ['Jazz'], pendingInterest: 'Chess, jazz' })).toMatchObject({
    fields: { interests: ['Jazz', 'Chess'] },
  });
});
