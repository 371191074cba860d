import { BUILT_IN_CIRCLES, createCircle } from '../../src/domain/circles/circle';
import { type AppData, createAppData } from '../../src/domain/data/appData';
import { addDays, type CalendarDate, getDateParts } from '../../src/domain/dates/calendarDate';
import type { Moment, MomentKind } from '../../src/domain/moments/moment';
import { createPerson, type Person, type PersonFields } from '../../src/domain/people/person';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import { SAMPLE_PEOPLE, type SamplePerson } from './samplePeople';

type SampleMoment = [name: string, inDays: number, kind: MomentKind, title: string, note?: string];

const SAMPLE_MOMENTS: SampleMoment[] = [
  ['Tomás Ferreira', 40, 'Meeting', 'Fado night in Alfama'],
  ['Tomás Ferreira', -21, 'Call', 'Long catch-up', 'He starts at the new studio in February.'],
  ['Tomás Ferreira', -100, 'Trip', 'Climbing in Sintra', 'Rained all weekend. Worth it.'],
  ['Tomás Ferreira', -244, 'Milestone', 'Moved to Lisbon'],
  ['Tomás Ferreira', -420, 'Message', 'Sent him the sourdough recipe'],
  ['Tomás Ferreira', -500, 'Other', 'Lent him The Book of Disquiet'],
  ['Louis Martin', -1100, 'Meeting', 'Dinner by the Saône'],
  ['Anaïs Dubois', -425, 'Meeting', 'Pottery market'],
  ['Camille Roux', -210, 'Meeting', 'Picnic in the park'],
  ['Jonas Weber', -54, 'Call', 'Talked about the move', 'The flat in Neukölln fell through.'],
  ['Grace Whitfield', -900, 'Meeting', 'Last Sunday lunch in York'],
];

/** Returns about 40 invented people who between them show every state of the screens. */
export function createSampleDataset(today: CalendarDate): AppData {
  const createdAt = new Date(`${addDays(today, -1200)}T12:00`).toISOString();
  const timestamps = { createdAt, updatedAt: createdAt };
  const people = SAMPLE_PEOPLE.map((sample, index) =>
    createSamplePerson(sample, index, today, createdAt),
  );
  const moments = SAMPLE_MOMENTS.map(([name, inDays, kind, title, note = null], index): Moment => ({
    id: `moment-${index}`,
    personId: `person-${SAMPLE_PEOPLE.findIndex((sample) => sample.name === name)}`,
    date: addDays(today, inDays),
    kind,
    title,
    note,
    ...timestamps,
  }));
  const bookClub = createCircle(BUILT_IN_CIRCLES, {
    id: 'book-club',
    name: 'Book club',
    updatedAt: createdAt,
  });
  const tripDates = { startDate: addDays(today, 25), endDate: addDays(today, 29) };

  return createAppData({
    people,
    moments,
    circles: [...BUILT_IN_CIRCLES, bookClub],
    trips: [{ id: 'trip-0', city: 'Lyon', country: 'France', ...tripDates, ...timestamps }],
    settings: { ...DEFAULT_SETTINGS, homeCity: 'London', homeCountry: 'United Kingdom' },
  });
}

function createSamplePerson(
  { birthday, talkedDaysAgo, ...fields }: SamplePerson,
  index: number,
  today: CalendarDate,
  createdAt: string,
): Person {
  const lastContactAt = addDays(today, -(talkedDaysAgo ?? 4 + (index % 24)));
  const datedFields = {
    ...getBirthdayFields(birthday, today),
    ...getDatedFields(fields.name, today),
  };
  return createPerson(`person-${index}`, { lastContactAt, ...datedFields, ...fields }, createdAt);
}

function getBirthdayFields(
  birthday: SamplePerson['birthday'],
  today: CalendarDate,
): Partial<PersonFields> {
  if (!birthday) return {};
  const { year, month, day } = getDateParts(addDays(today, birthday.inDays));
  const isLeapDay = month === 2 && day === 29;
  const birthYear = birthday.turning && !isLeapDay ? year - birthday.turning : null;
  return { birthDay: day, birthMonth: month, birthYear };
}

function getDatedFields(name: string, today: CalendarDate): Partial<PersonFields> {
  if (name === 'Amara Okafor') {
    return {
      importantDates: [
        { id: 'date-2', label: 'Anniversary', date: addDays(today, 8), yearly: true },
      ],
    };
  }
  if (name === 'Arjun Mehta') {
    return {
      followUps: [{ id: 'follow-up-2', text: 'Ask how the interview went', dueDate: today }],
    };
  }
  return {};
}
