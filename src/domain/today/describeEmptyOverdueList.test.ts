import { buildPerson, TODAY } from '../../../test/fixtures/records';
import { createAppData } from '../data/appData';
import type { Person } from '../people/person';
import { buildContactLists } from './buildContactLists';
import { describeEmptyOverdueList } from './describeEmptyOverdueList';

function describeList(...people: Partial<Person>[]) {
  const data = createAppData({ people: people.map(buildPerson) });
  return describeEmptyOverdueList(buildContactLists(data, TODAY));
}

test('a contact today is acknowledged', () => {
  expect(describeList({ lastContactAt: TODAY })).toEqual({
    title: 'You’re all caught up',
    message: 'You made time for 1 person today.',
  });
});

test('snoozed overdue people are counted', () => {
  const snoozed = { lastContactAt: '2026-01-01', snoozedUntil: '2027-02-01' };
  expect(describeList(snoozed, snoozed).message).toBe('2 people snoozed for later.');
});

test('the person who is due soonest is named', () => {
  const { message } = describeList(
    { name: 'Ana Silva', lastContactAt: '2027-01-05' },
    { name: 'Ben Hartley', lastContactAt: '2026-12-21' },
  );
  expect(message).toBe('Next up is Ben, due in 9 days.');
});

test('without any reminders the title is "Nobody to catch up with"', () => {
  expect(describeList({ isContactReminderDisabled: true }).title).toBe('Nobody to catch up with');
});
