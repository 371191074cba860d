import { BUILT_IN_CIRCLES, type Circle, createCircle } from '../../src/domain/circles/circle';
import { type AppData, createAppData } from '../../src/domain/data/appData';
import { addDays, type CalendarDate, type Timestamp } from '../../src/domain/dates/calendarDate';
import { type Moment, MOMENT_KINDS } from '../../src/domain/moments/moment';
import { createPerson, type Person, type PersonFields } from '../../src/domain/people/person';
import * as words from './largeDatasetWords';
import { createSeededRandom, type SeededRandom } from './seededRandom';

export interface LargeDatasetOptions {
  personCount: number;
  momentCount: number;
  seed: number;
  today: CalendarDate;
}

interface Context {
  random: SeededRandom;
  today: CalendarDate;
  /** Newest first, starting with yesterday. */
  pastDates: readonly CalendarDate[];
}

const HISTORY_DAY_COUNT = 6 * 365;

/** With 5,000 people, this gives the first person about 3% of all moments, and most people a few. */
const MOMENTS_PER_PERSON_SKEW = 2.5;

/** Returns invented, valid records. The same options give the same records. */
export function createLargeDataset(options: LargeDatasetOptions): AppData {
  const { personCount, momentCount, seed, today } = options;
  const pastDates = createList(HISTORY_DAY_COUNT, (index) => addDays(today, -index - 1));
  const context = { random: createSeededRandom(seed), today, pastDates };
  const circles = createCircles(context);
  const people = createList(personCount, (index) => createRandomPerson(context, circles, index));
  const moments = createList(momentCount, () => createRandomMoment(context, people));
  return createAppData({ people, moments, circles });
}

function createCircles({ random, today }: Context): Circle[] {
  const circles = [...BUILT_IN_CIRCLES];
  for (const name of words.CIRCLE_NAMES) {
    const updatedAt = toTimestamp(addDays(today, -1));
    circles.push(createCircle(circles, { id: random.createId(), name, updatedAt }));
  }
  return circles;
}

function createRandomPerson(context: Context, circles: readonly Circle[], index: number): Person {
  const { random, pastDates } = context;
  const [city = null, country = null] = random.getBoolean(0.85)
    ? random.pickItem(words.LOCATIONS, 2)
    : [];
  const phoneNumber = `+44 7700 ${String(900_000 + index)}`;
  const fields: Partial<PersonFields> = {
    name: createName(random),
    nickname: random.getBoolean(0.1) ? random.pickItem(words.LATIN_NAMES.givenNames) : null,
    city,
    country,
    howMet: random.getBoolean(0.5) ? random.pickItem(words.HOW_MET_TEXTS) : null,
    notes: random.getBoolean(0.6) ? createNote(random, 60) : null,
    interests: pickDistinctItems(random, words.INTERESTS, 4),
    circleIds: pickDistinctItems(random, circles, 2).map(({ id }) => id),
    phones: random.getBoolean(0.8) ? [{ label: 'Mobile', value: phoneNumber }] : [],
    emails: random.getBoolean(0.6) ? [{ label: 'Home', value: `friend${index}@example.com` }] : [],
    contactIntervalDays: random.getBoolean(0.3) ? random.pickItem([7, 14, 60, 90, 365]) : null,
    isContactReminderDisabled: random.getBoolean(0.2),
    isArchived: random.getBoolean(0.02),
    ...createBirthday(random),
    ...createOptionalLists(context),
  };
  return createPerson(random.createId(), fields, toTimestamp(random.pickItem(pastDates)));
}

function createName(random: SeededRandom): string {
  const group = random.getBoolean(0.12)
    ? random.pickItem(words.NON_LATIN_NAMES)
    : words.LATIN_NAMES;
  const givenName = random.pickItem(group.givenNames);
  const familyName = random.pickItem(group.familyNames);
  return group.isFamilyNameFirst ? familyName + givenName : `${givenName} ${familyName}`;
}

function createBirthday(random: SeededRandom): Partial<PersonFields> {
  if (random.getBoolean(0.3)) return {};
  return {
    birthDay: random.getInteger(1, 28),
    birthMonth: random.getInteger(1, 12),
    birthYear: random.getBoolean(0.7) ? random.getInteger(1940, 2010) : null,
  };
}

function createOptionalLists({ random, today, pastDates }: Context): Partial<PersonFields> {
  const id = random.createId();
  const date = random.pickItem(pastDates);
  const dueDate = addDays(today, random.getInteger(-3, 120));
  return {
    importantDates: random.getBoolean(0.15)
      ? [{ id, label: 'Anniversary', date, yearly: true }]
      : [],
    followUps: random.getBoolean(0.02) ? [{ id, text: 'Ask how the move went', dueDate }] : [],
    giftIdeas: random.getBoolean(0.1) ? [{ id, title: 'Concert tickets' }] : [],
    sizes: random.getBoolean(0.1) ? [{ label: 'Shoes', value: 'EU 40' }] : [],
  };
}

function createRandomMoment({ random, pastDates }: Context, people: readonly Person[]): Moment {
  const date = random.pickItem(pastDates, 2);
  const timestamp = toTimestamp(date);
  return {
    id: random.createId(),
    personId: random.pickItem(people, MOMENTS_PER_PERSON_SKEW).id,
    date,
    title: random.pickItem(words.MOMENT_TITLES),
    kind: random.pickItem(MOMENT_KINDS),
    note: random.getBoolean(0.4) ? createNote(random, 12) : null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Most notes have one or two sentences, and a few approach `maxSentenceCount`. */
function createNote(random: SeededRandom, maxSentenceCount: number): string {
  const sentenceCount = 1 + Math.floor(random.getFraction() ** 6 * maxSentenceCount);
  const sentences = random.getBoolean(0.05) ? words.NON_LATIN_NOTE_SENTENCES : words.NOTE_SENTENCES;
  return createList(sentenceCount, () => random.pickItem(sentences)).join(' ');
}

function pickDistinctItems<Item>(
  random: SeededRandom,
  items: readonly Item[],
  maxCount: number,
): Item[] {
  return [...new Set(createList(random.getInteger(0, maxCount), () => random.pickItem(items)))];
}

function createList<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index));
}

function toTimestamp(date: CalendarDate): Timestamp {
  return `${date}T12:00:00.000Z`;
}
