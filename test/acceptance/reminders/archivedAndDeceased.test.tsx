import { screen } from '@testing-library/react-native';

import type { Person } from '../../../src/domain/people/person';
import { SYNC_DELAY_MS } from '../../../src/store/notifications/startNotificationSync';
import { buildPerson } from '../../fixtures/records';
import { createPermittedServices, listScheduledTitles } from '../../support/notificationStore';
import { advanceTime, renderApp } from '../../support/renderApp';
import { listButtonNames } from '../../support/screenQueries';
import { tap } from '../../support/userActions';

/** An overdue person who has a phone number and a 90th birthday today. */
async function renderPerson(fields: Partial<Person> = {}) {
  const person = buildPerson({
    birthDay: 11,
    birthMonth: 1,
    birthYear: 1937,
    lastContactAt: '2026-12-02',
    phones: [{ label: 'Home', value: '+44 7700 900101' }],
    ...fields,
  });
  const services = await renderApp({ services: createPermittedServices(), people: [person] });
  await advanceTime(SYNC_DELAY_MS);
  return services;
}

async function archivePerson() {
  await tap('Mara Test, Turns 90', 'More actions', /^Archive/);
}

test('archiving removes a person from Today', async () => {
  await renderPerson();
  await archivePerson();
  await tap('Back');
  expect(listButtonNames(/Mara Test/)).toEqual([]);
});

test('archiving cancels the notifications about a person', async () => {
  const services = await renderPerson();
  expect(listScheduledTitles(services)).toContain('Mara Test turns 91 today');
  await archivePerson();
  await advanceTime(SYNC_DELAY_MS);
  expect(listScheduledTitles(services)).toEqual([]);
});

test('a deceased person has one quiet row, without Call or a Reach out row', async () => {
  await renderPerson({ isDeceased: true });
  expect(listButtonNames(/Mara Test/)).toEqual(['Mara Test, Would have turned 90']);
});

test('the birthday of a deceased person has no confetti', async () => {
  await renderPerson({ isDeceased: true });
  expect(screen.queryByTestId('confetti', { includeHiddenElements: true })).toBeNull();
});

test('the upcoming birthday of a deceased person reads "Would have turned 90"', async () => {
  await renderPerson({ isDeceased: true, birthDay: 14 });
  expect(screen.getByText('Would have turned 90')).toBeVisible();
});
