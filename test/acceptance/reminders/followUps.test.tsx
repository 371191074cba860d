import { screen } from '@testing-library/react-native';

import { openProfile } from '../../support/openProfile';
import { fillField, tap } from '../../support/userActions';

const TEXT = 'Ask how the interview went';
const FOLLOW_UP = { id: 'follow-up', text: TEXT, dueDate: null };

function buildFollowUps(count: number) {
  return Array.from({ length: count }, (_, index) => ({ ...FOLLOW_UP, id: `${index}` }));
}

test('a new follow-up shows on the profile with its date', async () => {
  await openProfile();
  await tap('Add more details', 'Follow-ups');
  await fillField('What to bring up', TEXT);
  await tap('In a week', 'Save');
  expect(screen.getByRole('button', { name: `${TEXT}, Due 18 Jan` })).toBeOnTheScreen();
});

test('a blank follow-up blocks Save', async () => {
  await openProfile();
  await tap('Add more details', 'Follow-ups', 'Save');
  expect(screen.getByText('Follow-up is required')).toBeOnTheScreen();
});

test('the last conversation shows with the follow-ups', async () => {
  await openProfile({ followUps: [FOLLOW_UP] }, [
    { title: 'Catch-up', note: 'Interview on Friday' },
  ]);
  expect(
    screen.getByRole('button', {
      name: 'Last conversation · 1 Dec 2026, Catch-up, Interview on Friday',
    }),
  ).toBeOnTheScreen();
});

test('the date of a follow-up can be removed', async () => {
  await openProfile({ followUps: [{ ...FOLLOW_UP, dueDate: '2027-01-11' }] });
  await tap(`${TEXT}, Due today`, 'No date', 'Save');
  expect(screen.getByRole('button', { name: TEXT })).toBeOnTheScreen();
});

test('a follow-up that is marked as done leaves the profile', async () => {
  await openProfile({ followUps: [FOLLOW_UP] });
  await tap(`Mark as done: ${TEXT}`);
  expect(screen.queryByText(TEXT)).toBeNull();
});

test('Undo restores a deleted follow-up', async () => {
  await openProfile({ followUps: [FOLLOW_UP] });
  await tap(TEXT, 'Delete follow-up', 'Undo');
  expect(screen.getByText(TEXT)).toBeOnTheScreen();
});

test('a long list shows three follow-ups until Show all', async () => {
  await openProfile({ followUps: buildFollowUps(5) });
  expect(screen.getAllByText(TEXT)).toHaveLength(3);
  await tap('Show all 5 follow-ups');
  expect(screen.getAllByText(TEXT)).toHaveLength(5);
});

test('a 51st follow-up is refused with the limit', async () => {
  await openProfile({ followUps: buildFollowUps(50) });
  await tap('Add follow-up');
  expect(screen.getByText(/^A person can have up to 50 follow-ups/)).toBeOnTheScreen();
});
