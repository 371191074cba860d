import * as v from 'valibot';

import { createFakeFileStorage } from '../../../test/fakes/fakeFileStorage';
import { createFakeKeyValueStorage } from '../../../test/fakes/fakeKeyValueStorage';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import fixture from '../../../test/fixtures/files/stored-data-v1.json';
import { startPersistentStore } from '../../../test/support/persistentStore';
import { circleSchema } from '../../domain/circles/circle';
import { type AppRecords, toAppRecords } from '../../domain/data/appData';
import { momentSchema } from '../../domain/moments/moment';
import { personSchema } from '../../domain/people/person';
import { settingsSchema } from '../../domain/settings/settings';
import { tripSchema } from '../../domain/trips/trip';
import { listSnapshots } from '../snapshots/listSnapshots';
import { readSnapshotRecords } from '../snapshots/snapshotRecords';
import type { Store } from '../store';

// The fixture is what schemaVersion 1 writes to a device. Every later release must open it.

const recordsSchema = v.object({
  people: v.array(personSchema),
  moments: v.array(momentSchema),
  circles: v.array(circleSchema),
  trips: v.array(tripSchema),
  settings: settingsSchema,
});

let store: Store;
let records: AppRecords;

beforeAll(async () => {
  jest.useFakeTimers();
  const files = Object.entries(fixture.files).map(
    ([path, text]) => [path, new TextEncoder().encode(text)] as const,
  );
  store = await startPersistentStore(
    createFakeServices({
      keyValueStorage: createFakeKeyValueStorage(new Map(Object.entries(fixture.values))),
      fileStorage: createFakeFileStorage(new Map(files)),
    }),
  );
  records = toAppRecords(store.state.data);
});

test('the fixture opens with its records', () => {
  expect(records).toMatchObject({
    people: [{ name: 'Inês Almeida', notes: 'Two\nlines 🎉', circleIds: ['family', 'circle-1'] }],
    moments: [{ title: 'Talked' }, { title: 'Coffee' }],
    circles: [{ id: 'family' }, { id: 'close-friends' }, { id: 'work' }, { name: 'Book club' }],
    trips: [{ city: 'Lyon' }],
    settings: { defaultContactIntervalDays: 45 },
  });
});

// Validation fills in a missing field. Start-up does not, so a new field needs a migration.
test('the opened records have every field of the current schemas', () => {
  expect(records).toEqual(v.parse(recordsSchema, records));
});

test('the stored person has a value in every field', () => {
  const [person] = JSON.parse(fixture.values['people:1']);

  const emptyFields = Object.entries(person).filter(
    ([, value]) => !value || (Array.isArray(value) && value.length === 0),
  );

  expect(emptyFields).toEqual([]);
});

test('the fixture opens with its device state', () => {
  expect(store.state.deviceState).toMatchObject({
    lastExport: { exportedAt: '2026-12-31T10:00:00.000Z', method: 'saved', personCount: 1 },
    firstUnexportedChangeAt: '2027-01-10T18:30:00.000Z',
    backupReminderDismissedAt: '2026-11-01T08:00:00.000Z',
    hasOfferedNotifications: true,
    pendingContactAttempt: { attempt: { channel: 'call', date: '2027-01-10' }, hasLeftApp: true },
  });
});

test('the snapshot in the fixture holds the same data', async () => {
  const snapshots = await listSnapshots(store);

  const contents = snapshots.map((snapshot) =>
    readSnapshotRecords(store.services.fileStorage, snapshot),
  );

  expect(await Promise.all(contents)).toEqual([store.state.data]);
});
