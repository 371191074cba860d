import { buildMoment, buildPerson, TODAY } from '../../../test/fixtures/records';
import { createAppData } from '../data/appData';
import type { Person } from '../people/person';
import { buildTodayLists } from './buildTodayLists';
import type { RankedList } from './rankedList';

function buildLists(...people: Partial<Person>[]) {
  return buildTodayLists(createAppData({ people: people.map(buildPerson) }), TODAY);
}

function listNames<Item extends { person: Person }>(list: RankedList<Item>) {
  return list.listAll().map(({ person }) => person.name);
}

function createBirthday(name: string, birthDay: number, birthMonth = 1): Partial<Person> {
  return { name, birthDay, birthMonth };
}

function createImportantDate(date: string, yearly: boolean): Partial<Person> {
  return { importantDates: [{ id: 'date', label: 'Anniversary', date, yearly }] };
}

function createFollowUp(name: string, dueDate: string | null): Partial<Person> {
  return { name, followUps: [{ id: 'follow-up', text: 'Ask about the move', dueDate }] };
}

describe('todayEvents', () => {
  test('puts birthdays of living people before other events', () => {
    const { todayEvents } = buildLists(
      { name: 'Ana', ...createImportantDate('2020-01-11', true) },
      { ...createBirthday('Ben', 11), isDeceased: true },
      createBirthday('Zoe', 11),
    );
    expect(listNames(todayEvents)).toEqual(['Zoe', 'Ana', 'Ben']);
  });

  test('is rebuilt for a new day', () => {
    const data = createAppData({ people: [buildPerson(createBirthday('Ana', 12))] });
    buildTodayLists(data, TODAY);
    expect(listNames(buildTodayLists(data, '2027-01-12').todayEvents)).toEqual(['Ana']);
  });
});

describe('upcomingEvents', () => {
  test('holds birthdays from tomorrow through the last day of the window', () => {
    const { upcomingEvents } = buildLists(
      createBirthday('Today', 11),
      createBirthday('Tomorrow', 12),
      createBirthday('Day 30', 10, 2),
      createBirthday('Day 31', 11, 2),
    );
    expect(listNames(upcomingEvents)).toEqual(['Tomorrow', 'Day 30']);
  });

  test('is ordered by date and then by name', () => {
    const { upcomingEvents } = buildLists(
      createBirthday('Ana', 20),
      createBirthday('Zoe', 15),
      createBirthday('Émile', 15),
    );
    expect(listNames(upcomingEvents)).toEqual(['Émile', 'Zoe', 'Ana']);
  });

  test('holds a one-off date inside the window', () => {
    expect(buildLists(createImportantDate('2027-01-20', false)).upcomingEvents.count).toBe(1);
  });

  test('omits a yearly date that starts in a later year', () => {
    expect(buildLists(createImportantDate('2028-01-20', true)).upcomingEvents.count).toBe(0);
  });

  test('is rebuilt for a changed window', () => {
    const data = createAppData({ people: [buildPerson(createBirthday('Ana', 21))] });
    buildTodayLists(data, TODAY);
    const settings = { ...data.settings, upcomingWindowDays: 7 as const };
    expect(buildTodayLists({ ...data, settings }, TODAY).upcomingEvents.count).toBe(0);
  });
});

describe('missedBirthdays', () => {
  test('holds birthdays of the last three days, oldest first', () => {
    const { missedBirthdays } = buildLists(
      ...[11, 10, 8, 7].map((day) => createBirthday(`Day ${day}`, day)),
    );
    expect(listNames(missedBirthdays)).toEqual(['Day 8', 'Day 10']);
  });

  test('reaches into the previous year', () => {
    const data = createAppData({ people: [buildPerson(createBirthday('Ana', 31, 12))] });
    expect(buildTodayLists(data, '2027-01-02').missedBirthdays.firstItems[0]?.date).toBe(
      '2026-12-31',
    );
  });

  test.each([
    ['2027-01-08', 1],
    ['2027-01-09', 0],
    ['2027-01-11', 0],
    ['2027-01-12', 1],
  ])('with a birthday on 9 January and a contact on %s has count %i', (date, expectedCount) => {
    const person = buildPerson(createBirthday('Ana', 9));
    const moments = [buildMoment({ personId: person.id, date })];
    const lists = buildTodayLists(createAppData({ people: [person], moments }), TODAY);
    expect(lists.missedBirthdays.count).toBe(expectedCount);
  });

  test('omits a deceased person', () => {
    expect(
      buildLists({ ...createBirthday('Ana', 10), isDeceased: true }).missedBirthdays.count,
    ).toBe(0);
  });
});

describe('dueFollowUps', () => {
  test('holds follow-ups that are due today or earlier, oldest first', () => {
    const { dueFollowUps } = buildLists(
      createFollowUp('Today', TODAY),
      createFollowUp('Tomorrow', '2027-01-12'),
      createFollowUp('Undated', null),
      createFollowUp('Past', '2026-12-01'),
    );
    expect(listNames(dueFollowUps)).toEqual(['Past', 'Today']);
  });

  test('omits a deceased person', () => {
    expect(
      buildLists({ ...createFollowUp('Ana', TODAY), isDeceased: true }).dueFollowUps.count,
    ).toBe(0);
  });
});

describe('overduePeople', () => {
  test('starts on the day after the due day', () => {
    const { overduePeople } = buildLists(
      { name: 'Day 30', lastContactAt: '2026-12-12' },
      { name: 'Day 31', lastContactAt: '2026-12-11' },
    );
    expect(listNames(overduePeople)).toEqual(['Day 31']);
  });

  test('is ordered by days overdue and then by name', () => {
    const { overduePeople } = buildLists(
      { name: 'Ben', lastContactAt: '2026-12-01' },
      { name: 'Ana', lastContactAt: '2026-12-01' },
      { name: 'Zoe', lastContactAt: '2026-12-20', contactIntervalDays: 7 },
    );
    expect(listNames(overduePeople)).toEqual(['Zoe', 'Ana', 'Ben']);
  });

  test.each([
    { isDeceased: true },
    { isContactReminderDisabled: true },
    { snoozedUntil: '2027-01-12' },
  ])('omits a person with %j', (fields) => {
    expect(buildLists({ lastContactAt: '2026-01-01', ...fields }).overduePeople.count).toBe(0);
  });
});

test('an archived person is in no list', () => {
  const fields = { isArchived: true, lastContactAt: '2026-01-01', ...createFollowUp('Ana', TODAY) };
  const lists = buildLists(
    ...[10, 11, 12].map((day) => ({ ...fields, ...createBirthday('Ana', day) })),
  );
  expect(lists).toMatchObject({
    todayEvents: { count: 0 },
    missedBirthdays: { count: 0 },
    dueFollowUps: { count: 0 },
    upcomingEvents: { count: 0 },
    overduePeople: { count: 0 },
  });
});
