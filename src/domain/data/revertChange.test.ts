import { buildCircle, buildMoment, buildPerson, NOW } from '../../../test/fixtures/records';
import { createAppData, getMoments } from './appData';
import {
  putCircles,
  putMoments,
  putPeople,
  removeCircle,
  removeMoment,
  removePeople,
} from './mutations';
import { revertChange } from './revertChange';

const circle = buildCircle();
const ada = buildPerson({ name: 'Ada', circleIds: [circle.id] });
const ben = buildPerson({ name: 'Ben' });
const moment = buildMoment({ personId: ada.id });
const before = putCircles(createAppData({ people: [ada, ben], moments: [moment] }), [circle]);

test('reverting a deletion restores the person with their moments', () => {
  const after = removePeople(before, [ada.id]);

  const reverted = revertChange(putPeople(after, [{ ...ben, name: 'Benny' }]), { before, after });

  expect(reverted.people.get(ada.id)).toBe(ada);
  expect(getMoments(reverted, ada.id)).toEqual([moment]);
});

test('reverting keeps a later edit of another field of the same person', () => {
  const archivedBen = { ...ben, isArchived: true };
  const after = putPeople(before, [archivedBen]);

  const reverted = revertChange(putPeople(after, [{ ...archivedBen, name: 'Benny' }]), {
    before,
    after,
  });

  expect(reverted.people.get(ben.id)).toMatchObject({ name: 'Benny', isArchived: false });
});

test('reverting keeps a later edit of the same field', () => {
  const after = putPeople(before, [{ ...ben, city: 'Lyon' }]);

  const reverted = revertChange(putPeople(after, [{ ...ben, city: 'Paris' }]), { before, after });

  expect(reverted.people.get(ben.id)?.city).toBe('Paris');
});

test('reverting keeps a birthday whose day was edited meanwhile', () => {
  const after = putPeople(before, [{ ...ben, birthDay: 14, birthMonth: 3 }]);
  const current = putPeople(after, [{ ...ben, birthDay: 15, birthMonth: 3 }]);

  const reverted = revertChange(current, { before, after });

  expect(reverted.people.get(ben.id)).toMatchObject({ birthDay: 15, birthMonth: 3 });
});

test('reverting a circle deletion restores its memberships', () => {
  const after = removeCircle(before, circle.id, NOW);

  const reverted = revertChange({ ...after }, { before, after });

  expect(reverted.people.get(ada.id)?.circleIds).toEqual([circle.id]);
});

test('a restored person loses a circle that was deleted meanwhile', () => {
  const after = removePeople(before, [ada.id]);

  const reverted = revertChange(removeCircle(after, circle.id, NOW), { before, after });

  expect(reverted.people.get(ada.id)?.circleIds).toEqual([]);
});

test('a moment is not restored for a person who was deleted meanwhile', () => {
  const after = removeMoment(before, moment);

  const reverted = revertChange(removePeople(after, [ada.id]), { before, after });

  expect(reverted.momentsByPersonId.size).toBe(0);
});

test('a restored moment is ordered among moments added meanwhile', () => {
  const after = removeMoment(before, moment);
  const olderMoment = buildMoment({ personId: ada.id, date: '2020-01-01' });

  const reverted = revertChange(putMoments(after, [olderMoment]), { before, after });

  expect(getMoments(reverted, ada.id)).toEqual([moment, olderMoment]);
});

test('a restored circle is combined with one that took its name meanwhile', () => {
  const after = removeCircle(before, circle.id, NOW);
  const namesake = buildCircle({ name: circle.name.toUpperCase() });
  const current = putPeople(putCircles(after, [namesake]), [{ ...ben, circleIds: [namesake.id] }]);

  const reverted = revertChange(current, { before, after });

  const [onlyCustomCircle, ...otherCircles] = reverted.circles.filter(({ builtIn }) => !builtIn);
  expect(otherCircles).toEqual([]);
  expect([...reverted.people.values()].map(({ circleIds }) => circleIds)).toEqual([
    [onlyCustomCircle.id],
    [onlyCustomCircle.id],
  ]);
});

function revertInterests(beforeInterests, afterInterests, currentInterests) {
  const createData = (interests) => createAppData({ people: [{ ...ben, interests }] });
  const change = { before: createData(beforeInterests), after: createData(afterInterests) };
  return revertChange(createData(currentInterests), change).people.get(ben.id)?.interests;
}

test('a removed list item is restored beside one that was added meanwhile', () => {
  expect(revertInterests(['Jazz'], [], ['Chess'])).toEqual(['Chess', 'Jazz']);
});

test('an added list item is removed from a list that was edited meanwhile', () => {
  expect(revertInterests([], ['Jazz'], ['Jazz', 'Chess'])).toEqual(['Chess']);
});

test('a removed list item is not restored to a list that was filled up meanwhile', () => {
  const fullList = Array.from({ length: 100 }, (_, index) => `Interest ${index}`);

  expect(revertInterests(['Jazz'], [], fullList)).toEqual(fullList);
});
