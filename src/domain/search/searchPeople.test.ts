import fc from 'fast-check';

import { buildPerson } from '../../../test/fixtures/records';
import { createAppData } from '../data/appData';
import { searchPeople } from './searchPeople';

function searchNames(fieldsList, query) {
  const { people } = createAppData({ people: fieldsList.map(buildPerson) });
  return searchPeople(people, query).map(({ name }) => name);
}

test.each([
  ['name', { name: 'Zoë' }],
  ['nickname', { nickname: 'Zoë' }],
  ['city', { city: 'Zoetermeer' }],
  ['country', { country: 'Zoe' }],
  ['interests', { interests: ['Zoetropes'] }],
  ['notes', { notes: 'Sister of Zoë' }],
  ['howMet', { howMet: 'Through Zoë' }],
  ['emails', { emails: [{ label: '', value: 'zoe@example.com' }] }],
])('searchPeople matches %s, ignoring case and accents', (_, fields) => {
  const expectedName = fields.name ?? 'Mara Test';

  expect(searchNames([fields, { name: 'Other' }], 'ZOE')).toEqual([expectedName]);
});

test('searchPeople matches a phone number typed without its spaces', () => {
  expect(
    searchNames([{ name: 'Ada', phones: [{ label: '', value: '06 12 34' }] }], '061234'),
  ).toEqual(['Ada']);
});

test('searchPeople requires every word, in any order', () => {
  const people = [
    { name: 'Ada', city: 'Lyon' },
    { name: 'Adam', city: 'Paris' },
  ];

  expect(searchNames(people, 'lyon ada')).toEqual(['Ada']);
});

test('searchPeople ranks the start of a name, then inside a name, then other fields', () => {
  const people = [{ name: 'Ben', notes: 'Knows Ann' }, { name: 'Joanna' }, { name: 'Zoe Annan' }];

  expect(searchNames(people, 'ann')).toEqual(['Zoe Annan', 'Joanna', 'Ben']);
});

test('searchPeople treats regular expression syntax as text', () => {
  expect(searchNames([{ name: 'Ada', interests: ['C++'] }, { name: 'Cleo' }], 'c++')).toEqual([
    'Ada',
  ]);
});

test('the result of a query does not depend on the queries before it', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', 'ß', 's', ' '), maxLength: 4 });
  fc.assert(
    fc.property(fc.array(textArbitrary), fc.array(textArbitrary), (names, queries) => {
      const { people } = createAppData({ people: names.map((name) => buildPerson({ name })) });
      for (const query of queries) {
        expect(searchPeople(people, query)).toEqual(searchPeople(new Map(people), query));
      }
    }),
  );
});
