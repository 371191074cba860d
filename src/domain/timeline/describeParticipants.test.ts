import { buildPerson } from '../../../test/fixtures/records';
import { describeParticipants } from './describeParticipants';

const people = ['Ana Costa', 'Ben Hartley', 'Chen Wei', 'Dylan Price'].map((name) =>
  buildPerson({ name }),
);

test.each([
  [0, 'Nobody chosen yet'],
  [1, 'With Ana'],
  [2, 'With Ana and Ben'],
  [3, 'With Ana, Ben and 1 other'],
  [4, 'With Ana, Ben and 2 others'],
])('describeParticipants describes %i people as "%s"', (personCount, expectedText) => {
  expect(describeParticipants(people.slice(0, personCount))).toBe(expectedText);
});
