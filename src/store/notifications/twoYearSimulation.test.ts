import { buildPerson } from '../../../test/fixtures/records';
import {
  createLoadedStore,
  createPermittedServices,
  deliverNotifications,
} from '../../../test/support/notificationStore';
import { addDays, getDateParts, toCalendarDate } from '../../domain/dates/calendarDate';
import type { Person } from '../../domain/people/person';
import type { ScheduledNotification } from '../../services/notificationScheduler';
import { syncNotifications } from './syncNotifications';

// 400 people, and an app that is opened every 30 days from 1 January 2027 through 2028. The period
// includes 29 February 2028 and four daylight saving changes in zones that have them.

const PERSON_COUNT = 400;
const LAUNCH_INTERVAL_DAYS = 30;
const SIMULATED_DAY_COUNT = 731;

/** A step of 7 covers every day of a leap year once, and 34 of them twice. */
const people = Array.from({ length: PERSON_COUNT }, (_, index) => {
  const { month, day } = getDateParts(addDays('1992-01-01', (index * 7) % 366));
  return buildPerson({
    name: `Person ${index}`,
    birthDay: day,
    birthMonth: month,
    birthYear: 1992,
    contactIntervalDays: 1 + (index % 365),
    lastContactAt: '2026-12-31',
  });
});

const deliveredNotifications: ScheduledNotification[] = [];
const pendingCounts: number[] = [];

beforeAll(async () => {
  const services = createPermittedServices();
  for (let dayIndex = 0; dayIndex < SIMULATED_DAY_COUNT; dayIndex += LAUNCH_INTERVAL_DAYS) {
    // Launches alternate between before and after the digest time.
    const hour = dayIndex % (2 * LAUNCH_INTERVAL_DAYS) === 0 ? 7 : 20;
    deliveredNotifications.push(
      ...deliverNotifications(services, new Date(2027, 0, 1 + dayIndex, hour)),
    );
    await syncNotifications(createLoadedStore(services, { people }));
    pendingCounts.push(services.notificationScheduler.scheduled.size);
  }
  deliveredNotifications.push(...deliverNotifications(services, new Date(2029, 0, 1)));
});

function listExpectedBirthdayLines({ name, birthDay, birthMonth }: Person) {
  const monthDay = [birthMonth, birthDay].map((part) => String(part).padStart(2, '0')).join('-');
  return [
    `2027-${monthDay === '02-29' ? '02-28' : monthDay} ${name} turns 35 today`,
    `2028-${monthDay} ${name} turns 36 today`,
  ];
}

function getDeliveryDate({ triggerTime }: ScheduledNotification) {
  return toCalendarDate(new Date(triggerTime));
}

test('every birthday is announced exactly once a year, on its day', () => {
  const birthdayLines = deliveredNotifications.flatMap((notification) =>
    [notification.title, ...notification.body.split('\n')]
      .filter((line) => / turns \d+ today$/.test(line))
      .map((line) => `${getDeliveryDate(notification)} ${line}`),
  );
  expect(birthdayLines.sort()).toEqual(people.flatMap(listExpectedBirthdayLines).sort());
});

test('each of the 731 days has exactly one digest', () => {
  const dates = deliveredNotifications.map(getDeliveryDate);
  expect([dates.length, new Set(dates).size]).toEqual([731, 731]);
});

test('every digest arrives at 09:00 local time', () => {
  const times = deliveredNotifications.map(({ triggerTime }) =>
    new Date(triggerTime).toTimeString().slice(0, 5),
  );
  expect(new Set(times)).toEqual(new Set(['09:00']));
});

test('at most 60 notifications are pending', () => {
  expect(Math.max(...pendingCounts)).toBe(60);
});
