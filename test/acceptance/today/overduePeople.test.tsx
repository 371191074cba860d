import { screen } from '@testing-library/react-native';

import { addDays } from '../../../src/domain/dates/calendarDate';
import { buildPerson, TODAY } from '../../fixtures/records';
import { advanceTime, renderApp, restartApp } from '../../support/renderApp';
import { listButtonNames } from '../../support/screenQueries';
import { tap } from '../../support/userActions';

/** "Person N" is overdue by N days. */
function renderOverduePeople(length: number) {
  const people = Array.from({ length }, (_, index) =>
    buildPerson({ name: `Person ${index + 1}`, lastContactAt: addDays(TODAY, -31 - index) }),
  );
  return renderApp({ people });
}

function listRowNames() {
  return listButtonNames(/^Person \d+, overdue/);
}

test('Reach out lists the most overdue first, with the singular for one day', async () => {
  await renderOverduePeople(2);
  expect(listRowNames()).toEqual(['Person 2, overdue 2 days', 'Person 1, overdue 1 day']);
});

test('Reach out shows 10 of 12 people', async () => {
  await renderOverduePeople(12);
  expect(listRowNames()).toHaveLength(10);
});

test('Talked today brings the eleventh person into the list', async () => {
  await renderOverduePeople(11);
  await tap('Talked today with Person 11');
  expect(listRowNames().at(-1)).toBe('Person 1, overdue 1 day');
});

test('Talked today does not re-render the other rows', async () => {
  await renderOverduePeople(3);
  await advanceTime(5000);
  // `Text` creates a new style array on each render.
  const { style } = screen.getByText('Person 2').props;
  await tap('Talked today with Person 3');
  expect(screen.getByText('Person 2').props.style).toBe(style);
});

test('Undo after Talked today restores the row', async () => {
  await renderOverduePeople(1);
  await tap('Talked today with Person 1', 'Undo');
  expect(listRowNames()).toEqual(['Person 1, overdue 1 day']);
});

test('Talked today survives a restart', async () => {
  const services = await renderOverduePeople(2);
  await tap('Talked today with Person 2');
  await restartApp(services);
  expect(listRowNames()).toEqual(['Person 1, overdue 1 day']);
});

test('finishing the list shows a warm message', async () => {
  await renderOverduePeople(2);
  await tap('Talked today with Person 2', 'Talked today with Person 1');
  expect(screen.getByText('You’re all caught up')).toBeVisible();
  expect(screen.getByText('You made time for 2 people today.')).toBeVisible();
});

test('with nobody overdue, Today names who is next', async () => {
  await renderApp({ people: [buildPerson({ lastContactAt: '2026-12-21' })] });
  expect(screen.getByText('Next up is Mara, due in 9 days.')).toBeVisible();
});

test('a row opens the profile', async () => {
  await renderOverduePeople(1);
  await tap('Person 1, overdue 1 day');
  expect(screen.getByRole('tab', { name: 'Timeline' })).toBeVisible();
});

test('See all mounts only the visible rows of 500', async () => {
  await renderOverduePeople(500);
  await tap('See all 500 people');
  expect(screen.getByText('500 people, most overdue first')).toBeVisible();
  expect(listRowNames().length).toBeLessThan(30);
});

test('Talked today works on the See all screen', async () => {
  await renderOverduePeople(12);
  await tap('See all 12 people', 'Talked today with Person 12');
  expect(screen.getByText('11 people, most overdue first')).toBeVisible();
});
