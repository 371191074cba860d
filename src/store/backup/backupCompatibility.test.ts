import { readFileSync } from 'node:fs';

import { stageContent } from '../../../test/support/stageContent';
import { createTestStore } from '../../../test/support/testStore';
import { circleSchema } from '../../domain/circles/circle';
import { momentSchema } from '../../domain/moments/moment';
import * as personSchemas from '../../domain/people/person';
import { settingsSchema } from '../../domain/settings/settings';
import { tripSchema } from '../../domain/trips/trip';

const fixtureText = readFileSync(
  require.resolve('../../../test/fixtures/files/backup-v1.json'),
  'utf8',
);
const fixture = JSON.parse(fixtureText);
const [person] = fixture.people;

/** Returns the imported records in the file's shape, with `photoData` instead of `photoUri`. */
async function readRecords(text: string) {
  const store = await createTestStore();
  const { records } = await stageContent(store, text);
  const people = await Promise.all(
    records.people.map(async ({ photoUri: name, ...fields }) => ({
      ...fields,
      photoData:
        name && (await store.services.fileStorage.readBase64({ directory: 'cache', name })),
    })),
  );
  return { ...records, people };
}

function reverseKeys(_: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

const expectedRecords = {
  people: fixture.people.map(({ photoUri, ...fields }) => fields),
  moments: fixture.moments,
  circles: fixture.circles,
  trips: fixture.trips,
  settings: fixture.settings,
};

test.each([
  ['person', personSchemas.personSchema, person],
  ['size', personSchemas.sizeSchema, person.sizes[0]],
  ['important date', personSchemas.importantDateSchema, person.importantDates[0]],
  ['phone', personSchemas.phoneSchema, person.phones[0]],
  ['email', personSchemas.emailSchema, person.emails[0]],
  ['follow-up', personSchemas.followUpSchema, person.followUps[0]],
  ['gift idea', personSchemas.giftIdeaSchema, person.giftIdeas[0]],
  ['circle', circleSchema, fixture.circles[0]],
  ['moment', momentSchema, fixture.moments[0]],
  ['trip', tripSchema, fixture.trips[0]],
  ['settings', settingsSchema, fixture.settings],
])('the version 1 fixture has a value for every %s field', (_, schema, record) => {
  expect(Object.keys(schema.entries).filter((key) => (record[key] ?? null) === null)).toEqual([]);
});

test('the version 1 fixture imports with every value', async () => {
  expect(await readRecords(fixtureText)).toEqual(expectedRecords);
});

test.each([
  ['a byte order mark', `\ufeff${fixtureText}`],
  ['CRLF line ends', fixtureText.replaceAll('\n', '\r\n')],
  ['no indentation', JSON.stringify(fixture)],
  ['tab indentation', JSON.stringify(fixture, null, '\t')],
  ['reordered keys', JSON.stringify(fixture, reverseKeys)],
  ['escaped slashes', fixtureText.replaceAll('/', '\\/')],
  ['an unknown property', JSON.stringify({ extra: { people: [1] }, ...fixture })],
])('a backup saved again with %s imports the same', async (_, text) => {
  expect(await readRecords(text)).toEqual(expectedRecords);
});

test('a backup without any optional field imports with defaults', async () => {
  const timestamps = { createdAt: '2026-03-01T10:00:00Z', updatedAt: '2026-03-01T12:00:00+02:00' };
  const lists = { interests: [], sizes: [], importantDates: [], circleIds: ['family'] };
  const records = await readRecords(
    JSON.stringify({
      format: 'relationship-keeper-backup',
      schemaVersion: 1,
      exportedAt: '2027-01-04T09:00:00Z',
      people: [{ id: 'mara', name: 'Mara', ...lists, ...timestamps }],
      circles: [{ id: 'family', name: 'Family', color: '#f00', builtIn: true, sortOrder: 0 }],
      moments: [],
      settings: { defaultContactIntervalDays: 30, upcomingWindowDays: 7, schemaVersion: 1 },
    }),
  );
  expect(records).toMatchObject({
    people: [
      { name: 'Mara', phones: [], isArchived: false, updatedAt: '2026-03-01T10:00:00.000Z' },
    ],
    trips: [],
    settings: { upcomingWindowDays: 7, colorScheme: 'system' },
  });
});
