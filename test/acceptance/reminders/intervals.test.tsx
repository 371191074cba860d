import { screen } from '@testing-library/react-native';

import type { Person } from '../../../src/domain/people/person';
import { buildCircle, buildPerson } from '../../fixtures/records';
import { renderApp } from '../../support/renderApp';
import { listButtonNames } from '../../support/screenQueries';
import { tap } from '../../support/userActions';

const circles = [
  buildCircle({ id: 'weekly', name: 'Choir', contactIntervalDays: 7 }),
  buildCircle({ id: 'quarterly', name: 'Cousins', contactIntervalDays: 90 }),
  buildCircle({ id: 'disabled', name: 'Neighbours', isContactReminderDisabled: true }),
  buildCircle({ id: 'unset', name: 'Book club' }),
];

/** The last contact is 40 days ago. */
function renderPerson(fields: Partial<Person>) {
  return renderApp({ circles, people: [buildPerson({ lastContactAt: '2026-12-02', ...fields })] });
}

test.each([
  [{ circleIds: ['quarterly', 'weekly', 'disabled'] }, ['Mara Test, overdue 33 days']],
  [{ circleIds: ['weekly'], contactIntervalDays: 35 }, ['Mara Test, overdue 5 days']],
  [{ circleIds: ['disabled'] }, []],
  [{ circleIds: ['weekly'], isContactReminderDisabled: true }, []],
])('a person with %j gives the Reach out rows %j', async (fields, expectedNames) => {
  await renderPerson(fields);
  expect(listButtonNames(/^Mara Test/)).toEqual(expectedNames);
});

test('choosing an interval for a circle updates Reach out', async () => {
  await renderPerson({ circleIds: ['unset'] });
  await tap('Settings', /^Circles/, /^Book club/, 'Weekly', 'Save', 'Back', 'Today');
  expect(listButtonNames(/^Mara Test/)).toEqual(['Mara Test, overdue 33 days']);
});

test('the profile names the circle that sets the interval', async () => {
  await renderPerson({ circleIds: ['quarterly', 'weekly'] });
  await tap(/^Mara Test, overdue/);
  expect(screen.getByText('From Choir')).toBeVisible();
});

test('when nobody has reminders, Today says how to get them', async () => {
  await renderPerson({ isContactReminderDisabled: true });
  expect(screen.getByText(/^Choose how often/)).toBeVisible();
});
