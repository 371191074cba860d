import { screen } from '@testing-library/react-native';

import { openProfile } from '../../support/openProfile';
import { listMomentLabels } from '../../support/screenQueries';
import { fillField, tap } from '../../support/userActions';

const GIFT_FIELDS = { giftIdeas: [{ id: 'gift', title: 'Chalk bag' }] };

test('a new gift idea shows on the profile', async () => {
  await openProfile();
  await tap('Add more details', 'Gift ideas');
  await fillField('Idea', 'Linen apron');
  await tap('Save');
  expect(screen.getByRole('button', { name: 'Linen apron' })).toBeOnTheScreen();
});

test('editing a gift idea replaces it', async () => {
  await openProfile(GIFT_FIELDS);
  await tap('Chalk bag');
  await fillField('Idea', 'Blue chalk bag');
  await tap('Save');
  expect(screen.getByRole('button', { name: /chalk bag/i })).toHaveTextContent('Blue chalk bag');
});

test('Delete removes a gift idea', async () => {
  await openProfile(GIFT_FIELDS);
  await tap('Chalk bag', 'Delete gift idea');
  expect(screen.queryByText('Chalk bag')).toBeNull();
});

test('Mark as given replaces the idea with a moment', async () => {
  await openProfile(GIFT_FIELDS);
  await tap('Chalk bag', 'Mark as given');
  expect(screen.queryByText('Chalk bag')).toBeNull();
  await tap('Timeline');
  expect(listMomentLabels()).toEqual(['Gift: Chalk bag, Other, 11 January 2027']);
});

test('Undo of Mark as given restores the idea and removes the moment', async () => {
  await openProfile(GIFT_FIELDS);
  await tap('Chalk bag', 'Mark as given', 'Undo');
  expect(screen.getByText('Chalk bag')).toBeOnTheScreen();
  await tap('Timeline');
  expect(listMomentLabels()).toEqual([]);
});

test('a 101st gift idea is refused with the limit', async () => {
  await openProfile({
    giftIdeas: Array.from({ length: 100 }, (_, index) => ({ id: `${index}`, title: 'Tea' })),
  });
  await tap('Add gift idea');
  expect(screen.getByText(/^A person can have up to 100 gift ideas/)).toBeOnTheScreen();
});
