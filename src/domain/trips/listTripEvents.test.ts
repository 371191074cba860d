import { buildPerson, buildTrip } from '../../../test/fixtures/records';
import { listTripEvents } from './listTripEvents';

const trip = buildTrip({ startDate: '2027-02-05', endDate: '2027-02-09' });

test('birthdays on the first and last day are included, and those outside are not', () => {
  const people = [10, 9, 5, 4].map((birthDay) => buildPerson({ birthDay, birthMonth: 2 }));
  expect(listTripEvents(trip, people).map(({ date }) => date)).toEqual([
    '2027-02-05',
    '2027-02-09',
  ]);
});

test('a birthday after New Year in a trip that starts in December has the new year’s age', () => {
  const person = buildPerson({ birthDay: 2, birthMonth: 1, birthYear: 1998 });
  const winterTrip = buildTrip({ startDate: '2027-12-28', endDate: '2028-01-03' });
  expect(listTripEvents(winterTrip, [person])).toMatchObject([{ date: '2028-01-02', age: 30 }]);
});

test('a yearly important date recurs during the stay, and a one-off date does not', () => {
  const importantDates = [
    { id: 'a', label: 'Anniversary', date: '2015-02-06', yearly: true },
    { id: 'b', label: 'Graduation', date: '2015-02-07', yearly: false },
  ];
  expect(listTripEvents(trip, [buildPerson({ importantDates })])).toMatchObject([
    { label: 'Anniversary', date: '2027-02-06' },
  ]);
});
