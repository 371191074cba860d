import { createLargeDataset } from '../../../dev/datasets/createLargeDataset';
import { buildCircle, buildMoment, buildPerson, TODAY } from '../../../test/fixtures/records';
import { getContactStatus } from '../contact/contactStatus';
import { type AppData, createAppData } from '../data/appData';
import { putCircles, putMoments, putPeople } from '../data/mutations';
import { listDuePeople } from './listDuePeople';

const circle = buildCircle();
const ana = buildPerson({ lastContactAt: '2026-12-02', circleIds: [circle.id] });
const ben = buildPerson({ lastContactAt: '2027-01-01' });
const data = createAppData({ people: [ana, ben], circles: [circle] });

function listDaysAfterChange(changedData: AppData, today = TODAY) {
  listDuePeople(data, TODAY);
  return listDuePeople(changedData, today).map(({ daysUntilDue }) => daysUntilDue);
}

test('agrees with getContactStatus for every person of a generated dataset', () => {
  const generated = createLargeDataset({
    personCount: 300,
    momentCount: 900,
    seed: 3,
    today: TODAY,
  });
  const circles = generated.circles.map((item, index) => ({
    ...item,
    contactIntervalDays: index % 3 === 0 ? 10 + index : null,
    isContactReminderDisabled: index % 3 === 1,
  }));
  const largeData = { ...generated, circles };
  const expectedEntries = [...largeData.people.values()]
    .map((person) => [person.id, getContactStatus(person, largeData, TODAY).daysUntilDue])
    .filter(([, daysUntilDue]) => daysUntilDue !== null);
  expect(
    listDuePeople(largeData, TODAY).map(({ person, daysUntilDue }) => [person.id, daysUntilDue]),
  ).toEqual(expectedEntries);
});

test('a new moment updates the result', () => {
  const moment = buildMoment({ personId: ana.id, date: TODAY });
  expect(listDaysAfterChange(putMoments(data, [moment]))).toEqual([30, 20]);
});

test('a changed person updates the result', () => {
  expect(listDaysAfterChange(putPeople(data, [{ ...ana, contactIntervalDays: 50 }]))).toEqual([
    10, 20,
  ]);
});

test('a changed circle updates the result', () => {
  expect(listDaysAfterChange(putCircles(data, [{ ...circle, contactIntervalDays: 7 }]))).toEqual([
    -33, 20,
  ]);
});

test('a changed default interval updates the result', () => {
  const settings = { ...data.settings, defaultContactIntervalDays: 40 };
  expect(listDaysAfterChange({ ...data, settings })).toEqual([0, 30]);
});

test('a new day updates the result', () => {
  expect(listDaysAfterChange(data, '2027-01-12')).toEqual([-11, 19]);
});

test('a moment of one person keeps the entry of another', () => {
  const [, entry] = listDuePeople(data, TODAY);
  const changedData = putMoments(data, [buildMoment({ personId: ana.id })]);
  expect(listDuePeople(changedData, TODAY)[1]).toBe(entry);
});
