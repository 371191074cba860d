import { buildMoment, buildPerson, buildTrip, TODAY } from '../../../test/fixtures/records';
import { createAppData } from '../data/appData';
import type { Moment } from '../moments/moment';
import type { Person } from '../people/person';
import { planTrip, type TripContact, type TripPlan } from './planTrip';

const LYON = { city: 'Lyon', country: 'France' };

function planLyonTrip(people: Person[], moments: Moment[] = []): TripPlan {
  return planTrip(buildTrip(LYON), createAppData({ people, moments }), TODAY);
}

function listNames(contacts: TripContact[]): string[] {
  return contacts.map(({ person }) => person.name);
}

test('residents are ordered by the longest time since a meeting, with no meeting first', () => {
  const people = ['Recent', 'Old', 'Never'].map((name) => buildPerson({ id: name, name, ...LYON }));
  const moments = [
    buildMoment({ personId: 'Recent', date: '2026-06-01' }),
    buildMoment({ personId: 'Old', date: '2024-01-01' }),
  ];
  expect(listNames(planLyonTrip(people, moments).residents)).toEqual(['Never', 'Old', 'Recent']);
});

test.each([
  ['a call', { kind: 'Call', date: '2027-01-01' }],
  ['a planned meeting', { kind: 'Meeting', date: '2027-02-06' }],
] as const)('%s is not the last meeting', (_description, fields) => {
  const person = buildPerson(LYON);
  const plan = planLyonTrip([person], [buildMoment({ personId: person.id, ...fields })]);
  expect(plan.residents[0].lastMeetingDate).toBeNull();
});

test('nearby lists people within 150 km across borders, nearest first', () => {
  const plan = planLyonTrip([
    buildPerson({ name: 'Geneva', city: 'Genève', country: 'Switzerland' }),
    buildPerson({ name: 'Lausanne', city: 'Lausanne', country: 'Switzerland' }),
    buildPerson({ name: 'Grenoble', city: 'Grenoble', country: 'France' }),
  ]);
  expect(listNames(plan.nearby)).toEqual(['Grenoble', 'Geneva']);
});

test.each([{ isArchived: true }, { isDeceased: true }])('a person with %o is left out', (flag) => {
  expect(planLyonTrip([buildPerson({ ...LYON, ...flag })]).residents).toEqual([]);
});

test('a trip to an unknown village lists the people who live there', () => {
  const village = { city: 'Saint-Véran', country: 'France' };
  const data = createAppData({ people: [buildPerson({ name: 'Noé', ...village })] });
  expect(listNames(planTrip(buildTrip(village), data, TODAY).residents)).toEqual(['Noé']);
});

describe('with two cities named Portland', () => {
  const data = createAppData({
    people: ['Portland, OR', 'Portland, ME', 'Portland'].map((city) =>
      buildPerson({ name: city, city, country: 'USA' }),
    ),
  });
  const plan = planTrip(buildTrip({ city: 'Portland, Oregon', country: 'US' }), data, TODAY);

  test('only the people of the named region are residents', () => {
    expect(listNames(plan.residents)).toEqual(['Portland, OR']);
  });

  test('a person without a region is a possible resident', () => {
    expect(listNames(plan.possibleResidents)).toEqual(['Portland']);
  });

  test('a trip without a region lists the people without a region as residents', () => {
    const { residents } = planTrip(buildTrip({ city: 'Portland', country: 'US' }), data, TODAY);
    expect(listNames(residents)).toEqual(['Portland']);
  });
});
