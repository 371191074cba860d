import { buildTrip, TODAY } from '../../../test/fixtures/records';
import { getTripTimeDifferenceMinutes } from './getTripTimeDifferenceMinutes';

const tokyoTrip = buildTrip({
  city: 'Tokyo',
  country: 'Japan',
  startDate: '2027-03-25',
  endDate: '2027-04-05',
});

test('a summer trip planned in winter has the summer time difference', () => {
  const summerTrip = { ...tokyoTrip, startDate: '2027-07-01', endDate: '2027-07-09' };
  expect(getTripTimeDifferenceMinutes(summerTrip, 'Europe/London', TODAY)).toBe(480);
});

test('the difference follows a daylight saving change during the stay', () => {
  expect(getTripTimeDifferenceMinutes(tokyoTrip, 'Europe/London', '2027-03-26')).toBe(540);
  expect(getTripTimeDifferenceMinutes(tokyoTrip, 'Europe/London', '2027-03-29')).toBe(480);
});
