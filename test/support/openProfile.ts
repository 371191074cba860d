import { screen } from '@testing-library/react-native';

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

/** Returns the labels of the timeline's mounted moments, from top to bottom. */
export function listMomentLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /, (Meeting|Call|Message|Trip|Milestone|Other|Contact), / })
    .map((row) => row.props.accessibilityLabel);
}
