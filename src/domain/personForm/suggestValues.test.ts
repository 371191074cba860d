import { buildPerson } from '../../../test/fixtures/records';
import { createAppData } from '../data/appData';
import { listKnownInterests, suggestValues } from './suggestValues';

test('listKnownInterests puts the most common interest first', () => {
  const { people } = createAppData({
    people: [buildPerson({ interests: ['Jazz', 'Chess'] }), buildPerson({ interests: ['Chess'] })],
  });

  expect(listKnownInterests(people)).toEqual(['Chess', 'Jazz']);
});

test('suggestValues offers one spelling of each match', () => {
  expect(suggestValues(['Café', 'cafe', 'Jazz'], 'CAF', [])).toEqual(['Café']);
});

test('suggestValues leaves out values that are in use', () => {
  expect(suggestValues(['Chess', 'Jazz'], '', ['jazz'])).toEqual(['Chess']);
});
