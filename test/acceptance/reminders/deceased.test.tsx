import { screen } from '@testing-library/react-native';

import { openProfile } from '../../support/openProfile';
import { listMomentLabels } from '../../support/screenQueries';
import { tap } from '../../support/userActions';

const PHONES = [{ label: 'Home', value: '020 7946 0018' }];

async function markAsDeceased() {
  await tap('More actions', /^Keep in memory/, 'Keep in memory');
}

test('the profile of a person who has died has no prompt to get in touch', async () => {
  await openProfile({ phones: PHONES, lastContactAt: '2026-01-01' });
  await markAsDeceased();
  expect(
    screen.queryByRole('button', { name: /^(Talked today|Call|Message|In touch)/ }),
  ).toBeNull();
});

test('the birthday of a person who has died reads "would have turned"', async () => {
  await openProfile({ isDeceased: true, birthDay: 2, birthMonth: 2, birthYear: 1937 });
  expect(screen.getByText('Mara would have turned 90')).toBeOnTheScreen();
});

test('a person who has died keeps their timeline', async () => {
  await openProfile({}, [{ title: 'Sunday lunch' }]);
  await markAsDeceased();
  await tap('Timeline');
  expect(listMomentLabels()).toEqual(['Sunday lunch, Meeting, 1 December 2026']);
});

test('removing the mark brings Talked today back', async () => {
  await openProfile({ isDeceased: true });
  await tap('More actions', /^Remove “In memory”/);
  expect(screen.getByRole('button', { name: 'Talked today' })).toBeOnTheScreen();
});
