import { buildCircle, buildMoment, buildPerson, buildTrip } from '../../../test/fixtures/records';
import { BUILT_IN_CIRCLES } from '../circles/circle';
import { type AppRecords, createAppData, toAppRecords } from '../data/appData';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { mergeRecords } from './mergeRecords';

const EARLIER = '2026-01-01T00:00:00.000Z';
const LATER = '2027-06-01T00:00:00.000Z';
const [family, closeFriends, work] = BUILT_IN_CIRCLES;

function mergeSides(local: Partial<AppRecords>, backup: Partial<AppRecords>): AppRecords {
  return mergeRecords(toAppRecords(createAppData(local)), toAppRecords(createAppData(backup)));
}

function listCircleNames({ circles }: AppRecords): string[] {
  return createAppData({ circles }).circles.map(({ name }) => name);
}

test.each([
  ['newer', LATER, 'Backup'],
  ['older', '2025-01-01T00:00:00.000Z', 'Local'],
  ['equally old', EARLIER, 'Local'],
])('a backup record that is %s (%s) leaves the name %s', (_, updatedAt, expectedName) => {
  const person = buildPerson({ name: 'Local', updatedAt: EARLIER });
  const { people } = mergeSides(
    { people: [person] },
    { people: [{ ...person, name: 'Backup', updatedAt }] },
  );
  expect(people.map(({ name }) => name)).toEqual([expectedName]);
});

test('the local settings are kept when those of the backup differ', () => {
  const { settings } = mergeSides({}, { settings: { ...DEFAULT_SETTINGS, upcomingWindowDays: 7 } });
  expect(settings.upcomingWindowDays).toBe(30);
});

test('trips of both sides are kept', () => {
  const { trips } = mergeSides({ trips: [buildTrip()] }, { trips: [buildTrip({ city: 'Porto' })] });
  expect(trips.map(({ city }) => city)).toEqual(['Lyon', 'Porto']);
});

test('a moment with a different person on each side stays with the newer side only', () => {
  const moment = buildMoment({ personId: 'mara' });
  const { moments } = mergeSides(
    { people: [buildPerson({ id: 'mara' })], moments: [moment] },
    {
      people: [buildPerson({ id: 'noe' })],
      moments: [{ ...moment, personId: 'noe', updatedAt: LATER }],
    },
  );
  expect(moments.map(({ personId }) => personId)).toEqual(['noe']);
});

test('custom circles with the same name become one, with the members of both', () => {
  const buildSide = (id: string, name: string): Partial<AppRecords> => ({
    circles: [...BUILT_IN_CIRCLES, buildCircle({ id, name })],
    people: [buildPerson({ circleIds: [id] })],
  });
  const merged = mergeSides(buildSide('local', 'Choir'), buildSide('backup', 'CHOIR'));
  expect(listCircleNames(merged)).toEqual(['Family', 'Close friends', 'Work', 'Choir']);
  expect(merged.people.map(({ circleIds }) => circleIds)).toEqual([['local'], ['local']]);
});

test('a custom circle with the name of a renamed built-in circle joins it', () => {
  const { people } = mergeSides(
    {
      circles: [...BUILT_IN_CIRCLES, buildCircle({ id: 'custom', name: 'Colleagues' })],
      people: [buildPerson({ circleIds: ['custom', 'work'] })],
    },
    { circles: [family, closeFriends, { ...work, name: 'Colleagues', updatedAt: LATER }] },
  );
  expect(people[0].circleIds).toEqual(['work']);
});

test('two built-in circles renamed to one name keep their local names', () => {
  const merged = mergeSides(
    { circles: [{ ...family, name: 'Home', updatedAt: LATER }, closeFriends, work] },
    { circles: [family, closeFriends, { ...work, name: 'Home', updatedAt: LATER }] },
  );
  expect(listCircleNames(merged)).toEqual(['Home', 'Close friends', 'Work']);
});

test('circles that only the backup has sort after the local ones', () => {
  const merged = mergeSides(
    { circles: [...BUILT_IN_CIRCLES, buildCircle({ name: 'Local', sortOrder: 9 })] },
    { circles: [...BUILT_IN_CIRCLES, buildCircle({ name: 'Backup', sortOrder: 3 })] },
  );
  expect(listCircleNames(merged).slice(3)).toEqual(['Local', 'Backup']);
});
