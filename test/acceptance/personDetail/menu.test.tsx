import { screen } from '@testing-library/react-native';

import { openProfile } from '../../support/openProfile';
import { advanceTime, restartApp } from '../../support/renderApp';
import { listMomentLabels } from '../../support/screenQueries';
import { openPerson, tap } from '../../support/userActions';

test('acceptance check 10: Undo within 5 seconds restores a deleted person and 3 moments', async () => {
  await openProfile({}, [
    { title: 'Coffee', date: '2026-12-03' },
    { title: 'Lunch', date: '2026-12-02' },
    { title: 'Dinner', date: '2026-12-01' },
  ]);

  await tap('More actions', 'Delete', 'Delete');
  expect(screen.queryByText('Mara Test')).toBeNull();
  await advanceTime(4000);
  await tap('Undo');

  await openPerson('Mara Test');
  await tap('Timeline');
  expect(listMomentLabels()).toEqual([
    'Coffee, Meeting, 3 December 2026',
    'Lunch, Meeting, 2 December 2026',
    'Dinner, Meeting, 1 December 2026',
  ]);
});

test('Undo is gone 5 seconds after a deletion', async () => {
  await openProfile();
  await tap('More actions', 'Delete', 'Delete');
  await advanceTime(5000);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a deleted person stays deleted after a restart', async () => {
  const services = await openProfile();
  await tap('More actions', 'Delete', 'Delete');
  await restartApp(services);
  expect(screen.getByRole('button', { name: 'Add your first person' })).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the person', async () => {
  await openProfile();
  await tap('More actions', 'Delete', 'Cancel');
  expect(screen.getByRole('heading', { name: 'Mara Test' })).toBeOnTheScreen();
});

test('Archive pauses the reminders', async () => {
  await openProfile();
  await tap('More actions', /^Archive/);
  expect(screen.getByText('Paused while archived')).toBeOnTheScreen();
});

test('Unarchive resumes the reminders', async () => {
  await openProfile();
  await tap('More actions', /^Archive/, 'More actions', /^Unarchive/);
  expect(screen.getByText('due in 30 days')).toBeOnTheScreen();
});
