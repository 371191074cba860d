import { type AppData, type AppRecords, toAppRecords } from '../../src/domain/data/appData';
import { MANIFEST_KEY, parseManifest } from '../../src/store/persistence/manifest';
import { listPhotoNames } from '../../src/store/photos/listPhotoNames';
import { listSnapshots } from '../../src/store/snapshots/listSnapshots';
import { readSnapshotRecords } from '../../src/store/snapshots/snapshotRecords';
import type { Store } from '../../src/store/store';
import type { FakeServices } from '../fakes/fakeServices';
import { advanceTime, listFiles } from '../support/persistentStore';
import type { FaultInjector } from './faultInjector';

/** Runs `action` until it settles or the process crashes. A rejection is an allowed outcome. */
export async function runAction(injector: FaultInjector, action: () => unknown): Promise<void> {
  let isSettled = false;
  void Promise.allSettled([(async () => action())()]).then(() => (isSettled = true));
  do await advanceTime(1);
  while (!isSettled && !injector.hasCrashed);
}

/**
 * Returns the records with each `photoUri` replaced by the file's content, because photo names are
 * generated. Throws when a referenced photo is missing.
 */
export function resolvePhotoContents(data: AppData, { fileStorage }: FakeServices): AppRecords {
  const records = toAppRecords(data);
  const people = records.people.map((person) => {
    if (!person.photoUri) return person;
    const bytes = fileStorage.files.get(`photos/${person.photoUri}`);
    if (!bytes) throw new Error(`The photo of ${person.name} is missing: ${person.photoUri}`);
    return { ...person, photoUri: new TextDecoder().decode(bytes) };
  });
  return {
    ...records,
    people,
    moments: [...records.moments].sort((first, second) => (first.id < second.id ? -1 : 1)),
  };
}

/** Checks what must hold after any start, whatever happened before it. */
export async function expectConsistentStorage(store: Store, services: FakeServices): Promise<void> {
  expect(store.state.loadStatus).toBe('ready');
  expect(await listFiles(store, 'photos')).toEqual(listPhotoNames(store.state.data).sort());

  const { values } = services.keyValueStorage;
  const manifestText = values.get(MANIFEST_KEY);
  const referencedKeys = manifestText
    ? [MANIFEST_KEY, ...Object.values(parseManifest(manifestText).pageKeys).flat()]
    : [];
  expect([...values.keys()].sort()).toEqual(referencedKeys.sort());

  const fileNames = [
    ...(await listFiles(store, 'photos')),
    ...(await listFiles(store, 'snapshots')),
  ];
  for (const snapshot of await listSnapshots(store)) {
    const data = await readSnapshotRecords(services.fileStorage, snapshot);
    expect(data.people.size).toBe(snapshot.personCount);
    expect(fileNames).toEqual(expect.arrayContaining(listPhotoNames(data)));
  }
}
