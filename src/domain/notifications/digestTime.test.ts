import fc from 'fast-check';

import { createDateArbitrary } from '../../../test/fixtures/dateArbitraries';
import { toCalendarDate } from '../dates/calendarDate';
import { getFirstDigestDate, getTriggerTime, listFiredTriggers, toDigestTime } from './digestTime';

const NOON = new Date(2027, 0, 11, 12);

function createTrigger(day: number, hour: number) {
  return {
    date: `2027-01-${String(day).padStart(2, '0')}`,
    triggerTime: new Date(2027, 0, day, hour).getTime(),
  };
}

test('toDigestTime pads the hour and the minute', () => {
  expect(toDigestTime({ hour: 7, minute: 0 })).toBe('07:00');
});

describe('getTriggerTime', () => {
  test.each(['2027-03-14', '2027-03-28', '2027-04-04', '2027-10-03', '2027-10-31', '2027-11-07'])(
    'keeps the local time on %s, when some zones change their offset',
    (date) => {
      expect(new Date(getTriggerTime(date, '09:30')).toTimeString()).toMatch(/^09:30:00/);
    },
  );

  test('falls on the given local date at any time of day', () => {
    const timeArbitrary = fc.record({ hour: fc.nat(23), minute: fc.nat(59) }).map(toDigestTime);
    fc.assert(
      fc.property(createDateArbitrary('2027-01-01', '2030-12-31'), timeArbitrary, (date, time) => {
        expect(toCalendarDate(new Date(getTriggerTime(date, time)))).toBe(date);
      }),
    );
  });
});

test('listFiredTriggers returns the past triggers from yesterday on', () => {
  const triggers = [9, 10, 11, 12].map((day) => createTrigger(day, 9));
  expect(listFiredTriggers(triggers, NOON).map(({ date }) => date)).toEqual([
    '2027-01-10',
    '2027-01-11',
  ]);
});

describe('getFirstDigestDate', () => {
  test('is today before the digest time', () => {
    expect(getFirstDigestDate(NOON, '18:00', [createTrigger(10, 18)])).toBe('2027-01-11');
  });

  test('is tomorrow after the digest time', () => {
    expect(getFirstDigestDate(NOON, '09:00', [])).toBe('2027-01-12');
  });

  test('is tomorrow when the digest time is one second away', () => {
    expect(getFirstDigestDate(new Date(2027, 0, 11, 8, 59, 59), '09:00', [])).toBe('2027-01-12');
  });

  test('is tomorrow when the digest for today has fired at an earlier time', () => {
    expect(getFirstDigestDate(NOON, '18:00', [createTrigger(11, 9)])).toBe('2027-01-12');
  });

  test('skips a later date whose digest fired in a zone further east', () => {
    const trigger = { ...createTrigger(11, 11), date: '2027-01-12' };
    expect(getFirstDigestDate(NOON, '18:00', [trigger])).toBe('2027-01-13');
  });
});
