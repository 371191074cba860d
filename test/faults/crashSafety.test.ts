import type { AppRecords } from '../../src/domain/data/appData';
import { eraseAllData } from '../../src/store/actions/eraseAllData';
import { flushWrites } from '../../src/store/persistence/flushWrites';
import { DAILY_SNAPSHOT_DELAY_MS } from '../../src/store/snapshots/createSnapshotScheduler';
import { listSnapshots } from '../../src/store/snapshots/listSnapshots';
import type { Store } from '../../src/store/store';
import type { FakeServices } from '../fakes/fakeServices';
import {
  advanceTime,
  copyServices,
  listPersonNames,
  restartStore,
  startPersistentStore,
} from '../support/persistentStore';
import {
  CRASH_SCENARIOS,
  type CrashScenario,
  createPopulatedServices,
  restoreNewestSnapshot,
} from './crashScenarios';
import { createFaultInjector, type Fault, type FaultInjector, FAULTS } from './faultInjector';
import { expectConsistentStorage, resolvePhotoContents, runAction } from './storeChecks';

type Steps = Pick<CrashScenario, 'prepare' | 'run'>;

interface Run {
  store: Store;
  services: FakeServices;
  injector: FaultInjector;
}

beforeEach(() => jest.useFakeTimers());

async function prepareRun(initialServices: FakeServices, { prepare }: Steps): Promise<Run> {
  jest.clearAllTimers();
  const services = copyServices(initialServices);
  const injector = createFaultInjector(services);
  const store = await startPersistentStore(injector.services);
  prepare?.(store);
  await advanceTime();
  return { store, services, injector };
}

/** Includes what follows the action: the Undo timeout, photo clean-up and the daily snapshot. */
async function finishRun({ store, injector }: Run, { run }: Steps): Promise<void> {
  await runAction(injector, () => run(store));
  await advanceTime(DAILY_SNAPSHOT_DELAY_MS);
}

/** Yields one finished run per operation, with `fault` injected at that operation. */
async function* runWithFaultAtEachOperation(
  initialServices: FakeServices,
  steps: Steps,
  fault: Fault,
): AsyncGenerator<Run> {
  for (let operationIndex = 0; ; operationIndex += 1) {
    const run = await prepareRun(initialServices, steps);
    run.injector.scheduleFault(fault, operationIndex);
    await finishRun(run, steps);
    if (!run.injector.hasInjectedFault) return;
    yield run;
  }
}

async function readDataAfterRestart(services: FakeServices): Promise<AppRecords> {
  const restartedServices = copyServices(services);
  const store = await startPersistentStore(restartedServices);
  await expectConsistentStorage(store, restartedServices);
  return resolvePhotoContents(store.state.data, restartedServices);
}

describe.each(CRASH_SCENARIOS)('$name', (scenario) => {
  let initialServices: FakeServices;
  let oldData: AppRecords;
  let newData: AppRecords;

  beforeAll(async () => {
    jest.useFakeTimers();
    initialServices = await scenario.createServices();
    const run = await prepareRun(initialServices, scenario);
    oldData = resolvePhotoContents(run.store.state.data, run.services);
    await finishRun(run, scenario);
    newData = resolvePhotoContents(run.store.state.data, run.services);
  });

  test('changes the data when no fault occurs', () => {
    expect(newData).not.toEqual(oldData);
  });

  test.each(FAULTS)(
    'a $kind (effect: $effect) at any operation leaves exactly the old or the new data',
    async (fault) => {
      expect.hasAssertions();
      for await (const run of runWithFaultAtEachOperation(initialServices, scenario, fault)) {
        expect([oldData, newData]).toContainEqual(await readDataAfterRestart(run.services));
      }
    },
  );

  test.each(FAULTS.filter(({ kind }) => kind !== 'crash'))(
    'Retry after a $kind (effect: $effect) at any operation persists what the screen shows',
    async (fault) => {
      expect.hasAssertions();
      for await (const run of runWithFaultAtEachOperation(initialServices, scenario, fault)) {
        run.injector.clearFault();
        await flushWrites(run.store);
        const shownData = resolvePhotoContents(run.store.state.data, run.services);
        expect(await readDataAfterRestart(run.services)).toEqual(shownData);
      }
    },
  );
});

test.each(FAULTS)(
  'an erase with a $kind (effect: $effect) removes either every file or none',
  async (fault) => {
    const initialServices = await createPopulatedServices();
    const initialPaths = [...initialServices.fileStorage.files.keys()].sort();
    const steps = { run: eraseAllData };
    expect.hasAssertions();

    for await (const run of runWithFaultAtEachOperation(initialServices, steps, fault)) {
      const services = copyServices(run.services);
      const isErased = (await startPersistentStore(services)).state.data.people.size === 0;
      expect([...services.fileStorage.files.keys()].sort()).toEqual(isErased ? [] : initialPaths);
    }
  },
);

test.each(FAULTS)(
  'a restore into emptied storage with a $kind (effect: $effect) can be repeated',
  async (fault) => {
    const initialServices = await createPopulatedServices();
    initialServices.keyValueStorage.values.clear();
    const steps = { run: restoreNewestSnapshot };
    expect.hasAssertions();

    for await (const run of runWithFaultAtEachOperation(initialServices, steps, fault)) {
      const services = copyServices(run.services);
      const store = await startPersistentStore(services);
      if (store.state.loadStatus === 'missing') await restoreNewestSnapshot(store);
      await advanceTime();
      expect(listPersonNames(store)).toEqual(['Ana', 'Cleo']);
      await expectConsistentStorage(store, services);
    }
  },
);

test.each(FAULTS)('a start with a $kind (effect: $effect) loses nothing', async (fault) => {
  const initialServices = await createPopulatedServices();
  await initialServices.keyValueStorage.setItems([['people:99', '[']]);
  await initialServices.fileStorage.writeText({ directory: 'photos', name: 'orphan.jpg' }, 'x');
  const expectedData = await readDataAfterRestart(initialServices);

  for (let operationIndex = 0; ; operationIndex += 1) {
    jest.clearAllTimers();
    const services = copyServices(initialServices);
    const injector = createFaultInjector(services);
    injector.scheduleFault(fault, operationIndex);
    await startPersistentStore(injector.services);
    await advanceTime(DAILY_SNAPSHOT_DELAY_MS);
    if (!injector.hasInjectedFault) return;

    expect(await readDataAfterRestart(services)).toEqual(expectedData);
    expect(await listSnapshots(await restartStore(services))).toContainEqual(
      expect.objectContaining({ reason: 'beforeImport' }),
    );
  }
});
