import fc from 'fast-check';

import { todayArbitrary } from '../../../test/fixtures/dateArbitraries';
import { buildMoment, buildPerson, TODAY } from '../../../test/fixtures/records';
import { createAppData } from '../data/appData';
import { addDays } from '../dates/calendarDate';
import type { Moment } from '../moments/moment';
import type { Person } from '../people/person';
import { getContactStatus } from './contactStatus';

function getStatus(fields: Partial<Person>, momentFields: Partial<Moment>[] = [], today = TODAY) {
  const person = buildPerson(fields);
  const moments = momentFields.map((moment) => buildMoment({ ...moment, personId: person.id }));
  return getContactStatus(person, createAppData({ people: [person], moments }), today);
}

describe('lastContactDate', () => {
  test.each(['Contact', 'Meeting', 'Call', 'Message'] as const)('counts a %s moment', (kind) => {
    expect(getStatus({}, [{ kind, date: '2027-01-05' }]).lastContactDate).toBe('2027-01-05');
  });

  test.each(['Trip', 'Milestone', 'Other'] as const)('ignores a %s moment', (kind) => {
    expect(getStatus({}, [{ kind, date: '2027-01-05' }]).lastContactDate).toBeNull();
  });

  test('is lastContactAt when that is after every moment', () => {
    expect(
      getStatus({ lastContactAt: '2027-01-08' }, [{ date: '2027-01-05' }]).lastContactDate,
    ).toBe('2027-01-08');
  });

  test('is the newest moment when that is after lastContactAt', () => {
    const moments = [{ date: '2027-01-03' }, { date: '2027-01-05' }];
    expect(getStatus({ lastContactAt: '2027-01-01' }, moments).lastContactDate).toBe('2027-01-05');
  });

  test('ignores a planned moment', () => {
    expect(getStatus({}, [{ date: '2027-01-12' }]).lastContactDate).toBeNull();
  });

  test('counts a planned moment from its date', () => {
    expect(getStatus({}, [{ date: '2027-01-12' }], '2027-01-12').lastContactDate).toBe(
      '2027-01-12',
    );
  });
});

describe('daysUntilDue', () => {
  test('is -10 with a 30-day interval and a contact 40 days ago', () => {
    expect(getStatus({ lastContactAt: '2026-12-02' }).daysUntilDue).toBe(-10);
  });

  test.each([0, 23])('counts from the local date of a createdAt at hour %i', (hour) => {
    const createdAt = new Date(2027, 0, 1, hour, 30).toISOString();
    expect(getStatus({ createdAt }).daysUntilDue).toBe(20);
  });

  test.each(['isArchived', 'isDeceased', 'isContactReminderDisabled'])(
    'is null with %s',
    (flag) => {
      expect(getStatus({ lastContactAt: '2020-01-01', [flag]: true }).daysUntilDue).toBeNull();
    },
  );

  test('is 0 exactly one interval after the last contact', () => {
    fc.assert(
      fc.property(
        todayArbitrary,
        fc.integer({ min: 1, max: 365 }),
        (lastContactAt, contactIntervalDays) => {
          const today = addDays(lastContactAt, contactIntervalDays);
          return getStatus({ lastContactAt, contactIntervalDays }, [], today).daysUntilDue === 0;
        },
      ),
    );
  });
});

test.each([
  ['2027-01-12', true],
  ['2027-01-11', false],
])('with snoozedUntil %s, isSnoozed is %s on 11 January', (snoozedUntil, expected) => {
  expect(getStatus({ snoozedUntil }).isSnoozed).toBe(expected);
});
