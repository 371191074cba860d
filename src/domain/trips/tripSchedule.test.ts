import { buildTrip } from '../../../test/fixtures/records';
import { findImminentTrip, findNextTrip, listPastTrips } from './tripSchedule';

const trips = [
  buildTrip({ city: 'Oslo', startDate: '2027-06-01', endDate: '2027-06-03' }),
  buildTrip({ city: 'Lyon', startDate: '2027-02-08', endDate: '2027-02-12' }),
];

test('a trip remains the next trip through its last day', () => {
  expect(findNextTrip(trips, '2027-02-12')?.city).toBe('Lyon');
});

test('the following trip is next once a trip has ended', () => {
  expect(findNextTrip(trips, '2027-02-13')?.city).toBe('Oslo');
});

test('a trip is imminent 7 days before it starts', () => {
  expect(findImminentTrip(trips, '2027-02-01')?.city).toBe('Lyon');
});

test('a trip is not imminent 8 days before it starts', () => {
  expect(findImminentTrip(trips, '2027-01-31')).toBeUndefined();
});

test('past trips are listed most recent first', () => {
  expect(listPastTrips(trips, '2028-01-01').map(({ city }) => city)).toEqual(['Oslo', 'Lyon']);
});
