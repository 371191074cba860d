import { buildPerson } from '../../../test/fixtures/records';
import {
  advanceTime,
  createSeededServices,
  listFiles,
  restartStore,
  startPersistentStore,
} from '../../../test/support/persistentStore';
import { createAppData } from '../../domain/data/appData';
import { toPersonForm } from '../../domain/personForm/personForm';
import { deletePeople, updatePeople } from '../actions/people';
import { undoToastChange } from '../changes';
import { saveDraft } from '../drafts/personDrafts';
import { flushWrites } from '../persistence/flushWrites';
import { createSnapshot } from '../snapshots/createSnapshot';
import { UNDO_TIMEOUT_MS } from '../toasts';
import { savePhoto } from './savePhoto';

async function startWithPhoto() {
  const people = [buildPerson({ id: 'ana', photoUri: 'ana.jpg' })];
  const services = await createSeededServices(createAppData({ people }));
  return { services, store: await startPersistentStore(services) };
}

beforeEach(() => jest.useFakeTimers());

test('the photo of a deleted person stays until the Undo timeout', async () => {
  const { store } = await startWithPhoto();

  deletePeople(store, ['ana']);
  await advanceTime(UNDO_TIMEOUT_MS - 1);

  expect(await listFiles(store, 'photos')).toEqual(['ana.jpg']);
});

test('the photo of a deleted person is deleted after the Undo timeout', async () => {
  const { services, store } = await startWithPhoto();

  deletePeople(store, ['ana']);
  await advanceTime(UNDO_TIMEOUT_MS);

  expect([...services.fileStorage.files.keys()]).toEqual([]);
});

test('the photo stays after Undo', async () => {
  const { store } = await startWithPhoto();

  deletePeople(store, ['ana']);
  await advanceTime(1000);
  store.state.toasts.forEach((toast) => undoToastChange(store, toast));
  await advanceTime(UNDO_TIMEOUT_MS);

  expect(await listFiles(store, 'photos')).toEqual(['ana.jpg']);
});

test('the photo stays while the deletion is not persisted', async () => {
  const { services, store } = await startWithPhoto();
  services.keyValueStorage.maxTotalByteCount = 0;

  deletePeople(store, ['ana']);
  await advanceTime(UNDO_TIMEOUT_MS);

  expect(await listFiles(store, 'photos')).toEqual(['ana.jpg']);
});

test('the photo is deleted after a retry persists the deletion', async () => {
  const { services, store } = await startWithPhoto();
  services.keyValueStorage.maxTotalByteCount = 0;
  deletePeople(store, ['ana']);
  await advanceTime(UNDO_TIMEOUT_MS);

  services.keyValueStorage.maxTotalByteCount = Infinity;
  await flushWrites(store);
  await advanceTime();

  expect(await listFiles(store, 'photos')).toEqual([]);
});

test('a replaced photo is deleted', async () => {
  const { store } = await startWithPhoto();
  const photoUri = await savePhoto(store, 'file:///gallery/new.heic');

  updatePeople(store, ['ana'], () => ({ photoUri }));
  await advanceTime();

  expect(await listFiles(store, 'photos')).toEqual([photoUri]);
});

test('a photo that an editor has just saved survives a clean-up', async () => {
  const { store } = await startWithPhoto();
  const editorPhotoName = await savePhoto(store, 'file:///gallery/new.heic');

  deletePeople(store, ['ana']);
  await advanceTime(UNDO_TIMEOUT_MS);

  expect(await listFiles(store, 'photos')).toEqual([editorPhotoName]);
});

test('an orphaned photo is deleted at the next start', async () => {
  const { services, store } = await startWithPhoto();
  await savePhoto(store, 'file:///gallery/abandoned.heic');

  expect(await listFiles(await restartStore(services), 'photos')).toEqual(['ana.jpg']);
});

test('the photo of the Person Editor draft survives the next start', async () => {
  const { services, store } = await startWithPhoto();
  const photoUri = await savePhoto(store, 'file:///gallery/new.heic');
  await saveDraft(store, 'ben', toPersonForm(buildPerson({ photoUri })));

  expect(await listFiles(await restartStore(services), 'photos')).toContain(photoUri);
});

test('an unused photo that a snapshot needs moves to the snapshot directory', async () => {
  const { store } = await startWithPhoto();
  await createSnapshot(store, 'beforeImport');

  deletePeople(store, ['ana']);
  await advanceTime(UNDO_TIMEOUT_MS);

  expect(await listFiles(store, 'photos')).toEqual([]);
  expect(await listFiles(store, 'snapshots')).toContain('ana.jpg');
});
