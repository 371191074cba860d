import fc from 'fast-check';
import * as v from 'valibot';

import { NOW, TODAY } from '../../../test/fixtures/records';
import { listBirthdayErrors } from '../people/listBirthdayErrors';
import { createPerson, personSchema } from '../people/person';
import type { ContactDraft } from './contactDraft';
import { normalizeContact } from './normalizeContact';

function normalizeDraft(fields: ContactDraft) {
  const { contact, issues } = normalizeContact({ name: 'Mara', ...fields }, 'Row 2', TODAY);
  return { contact, issues, reasons: issues.map(({ reason }) => reason) };
}

describe('normalizeContact', () => {
  test.each<[string, ContactDraft, string]>([
    ['company', { company: 'Acme', nickname: 'Ace' }, 'Acme'],
    ['nickname', { nickname: 'Ace' }, 'Ace'],
    ['email address', { emails: [{ label: '', value: 'a@example.com' }] }, 'a@example.com'],
    ['phone number', { phones: [{ label: '', value: '555 0100' }] }, '555 0100'],
  ])('uses the %s when the name is blank', (_, fields, expectedName) => {
    expect(normalizeDraft({ name: ' ', ...fields }).contact?.name).toBe(expectedName);
  });

  test('reports a record without any name by its position', () => {
    expect(normalizeDraft({ name: null })).toMatchObject({
      contact: null,
      issues: [{ subject: 'Row 2', reason: 'Skipped: there is no name' }],
    });
  });

  test('shortens a long name at a code point boundary and reports it', () => {
    expect(normalizeDraft({ name: '🌻'.repeat(81) })).toMatchObject({
      contact: { name: '🌻'.repeat(80) },
      reasons: ['The name was shortened to 80 characters'],
    });
  });

  test('keeps the first of two phone numbers that differ only in punctuation', () => {
    const phones = [
      { label: 'Home', value: '(202) 555-0100' },
      { label: 'Work', value: '2025550100' },
    ];
    expect(normalizeDraft({ phones }).contact?.phones).toEqual([
      { label: 'Home', value: '(202) 555-0100' },
    ]);
  });

  test('reports phone numbers over the limit', () => {
    const phones = Array.from({ length: 31 }, (_, index) => ({ label: '', value: `555${index}` }));
    expect(normalizeDraft({ phones }).reasons).toEqual([
      'Only the first 30 of 31 phone numbers were kept',
    ]);
  });

  test.each([0, 1604])('reads the birth year %i as unknown without an issue', (year) => {
    expect(normalizeDraft({ birthday: { year, month: 2, day: 29 } })).toMatchObject({
      contact: { birthDay: 29, birthMonth: 2, birthYear: null },
      reasons: [],
    });
  });

  test.each([1, 4501])('reads 1 January %i as no birthday', (year) => {
    expect(normalizeDraft({ birthday: { year, month: 1, day: 1 } }).contact?.birthDay).toBeNull();
  });

  test('keeps the day and month of a birthday whose year is impossible', () => {
    expect(normalizeDraft({ birthday: { year: 1991, month: 2, day: 29 } })).toMatchObject({
      contact: { birthDay: 29, birthMonth: 2, birthYear: null },
      reasons: ['The birth year 1991 was left out. 1991 had no 29 February'],
    });
  });

  test('gives an important date without a year its latest occurrence and reports it', () => {
    const dates = [{ label: 'Wedding', date: { year: null, month: 2, day: 29 } }];
    expect(normalizeDraft({ dates })).toMatchObject({
      contact: { importantDates: [{ label: 'Wedding', date: '2024-02-29', yearly: true }] },
      reasons: ['“Wedding” has no year, so it was saved with 2024'],
    });
  });

  test('prefers the home address to an earlier one', () => {
    const addresses = [
      { label: 'Work', city: 'Paris', country: 'France' },
      { label: 'Home', city: 'Lyon', country: null },
    ];
    expect(normalizeDraft({ addresses }).contact).toMatchObject({ city: 'Lyon', country: null });
  });

  test.each([
    ['DE', 'Germany'],
    ['pt', 'Portugal'],
    ['USA', 'USA'],
    ['Deutschland', 'Deutschland'],
    ['ZZ', 'ZZ'],
  ])('reads the country %s as %s', (country, expectedCountry) => {
    const addresses = [{ label: '', city: null, country }];
    expect(normalizeDraft({ addresses }).contact?.country).toBe(expectedCountry);
  });

  test('returns values that the person schema accepts for any draft', () => {
    const text = fc.string({ unit: 'binary', maxLength: 120, size: 'max' });
    const date = fc.record({ year: fc.option(fc.nat(12_000)), month: fc.nat(13), day: fc.nat(32) });
    const labeledValues = fc.array(fc.record({ label: text, value: text }), { maxLength: 3 });
    const draft = fc.record({
      nickname: text,
      birthday: date,
      lastContactAt: date,
      dates: fc.array(fc.record({ label: text, date }), { maxLength: 3 }),
      addresses: fc.array(fc.record({ label: text, city: text, country: text }), { maxLength: 2 }),
      phones: labeledValues,
      sizes: labeledValues,
      contactIntervalDays: fc.double(),
    });
    fc.assert(
      fc.property(draft, (fields) => {
        const { contact } = normalizeDraft(fields);
        const importantDates = contact.importantDates.map((item) => ({ ...item, id: 'date' }));
        const person = createPerson('person', { ...contact, importantDates }, NOW);
        expect(v.safeParse(personSchema, person).issues).toBeUndefined();
        expect(listBirthdayErrors(person, TODAY)).toEqual([]);
      }),
    );
  });
});
