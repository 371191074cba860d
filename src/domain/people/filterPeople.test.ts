import { buildPerson } from '../../../test/fixtures/records';
import { createAppData } from '../data/appData';
import { filterPeople, NO_PEOPLE_FILTER } from './filterPeople';

function listItems(fieldsList, filter = {}) {
  const { people } = createAppData({ people: fieldsList.map(buildPerson) });
  return filterPeople(people, { ...NO_PEOPLE_FILTER, ...filter }).items.map(
    (item) => item.name ?? item,
  );
}

const withArchived = [{ name: 'Ada', isArchived: true }, { name: 'Adam' }];

test('filterPeople puts an accented initial in the section of its base letter', () => {
  expect(listItems([{ name: 'Eva' }, { name: 'Émile' }, { name: 'Łucja' }])).toEqual([
    'E',
    'Émile',
    'Eva',
    'L',
    'Łucja',
  ]);
});

test('filterPeople puts digits and uncased scripts last, under #', () => {
  expect(listItems([{ name: '山田' }, { name: '3rd floor' }, { name: 'Иван' }])).toEqual([
    'И',
    'Иван',
    '#',
    '3rd floor',
    '山田',
  ]);
});

test('filterPeople ignores symbols before a name', () => {
  expect(listItems([{ name: '💛 Mum' }])).toEqual(['M', '💛 Mum']);
});

test('filterPeople leaves archived people out of the default list', () => {
  expect(listItems(withArchived)).toEqual(['A', 'Adam']);
});

test('filterPeople includes archived people in a search', () => {
  expect(listItems(withArchived, { query: 'ada' })).toEqual(['Ada', 'Adam']);
});

test('filterPeople lists only archived people for isArchivedOnly', () => {
  expect(listItems(withArchived, { isArchivedOnly: true })).toEqual(['A', 'Ada']);
});

test('filterPeople requires both the query and a circle to match', () => {
  const people = [
    { name: 'Ada', circleIds: ['work'] },
    { name: 'Adam' },
    { name: 'Ben', circleIds: ['work'] },
  ];

  expect(listItems(people, { query: 'ada', circleIds: ['work'] })).toEqual(['Ada']);
});
