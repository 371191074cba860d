import type { AppData } from '../../src/domain/data/appData';
import type { StorageDirectory } from '../../src/services/fileStorage';
import type { Services } from '../../src/services/services';
import { createStore } from '../../src/store/createStore';
import { startPersistence } from '../../src/store/persistence/startPersistence';
import { writeAppData } from '../../src/store/persistence/writeAppData';
import { listPhotoNames } from '../../src/store/photos/listPhotoNames';
import { getPhotoLocation } from '../../src/store/photos/savePhoto';
import type { Store } from '../../src/store/store';
import { createFakeFileStorage } from '../fakes/fakeFileStorage';
import { createFakeKeyValueStorage } from '../fakes/fakeKeyValueStorage';
import { createFakeJpeg } from '../fakes/fakePhotos';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';

// These functions require Jest's fake timers.

/** Runs pending storage and file work, and the timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Returns services whose storage holds `data`, with a file for each photo that it references. */
export async function createSeededServices(data: AppData): Promise<FakeServices> {
  const services = createFakeServices();
  await writeAppData(services.keyValueStorage, data);
  for (const name of listPhotoNames(data)) {
    await services.fileStorage.writeBytes(getPhotoLocation(name), createFakeJpeg(name));
  }
  return services;
}

/** Returns services with a copy of what is on disk, as a new process would find it. */
export function copyServices({ keyValueStorage, fileStorage, clock }: FakeServices): FakeServices {
  return createFakeServices({
    clock,
    keyValueStorage: createFakeKeyValueStorage(new Map(keyValueStorage.values)),
    fileStorage: createFakeFileStorage(new Map(fileStorage.files)),
  });
}

/** Returns a store that has finished loading and its start-up clean-up. */
export async function startPersistentStore(services: Services): Promise<Store> {
  const store = createStore(services);
  startPersistence(store);
  await advanceTime();
  return store;
}

export function restartStore(services: FakeServices): Promise<Store> {
  return startPersistentStore(copyServices(services));
}

export async function listFiles(store: Store, directory: StorageDirectory): Promise<string[]> {
  return (await store.services.fileStorage.listFileNames(directory)).sort();
}

export function listPersonNames(store: Store): string[] {
  return [...store.state.data.people.values()].map(({ name }) => name);
}
