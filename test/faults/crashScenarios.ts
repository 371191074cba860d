import type { ImportMode } from '../../src/domain/backup/importMode';
import { type AppData, createAppData, EMPTY_APP_DATA } from '../../src/domain/data/appData';
import { putPeople } from '../../src/domain/data/mutations';
import { eraseAllData } from '../../src/store/actions/eraseAllData';
import { deletePeople, updatePeople } from '../../src/store/actions/people';
import { exportBackup } from '../../src/store/backup/exportBackup';
import { importBackup } from '../../src/store/backup/importBackup';
import { stageBackup } from '../../src/store/backup/stageBackup';
import { applyChange, undoToastChange } from '../../src/store/changes';
import { getPhotoLocation, savePhoto } from '../../src/store/photos/savePhoto';
import { createSnapshot } from '../../src/store/snapshots/createSnapshot';
import { listSnapshots } from '../../src/store/snapshots/listSnapshots';
import { restoreSnapshot } from '../../src/store/snapshots/restoreSnapshot';
import type { Store } from '../../src/store/store';
import { createFakeJpeg } from '../fakes/fakePhotos';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { buildMoment, buildPerson, buildTrip } from '../fixtures/records';
import {
  advanceTime,
  createSeededServices,
  startPersistentStore,
} from '../support/persistentStore';

export interface CrashScenario {
  name: string;
  /** Returns what is on disk before the app starts. */
  createServices(): Promise<FakeServices>;
  /** Runs after the start, without faults. */
  prepare?(store: Store): void;
  run(store: Store): unknown;
}

const BACKUP_FILE = { directory: 'cache', name: 'picked.json' } as const;

const ana = buildPerson({ id: 'ana', name: 'Ana', photoUri: 'ana.jpg' });
const ben = buildPerson({ id: 'ben', name: 'Ben', photoUri: 'ben.jpg' });
const cleo = buildPerson({ id: 'cleo', name: 'Cleo', photoUri: 'cleo.jpg' });

const SNAPSHOT_DATA = createAppData({ people: [ana, cleo] });
const LOCAL_DATA = createAppData({
  people: [ana, ben],
  moments: [buildMoment({ personId: 'ana' }), buildMoment({ personId: 'ben' })],
  trips: [buildTrip()],
});
const BACKUP_DATA = createAppData({
  people: [
    { ...ben, name: 'Benjamin', photoUri: 'benjamin.jpg', updatedAt: '2027-01-12T20:00:00.000Z' },
    buildPerson({ id: 'dev', name: 'Dev', photoUri: 'dev.jpg' }),
  ],
  moments: [buildMoment({ personId: 'dev' })],
});

/** `LOCAL_DATA`, and a snapshot of `SNAPSHOT_DATA` that alone needs Cleo's photo. */
export async function createPopulatedServices(): Promise<FakeServices> {
  const services = await createSeededServices(SNAPSHOT_DATA);
  const store = await startPersistentStore(services);
  await createSnapshot(store, 'beforeImport');
  await services.fileStorage.writeBytes(getPhotoLocation('ben.jpg'), createFakeJpeg('ben.jpg'));
  applyChange(store, LOCAL_DATA);
  await advanceTime();
  await services.fileStorage.writeText({ directory: 'cache', name: 'export.json' }, '{}');
  await services.fileStorage.writeText({ directory: 'drafts', name: 'notes.txt' }, 'Ana');
  return services;
}

async function createBackupBytes(data: AppData): Promise<Uint8Array> {
  const store = await startPersistentStore(await createSeededServices(data));
  const backup = exportBackup(store);
  await advanceTime(100);
  return store.services.fileStorage.readBytes((await backup).file);
}

function createImportScenario(mode: ImportMode): CrashScenario {
  return {
    name: `${mode} import`,
    async createServices() {
      const services = await createPopulatedServices();
      await services.fileStorage.writeBytes(BACKUP_FILE, await createBackupBytes(BACKUP_DATA));
      return services;
    },
    async run(store) {
      const byteCount = (await store.services.fileStorage.getSize(BACKUP_FILE)) ?? 0;
      await importBackup(store, await stageBackup(store, { file: BACKUP_FILE, byteCount }), mode);
    },
  };
}

export async function restoreNewestSnapshot(store: Store): Promise<void> {
  const [snapshot] = await listSnapshots(store);
  if (snapshot) await restoreSnapshot(store, snapshot);
}

export const CRASH_SCENARIOS: readonly CrashScenario[] = [
  {
    name: 'first save',
    createServices: async () => createFakeServices(),
    async run(store) {
      const photoUri = await savePhoto(store, 'file:///gallery/ana.heic');
      applyChange(store, putPeople(EMPTY_APP_DATA, [{ ...ana, photoUri }]));
    },
  },
  {
    name: 'save with a new photo',
    createServices: createPopulatedServices,
    async run(store) {
      const photoUri = await savePhoto(store, 'file:///gallery/ana.heic');
      updatePeople(store, ['ana'], () => ({ name: 'Ana Silva', photoUri }));
    },
  },
  {
    name: 'delete',
    createServices: createPopulatedServices,
    run: (store) => deletePeople(store, ['ana', 'ben']),
  },
  {
    name: 'undo',
    createServices: createPopulatedServices,
    prepare: (store) => deletePeople(store, ['ben']),
    run: (store) => store.state.toasts.forEach((toast) => undoToastChange(store, toast)),
  },
  createImportScenario('merge'),
  createImportScenario('replace'),
  { name: 'erase', createServices: createPopulatedServices, run: eraseAllData },
  { name: 'snapshot restore', createServices: createPopulatedServices, run: restoreNewestSnapshot },
];
