import { screen } from '@testing-library/react-native';

import { buildMoment, buildPerson } from '../../fixtures/records';
import { renderApp } from '../../support/renderApp';
import { queryHeading } from '../../support/screenQueries';
import { resumeAppAt } from '../../support/systemEvents';
import { tap } from '../../support/userActions';

const person = buildPerson({ birthDay: 8, birthMonth: 1 });

test('a birthday three days ago without contact is listed as Missed', async () => {
  await renderApp({ people: [person] });
  expect(queryHeading('Missed')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Mara Test, Birthday 3 days ago' })).toBeVisible();
});

test('a missed birthday leaves on the fourth day', async () => {
  const services = await renderApp({ people: [person] });
  await resumeAppAt(services, new Date(2027, 0, 12, 8));
  expect(queryHeading('Missed')).toBeNull();
});

test('a birthday with a call on the day is not missed', async () => {
  const moments = [buildMoment({ personId: person.id, kind: 'Call', date: '2027-01-08' })];
  await renderApp({ people: [person], moments });
  expect(queryHeading('Missed')).toBeNull();
});

test('Talked today clears a missed birthday', async () => {
  await renderApp({ people: [person] });
  await tap('Talked today with Mara Test');
  expect(queryHeading('Missed')).toBeNull();
});
