import { buildMoment, buildPerson, TODAY } from '../../../test/fixtures/records';
import { createAppData } from '../data/appData';
import { addDays, getDateParts } from '../dates/calendarDate';
import type { Person } from '../people/person';
import { DEFAULT_SETTINGS, type Settings } from '../settings/settings';
import { planNotifications } from './planNotifications';

const BIRTHDAY = { birthDay: 20, birthMonth: 1, birthYear: 1990 };
const WITH_REMINDERS = { isContactReminderDisabled: false };
const ANNIVERSARY = { id: 'date', label: 'Anniversary', date: '2019-01-20', yearly: true };

function createPlan(
  people: Partial<Person>[],
  settings: Partial<Settings> = {},
  startDate = TODAY,
) {
  const data = createAppData({
    people: people.map((fields) => buildPerson({ isContactReminderDisabled: true, ...fields })),
    settings: { ...DEFAULT_SETTINGS, advanceNoticeDays: 0, ...settings },
  });
  return planNotifications(data, TODAY, startDate);
}

function listTitles(...parameters: Parameters<typeof createPlan>) {
  return createPlan(...parameters).digests.map(({ date, title }) => `${date} ${title}`);
}

function createFollowUp(dueDate: string | null): Partial<Person> {
  return { followUps: [{ id: 'follow-up', text: 'Ask about the move', dueDate }] };
}

function createBirthdayIn(dayCount: number): Partial<Person> {
  const { month, day } = getDateParts(addDays(TODAY, dayCount));
  return { birthDay: day, birthMonth: month };
}

function createList<Item>(length: number, createItem: (index: number) => Item) {
  return Array.from({ length }, (_, index) => createItem(index));
}

describe('reminders', () => {
  test.each([
    ['a birthday with a year', BIRTHDAY, 'Mara Test turns 37 today'],
    [
      'a birthday without a year',
      { ...BIRTHDAY, birthYear: null },
      'Mara Test’s birthday is today',
    ],
    [
      'a deceased person',
      { ...BIRTHDAY, isDeceased: true },
      'Mara Test would have turned 37 today',
    ],
    ['an important date', { importantDates: [ANNIVERSARY] }, 'Mara Test: Anniversary today'],
    ['a dated follow-up', createFollowUp('2027-01-20'), 'Mara Test: Ask about the move'],
    [
      'a newly overdue person',
      { ...WITH_REMINDERS, lastContactAt: '2026-12-20' },
      'Time to catch up with Mara Test',
    ],
  ])('%s gives one digest on its day', (_condition, person, expectedTitle) => {
    expect(listTitles([person])).toEqual([`2027-01-20 ${expectedTitle}`]);
  });

  test.each([
    ['an undated follow-up', createFollowUp(null)],
    ['a past follow-up', createFollowUp('2027-01-10')],
    ['a person who is already overdue', { ...WITH_REMINDERS, lastContactAt: '2026-01-01' }],
    [
      'an archived person',
      { ...WITH_REMINDERS, ...BIRTHDAY, ...createFollowUp(TODAY), isArchived: true },
    ],
    [
      'a deceased person without dates',
      { ...WITH_REMINDERS, ...createFollowUp(TODAY), isDeceased: true },
    ],
  ])('%s gives no digest', (_condition, person) => {
    expect(listTitles([person])).toEqual([]);
  });

  test('a snoozed person is announced on the day the snooze ends', () => {
    const person = { ...WITH_REMINDERS, lastContactAt: '2026-01-01', snoozedUntil: '2027-01-18' };
    expect(listTitles([person])).toEqual(['2027-01-18 Time to catch up with Mara Test']);
  });

  test('a planned meeting postpones the overdue day', () => {
    const person = buildPerson({ lastContactAt: '2026-12-20' });
    const moments = [buildMoment({ personId: person.id, date: '2027-01-15' })];
    const { digests } = planNotifications(createAppData({ people: [person], moments }), TODAY);
    expect(digests.map(({ date }) => date)).toEqual(['2027-02-15']);
  });

  test('a day before startDate gives no digest', () => {
    expect(listTitles([BIRTHDAY], {}, '2027-01-21')).toEqual([]);
  });
});

describe('advance notice', () => {
  test.each([
    [1, '2027-01-19 Mara Test turns 37 tomorrow'],
    [3, '2027-01-17 Mara Test turns 37 in 3 days'],
    [7, '2027-01-13 Mara Test turns 37 in 7 days'],
  ] as const)('of %i days adds "%s"', (advanceNoticeDays, expectedTitle) => {
    expect(listTitles([BIRTHDAY], { advanceNoticeDays })).toEqual([
      expectedTitle,
      '2027-01-20 Mara Test turns 37 today',
    ]);
  });

  test('covers important dates', () => {
    const [title] = listTitles([{ importantDates: [ANNIVERSARY] }], { advanceNoticeDays: 3 });
    expect(title).toBe('2027-01-17 Mara Test: Anniversary in 3 days');
  });

  test('is not given for a deceased person', () => {
    expect(listTitles([{ ...BIRTHDAY, isDeceased: true }], { advanceNoticeDays: 3 })).toHaveLength(
      1,
    );
  });
});

describe('digest', () => {
  const ana = { id: 'ana', name: 'Ana', ...BIRTHDAY };
  const ben = { id: 'ben', name: 'Ben', ...createFollowUp('2027-01-20') };

  test('about several people starts with the birthday and has no personId', () => {
    expect(createPlan([ben, ana]).digests).toEqual([
      {
        date: '2027-01-20',
        title: 'Ana turns 37 today',
        body: 'Ben: Ask about the move',
        personId: null,
      },
    ]);
  });

  test('with several reminders about one person has their personId', () => {
    expect(createPlan([{ ...ana, importantDates: [ANNIVERSARY] }]).digests[0]?.personId).toBe(
      'ana',
    );
  });

  test('with hidden names holds counts only', () => {
    expect(createPlan([ana, ben], { areNotificationNamesHidden: true }).digests).toMatchObject([
      { title: '1 birthday today', body: '1 follow-up due' },
    ]);
  });

  test.each([
    [3, 'Time to catch up with P0, P1 and P2'],
    [6, 'Time to catch up with P0, P1 and 4 others'],
  ])('with %i newly overdue people reads "%s"', (count, expectedTitle) => {
    const people = createList(count, (index) => ({ ...WITH_REMINDERS, name: `P${index}` }));
    expect(createPlan(people).digests[0]?.title).toBe(expectedTitle);
  });

  test('with 15 reminders ends by counting the last 6', () => {
    expect(createPlan(createList(15, () => BIRTHDAY)).digests[0]?.body).toMatch(/\nand 6 more$/);
  });
});

describe('limit', () => {
  const dailyBirthdays = createList(100, (index) => createBirthdayIn(index + 10));
  const dailyFollowUps = createList(100, (index) => createFollowUp(addDays(TODAY, index)));

  test('a plan within the limit covers a year', () => {
    expect(createPlan([BIRTHDAY])).toMatchObject({
      scheduledThrough: '2028-01-11',
      completeThrough: '2028-01-11',
    });
  });

  test('100 days of birthdays give 60 digests, through the 60th birthday', () => {
    const { digests, scheduledThrough } = createPlan(dailyBirthdays);
    expect([digests.length, scheduledThrough]).toEqual([60, '2027-03-21']);
  });

  test('only the last digest of a shortened plan asks to open the app', () => {
    const requests = createPlan(dailyBirthdays).digests.filter(({ body }) =>
      body.includes('Open Keeper'),
    );
    expect(requests.map(({ date }) => date)).toEqual(['2027-03-21']);
  });

  test('a plan of exactly 60 digests does not ask to open the app', () => {
    expect(createPlan(dailyBirthdays.slice(0, 60)).digests.at(-1)?.body).toBe(
      'Tap to open their profile.',
    );
  });

  test('a distant birthday displaces an earlier follow-up', () => {
    const plan = createPlan([...dailyFollowUps, { birthDay: 1, birthMonth: 12 }]);
    expect(plan).toMatchObject({ scheduledThrough: '2027-12-01', completeThrough: '2027-03-10' });
  });

  test('distant birthdays do not displace a follow-up of this month', () => {
    const [title] = listTitles([...dailyBirthdays, createFollowUp('2027-01-12')]);
    expect(title).toBe('2027-01-12 Mara Test: Ask about the move');
  });
});
