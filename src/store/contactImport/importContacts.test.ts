import { buildImportedContact } from '../../../test/fixtures/importedContacts';
import { buildPerson } from '../../../test/fixtures/records';
import { listFiles, listPersonNames } from '../../../test/support/persistentStore';
import { createTestStore } from '../../../test/support/testStore';
import type { ContactDraft } from '../../domain/contactImport/contactDraft';
import { DEFAULT_IMPORT_BATCH } from '../../domain/contactMatching/importBatch';
import { matchContacts } from '../../domain/contactMatching/matchContacts';
import { TaskCancelledError, type TaskOptions } from '../../domain/tasks/taskRunner';
import { addPerson } from '../actions/people';
import { readSnapshots } from '../snapshots/listSnapshots';
import type { Store } from '../store';
import { importContacts } from './importContacts';

const JPEG_PHOTO = { base64: '/9j/4AAQ/9k=' };
const TEXT_PHOTO = { base64: 'bm90IGFuIGltYWdl' };

async function importDrafts(store: Store, drafts: ContactDraft[], options?: TaskOptions) {
  const entries = await matchContacts(
    drafts.map(buildImportedContact),
    store.state.data.people.values(),
  );
  return importContacts(store, entries, DEFAULT_IMPORT_BATCH, options);
}

test('an undecodable photo is reported, and the other photos are saved', async () => {
  const store = await createTestStore();
  const summary = await importDrafts(store, [
    { name: 'Ada', photo: TEXT_PHOTO },
    { name: 'Ben', photo: JPEG_PHOTO },
  ]);
  expect(summary).toMatchObject({
    addedCount: 2,
    photoCount: 1,
    issues: [{ subject: 'Ada', reason: 'The photo was left out: it couldn’t be opened or saved' }],
  });
});

test('embedded photos leave no file in the cache', async () => {
  const store = await createTestStore();
  await importDrafts(store, [{ name: 'Ada', photo: TEXT_PHOTO }, { photo: JPEG_PHOTO }]);
  expect(await listFiles(store, 'cache')).toEqual([]);
});

test('a person who has a photo keeps it', async () => {
  const store = await createTestStore({
    people: [buildPerson({ id: 'mara', photoUri: 'own.jpg' })],
  });
  await importDrafts(store, [{ photo: JPEG_PHOTO }]);
  expect(store.state.data.people.get('mara')?.photoUri).toBe('own.jpg');
});

test('a snapshot holds the data from before the import', async () => {
  const store = await createTestStore({ people: [buildPerson()] });
  await importDrafts(store, [{ name: 'Ada' }]);
  expect(await readSnapshots(store.services.fileStorage)).toMatchObject([
    { reason: 'beforeImport', personCount: 1 },
  ]);
});

test('a cancelled import leaves no person and no photo', async () => {
  const store = await createTestStore();
  const result = importDrafts(store, [{ photo: JPEG_PHOTO }], { signal: AbortSignal.abort() });
  await expect(result).rejects.toThrow(TaskCancelledError);
  expect([listPersonNames(store), await listFiles(store, 'photos')]).toEqual([[], []]);
});

test('a change that is made while the import runs is kept', async () => {
  const store = await createTestStore();
  const onProgress = (fraction: number) => {
    if (fraction === 1 && store.state.data.people.size === 0) addPerson(store, { name: 'Ben' });
  };
  await importDrafts(store, [{ name: 'Ada' }], { onProgress });
  expect(listPersonNames(store)).toEqual(['Ben', 'Ada']);
});
