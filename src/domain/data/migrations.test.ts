import { SCHEMA_VERSION } from '../settings/settings';
import { migrateRecords, type Migration, MIGRATIONS, NewerSchemaVersionError } from './migrations';

const RECORDS = { people: [], moments: [], circles: [], trips: [], settings: {} };

const migrations = ['to 2', 'to 3', 'to 4'].map((label): Migration => (records) => ({
  ...records,
  people: [...records.people, label],
}));

test('MIGRATIONS has one entry for each version before SCHEMA_VERSION', () => {
  expect(MIGRATIONS).toHaveLength(SCHEMA_VERSION - 1);
});

test('migrateRecords applies the migrations after fromVersion, in order', () => {
  expect(migrateRecords(RECORDS, 2, migrations).people).toEqual(['to 3', 'to 4']);
});

test('migrateRecords returns records of the current version unchanged', () => {
  expect(migrateRecords(RECORDS, SCHEMA_VERSION)).toBe(RECORDS);
});

test('migrateRecords throws for a newer version', () => {
  expect(() => migrateRecords(RECORDS, SCHEMA_VERSION + 1)).toThrow(NewerSchemaVersionError);
});

test.each([0, 1.5, NaN])('migrateRecords throws for fromVersion %p', (fromVersion) => {
  expect(() => migrateRecords(RECORDS, fromVersion)).toThrow('must be a positive integer');
});
