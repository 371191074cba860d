import fc from 'fast-check';

import { birthdayArbitrary, todayArbitrary } from '../../../test/fixtures/dateArbitraries';
import { buildPerson } from '../../../test/fixtures/records';
import { addDays } from '../dates/calendarDate';
import type { Person } from '../people/person';
import { listEvents } from './listEvents';
import { getNextBirthday, getNextOccurrence } from './occurrences';

function listDates(fields: Partial<Person>, startDate: string, endDate: string) {
  return listEvents([buildPerson(fields)], startDate, endDate).map(({ date }) => date);
}

test.each([
  [10, []],
  [11, ['2027-01-11']],
  [18, ['2027-01-18']],
  [19, []],
])('a birthday on %i January gives %j in the range 11 to 18 January', (birthDay, expectedDates) => {
  expect(listDates({ birthDay, birthMonth: 1 }, '2027-01-11', '2027-01-18')).toEqual(expectedDates);
});

test('a 29 February birthday occurs once in each year of the range', () => {
  const dates = listDates({ birthDay: 29, birthMonth: 2 }, '2027-01-01', '2029-12-31');
  expect(dates).toEqual(['2027-02-28', '2028-02-29', '2029-02-28']);
});

test('a birthday does not occur before the birth year', () => {
  const birthday = { birthDay: 5, birthMonth: 1, birthYear: 2027 };
  expect(listDates(birthday, '2026-01-01', '2027-12-31')).toEqual(['2027-01-05']);
});

test('the first birthday in a range equals getNextBirthday', () => {
  fc.assert(
    fc.property(birthdayArbitrary, todayArbitrary, (birthday, today) => {
      const [event] = listEvents([buildPerson(birthday)], today, addDays(today, 365));
      const next = getNextBirthday(birthday, today);
      expect([event?.date, event?.age]).toEqual([next?.date, next?.age]);
    }),
  );
});

test('the first occurrence of an important date equals getNextOccurrence', () => {
  fc.assert(
    fc.property(todayArbitrary, todayArbitrary, fc.boolean(), (today, date, yearly) => {
      const importantDate = { id: 'date', label: 'Anniversary', date, yearly };
      const [firstDate = null] = listDates(
        { importantDates: [importantDate] },
        today,
        '2106-01-01',
      );
      expect(firstDate).toBe(getNextOccurrence(importantDate, today));
    }),
  );
});
