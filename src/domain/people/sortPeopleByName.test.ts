import fc from 'fast-check';

import { buildPerson } from '../../../test/fixtures/records';
import type { Person } from './person';
import { sortPeopleByName, sortSubsetByName } from './sortPeopleByName';

function indexPeople(people: Person[]) {
  return new Map(people.map((person) => [person.id, person]));
}

test('sortPeopleByName moves a renamed person to their new position', () => {
  const [anna, ben, clara] = ['Anna', 'Ben', 'Clara'].map((name) => buildPerson({ name }));
  sortPeopleByName(indexPeople([anna, ben, clara]));
  const people = sortPeopleByName(indexPeople([{ ...anna, name: 'Bruno' }, ben, clara]));
  expect(people.map(({ name }) => name)).toEqual(['Ben', 'Bruno', 'Clara']);
});

test('sortPeopleByName equals a complete sort after any sequence of edits', () => {
  const id = fc.constantFrom('1', '2', '3', '4', '5', '6');
  // A `null` name removes the person.
  const name = fc.constantFrom('Anna', 'anna', 'Ben', 'Émile', '王芳', null);
  const edits = fc.array(fc.record({ id, name }), { maxLength: 4 });
  fc.assert(
    fc.property(fc.array(edits), (changes) => {
      let people = indexPeople([]);
      for (const change of changes) {
        people = new Map(people);
        for (const { id, name } of change) {
          if (name === null) people.delete(id);
          else people.set(id, buildPerson({ id, name }));
        }
        expect(sortPeopleByName(people)).toEqual(sortSubsetByName([...people.values()]));
      }
    }),
  );
});
