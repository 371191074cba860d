import { buildBackupText } from '../../../test/fixtures/backupFiles';
import { buildMoment, buildPerson } from '../../../test/fixtures/records';
import { stageContent } from '../../../test/support/stageContent';
import { createTestStore } from '../../../test/support/testStore';
import { TaskCancelledError } from '../../domain/tasks/taskRunner';
import { importBackup } from './importBackup';
import { previewImport } from './previewImport';

const PHOTO_DATA = '/9j/4G1hcmH/2Q==';
const LATER = '2027-06-01T00:00:00.000Z';
const unchanged = buildPerson({ name: 'Unchanged', photoUri: 'local.jpg' });
const renamed = buildPerson({ name: 'Old name' });
const localOnly = buildPerson({ name: 'Local only' });
const backupText = buildBackupText({
  people: [
    { ...unchanged, photoData: PHOTO_DATA },
    { ...renamed, name: 'New name', updatedAt: LATER },
    buildPerson({ name: 'Backup only' }),
  ],
});

let store;
let backup;
beforeEach(async () => {
  store = await createTestStore({
    people: [unchanged, renamed, localOnly],
    moments: [buildMoment({ personId: localOnly.id })],
  });
  backup = await stageContent(store, backupText);
});

function listNames(): string[] {
  return [...store.state.data.people.values()].map(({ name }) => name);
}

function listPhotoPaths(): string[] {
  return [...store.services.fileStorage.files.keys()].filter((path) => path.endsWith('.jpg'));
}

test('previewImport counts no removal for a merge', async () => {
  const { merge } = await previewImport(store, backup);
  expect(merge.people).toEqual({ addedCount: 1, updatedCount: 1, removedCount: 0 });
});

test('previewImport counts the local records that a replacement removes', async () => {
  expect((await previewImport(store, backup)).replace).toMatchObject({
    people: { addedCount: 1, updatedCount: 1, removedCount: 1 },
    moments: { addedCount: 0, updatedCount: 0, removedCount: 1 },
  });
});

test('a replacement leaves only the people of the backup', async () => {
  await importBackup(store, backup, 'replace');
  expect(listNames()).toEqual(['Unchanged', 'New name', 'Backup only']);
});

test('a merge keeps the people of both sides', async () => {
  await importBackup(store, backup, 'merge');
  expect(listNames()).toEqual(['Unchanged', 'New name', 'Local only', 'Backup only']);
});

test('a merge deletes the photo of a backup record that loses', async () => {
  await importBackup(store, backup, 'merge');
  expect(listPhotoPaths()).toEqual([]);
});

test('an import takes a snapshot of the data that it replaces', async () => {
  await importBackup(store, backup, 'replace');
  const { fileStorage } = store.services;
  const names = await fileStorage.listFileNames('snapshots');
  const texts = await Promise.all(
    names.map((name) => fileStorage.readText({ directory: 'snapshots', name })),
  );
  expect(texts.join()).toContain('Local only');
});

test('a cancelled import changes no data and leaves no photo', async () => {
  const { data } = store.state;
  const importing = importBackup(store, backup, 'replace', { signal: AbortSignal.abort() });
  await expect(importing).rejects.toBeInstanceOf(TaskCancelledError);
  expect(store.state.data).toBe(data);
  expect(listPhotoPaths()).toEqual([]);
});

test('an import whose write fails resolves to false and keeps the data in memory', async () => {
  store.services.keyValueStorage.setItems = () => Promise.reject(new Error('Disk full'));
  expect(await importBackup(store, backup, 'replace')).toBe(false);
  expect(listNames()).toContain('Backup only');
});
