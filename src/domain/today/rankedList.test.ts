import fc from 'fast-check';

import { createRankedList } from './rankedList';

test('firstItems is the start of listAll, also with ties', () => {
  const itemsArbitrary = fc.array(fc.nat(5), { maxLength: 40 });
  fc.assert(
    fc.property(itemsArbitrary, fc.integer({ min: 1, max: 10 }), (ranks, count) => {
      const items = ranks.map((rank, index) => ({ rank, index }));
      const list = createRankedList(items, (first, second) => first.rank - second.rank, count);
      expect(list.firstItems).toEqual(list.listAll().slice(0, count));
    }),
  );
});

test('firstItems of 5,000 shuffled items takes fewer than 6,000 comparisons', () => {
  const items = Array.from({ length: 5000 }, (_, index) => (index * 7919) % 5000);
  const compareItems = jest.fn((first: number, second: number) => first - second);
  createRankedList(items, compareItems, 10);
  expect(compareItems.mock.calls.length).toBeLessThan(6000);
});
