import { fireEvent, screen } from '@testing-library/react-native';

import { buildPerson } from '../../fixtures/records';
import { renderApp } from '../../support/renderApp';
import { listButtonNames } from '../../support/screenQueries';
import { resumeAppAt } from '../../support/systemEvents';
import { tap } from '../../support/userActions';

const ROW_NAME = /^Mara Test, overdue/;

function renderOverduePerson() {
  return renderApp({ people: [buildPerson({ lastContactAt: '2026-12-02' })] });
}

test.each([
  ['day', 1],
  ['week', 7],
  ['month', 31],
])('a snooze for a %s hides the person for %i days', async (duration, dayCount) => {
  const services = await renderOverduePerson();
  await tap('Snooze', 'Snooze Mara Test', new RegExp(`^For a ${duration}`));

  await resumeAppAt(services, new Date(2027, 0, 10 + dayCount, 23));
  expect(listButtonNames(ROW_NAME)).toHaveLength(0);
  await resumeAppAt(services, new Date(2027, 0, 11 + dayCount, 1));
  expect(listButtonNames(ROW_NAME)).toHaveLength(1);
});

test('Undo ends the snooze', async () => {
  await renderOverduePerson();
  await tap('Snooze', 'Snooze Mara Test', /^For a week/, 'Undo');
  expect(listButtonNames(ROW_NAME)).toEqual(['Mara Test, overdue 10 days']);
});

test('snoozing the last person finishes the list', async () => {
  await renderOverduePerson();
  await tap('Snooze', 'Snooze Mara Test', /^For a week/);
  expect(screen.getByText('You’re all caught up')).toBeVisible();
});

test('a long press on a row offers the durations', async () => {
  await renderOverduePerson();
  await fireEvent(screen.getByRole('button', { name: ROW_NAME }), 'longPress');
  expect(
    await screen.findByRole('button', { name: 'For a week, Back on Monday 18 January' }),
  ).toBeOnTheScreen();
});

test('leaving snooze mode restores Talked today', async () => {
  await renderOverduePerson();
  await tap('Snooze', 'Done snoozing');
  expect(screen.getByRole('button', { name: 'Talked today with Mara Test' })).toBeVisible();
});
