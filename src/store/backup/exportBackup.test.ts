import { createFakeJpeg } from '../../../test/fakes/fakePhotos';
import { buildMoment, buildPerson, NOW } from '../../../test/fixtures/records';
import { createTestStore } from '../../../test/support/testStore';
import { InsufficientStorageError } from '../../domain/backup/backupErrors';
import { TaskCancelledError } from '../../domain/tasks/taskRunner';
import { addPerson } from '../actions/people';
import { updateDeviceState } from '../changes';
import { saveBackup, shareBackup } from './deliverBackup';
import { exportBackup } from './exportBackup';

let store;
let fileStorage;
beforeEach(async () => {
  store = await createTestStore({
    people: [buildPerson({ id: 'mara', name: 'Mara', photoUri: 'mara.jpg' }), buildPerson()],
    moments: [buildMoment({ personId: 'mara' })],
  });
  fileStorage = store.services.fileStorage;
  fileStorage.files.set('photos/mara.jpg', createFakeJpeg('mara'));
});

test('exportBackup writes plain JSON with embedded photos', async () => {
  const { file } = await exportBackup(store);
  expect(JSON.parse(await fileStorage.readText(file))).toMatchObject({
    format: 'relationship-keeper-backup',
    schemaVersion: 1,
    exportedAt: NOW,
    people: [{ name: 'Mara', photoData: '/9j/4G1hcmH/2Q==' }, { photoData: null }],
  });
});

test('exportBackup reports what the file holds', async () => {
  expect((await exportBackup(store)).contents).toEqual({
    personCount: 2,
    photoCount: 1,
    momentCount: 1,
    circleCount: 3,
    tripCount: 0,
  });
});

test('exportBackup leaves out and reports a missing photo file', async () => {
  fileStorage.files.delete('photos/mara.jpg');
  expect(await exportBackup(store)).toMatchObject({
    contents: { photoCount: 0 },
    warnings: [{ kind: 'missingPhoto', personName: 'Mara' }],
  });
});

test('exportBackup never holds all photos in one write', async () => {
  const people = Array.from({ length: 10 }, () => buildPerson({ photoUri: 'large.jpg' }));
  store = await createTestStore({ people });
  fileStorage = store.services.fileStorage;
  fileStorage.files.set('photos/large.jpg', createFakeJpeg('x'.repeat(100_000)));
  const byteCounts = [];
  interceptWrites((bytes) => {
    byteCounts.push(bytes.length);
    return bytes;
  });
  await exportBackup(store);
  expect(Math.max(...byteCounts)).toBeLessThan(140_000);
});

test('exportBackup rejects and deletes a file that does not read back', async () => {
  interceptWrites((bytes) => bytes.subarray(0, -10));
  await expect(exportBackup(store)).rejects.toThrow('It ends too early');
  expect(await fileStorage.listFileNames('cache')).toEqual([]);
});

test('exportBackup rejects when free space is too low', async () => {
  fileStorage.getAvailableByteCount = async () => 1000;
  await expect(exportBackup(store)).rejects.toBeInstanceOf(InsufficientStorageError);
});

test('a cancelled export leaves no file', async () => {
  const exporting = exportBackup(store, { signal: AbortSignal.abort() });
  await expect(exporting).rejects.toBeInstanceOf(TaskCancelledError);
  expect(await fileStorage.listFileNames('cache')).toEqual([]);
});

test('exportBackup deletes the file of an earlier export', async () => {
  fileStorage.files.set('cache/keeper-backup-2026-12-01.json', new Uint8Array(1));
  await exportBackup(store);
  expect(await fileStorage.listFileNames('cache')).toEqual(['keeper-backup-2027-01-11.json']);
});

test('shareBackup records the export as shared', async () => {
  await shareBackup(store, await exportBackup(store));
  expect(store.state.deviceState.lastExport).toEqual({
    exportedAt: NOW,
    method: 'shared',
    personCount: 2,
  });
});

test('sharing a backup that was saved keeps it recorded as saved', async () => {
  const backup = await exportBackup(store);
  await saveBackup(store, backup);
  await shareBackup(store, backup);
  expect(store.state.deviceState.lastExport.method).toBe('saved');
});

test('a cancelled saveBackup records no export', async () => {
  store.services.fileSharing.isSaveCancelled = true;
  await saveBackup(store, await exportBackup(store));
  expect(store.state.deviceState.lastExport).toBeNull();
});

test('saveBackup marks earlier changes as exported', async () => {
  updateDeviceState(store, { firstUnexportedChangeAt: '2026-01-01T00:00:00.000Z' });
  await saveBackup(store, await exportBackup(store));
  expect(store.state.deviceState.firstUnexportedChangeAt).toBeNull();
});

test('a change made after the file was written stays unexported', async () => {
  const backup = await exportBackup(store);
  addPerson(store, { name: 'Noé' });
  await saveBackup(store, backup);
  expect(store.state.deviceState.firstUnexportedChangeAt).toBe(NOW);
});

function interceptWrites(transformBytes: (bytes: Uint8Array) => Uint8Array): void {
  const { openWriter } = fileStorage;
  fileStorage.openWriter = async (file) => {
    const writer = await openWriter(file);
    return { ...writer, write: (bytes) => writer.write(transformBytes(bytes)) };
  };
}
