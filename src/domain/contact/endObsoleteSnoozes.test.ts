import { buildMoment, buildPerson, NOW, TODAY } from '../../../test/fixtures/records';
import { createAppData } from '../data/appData';
import { endObsoleteSnoozes } from './endObsoleteSnoozes';

function getSnoozeAfterMeeting(date: string) {
  const person = buildPerson({ lastContactAt: '2026-01-01', snoozedUntil: '2027-02-01' });
  const data = createAppData({
    people: [person],
    moments: [buildMoment({ personId: person.id, date })],
  });
  return endObsoleteSnoozes(data, [person.id], TODAY, NOW).people.get(person.id)?.snoozedUntil;
}

test('a recent meeting ends the snooze', () => {
  expect(getSnoozeAfterMeeting('2027-01-10')).toBeNull();
});

test('an old meeting that leaves the person overdue keeps the snooze', () => {
  expect(getSnoozeAfterMeeting('2026-06-01')).toBe('2027-02-01');
});
