import { buildMoment, buildTrip } from '../../../test/fixtures/records';
import { createMeetingFields, findTripMeeting } from './tripMeetings';

const trip = buildTrip({ city: 'Lyon', startDate: '2027-02-05', endDate: '2027-02-09' });

test.each([
  ['before', '2027-01-11', { date: '2027-01-11', title: 'Met up' }],
  ['during', '2027-02-06', { date: '2027-02-06', title: 'Met in Lyon' }],
  ['after', '2027-03-01', { date: '2027-02-09', title: 'Met in Lyon' }],
])('a meeting logged %s the trip gets its date and title', (_phase, today, expectedFields) => {
  expect(createMeetingFields(trip, today)).toMatchObject({ kind: 'Meeting', ...expectedFields });
});

test('a meeting earlier in the stay counts for the trip', () => {
  const meeting = buildMoment({ personId: 'a', date: '2027-02-05' });
  expect(findTripMeeting(trip, [meeting], '2027-02-08')).toBe(meeting);
});

test('a meeting before the first day does not count during the stay', () => {
  const meeting = buildMoment({ personId: 'a', date: '2027-02-04' });
  expect(findTripMeeting(trip, [meeting], '2027-02-08')).toBeUndefined();
});
