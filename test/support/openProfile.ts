import type { Moment } from '../../src/domain/moments/moment';
import type { Person } from '../../src/domain/people/person';
import { buildMoment, buildPerson } from '../fixtures/records';
import { renderApp } from './renderApp';
import { openPerson } from './userActions';

/** Starts the app with one person, "Mara Test", and opens her profile. */
export async function openProfile(fields: Partial<Person> = {}, moments: Partial<Moment>[] = []) {
  const person = buildPerson(fields);
  const services = await renderApp({
    people: [person],
    moments: moments.map((momentFields) => buildMoment({ personId: person.id, ...momentFields })),
  });
  await openPerson(person.name);
  return services;
}
