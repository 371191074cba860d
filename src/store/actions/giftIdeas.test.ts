import { buildPerson } from '../../../test/fixtures/records';
import { createTestStore } from '../../../test/support/testStore';
import { getMoments } from '../../domain/data/appData';
import { addGiftIdea, markGiftAsGiven } from './giftIdeas';

jest.useFakeTimers();

test('addGiftIdea throws when the person has 100 gift ideas', async () => {
  const giftIdeas = Array.from({ length: 100 }, (_, index) => ({ id: `${index}`, title: 'Tea' }));
  const store = await createTestStore({ people: [buildPerson({ id: 'mara', giftIdeas })] });
  expect(() => addGiftIdea(store, 'mara', 'Scarf')).toThrow('giftIdeas.length must not exceed 100');
});

test('markGiftAsGiven omits the prefix when the title would exceed its limit', async () => {
  const giftIdea = { id: 'gift', title: 'a'.repeat(120) };
  const store = await createTestStore({
    people: [buildPerson({ id: 'mara', giftIdeas: [giftIdea] })],
  });
  markGiftAsGiven(store, 'mara', giftIdea);
  expect(getMoments(store.state.data, 'mara')).toMatchObject([{ title: 'a'.repeat(120) }]);
});
