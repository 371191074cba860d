import fc from 'fast-check';

import { getMoments } from '../../src/domain/data/appData';
import { eraseAllData } from '../../src/store/actions/eraseAllData';
import { addMoments } from '../../src/store/actions/moments';
import { addPerson, deletePeople, updatePeople } from '../../src/store/actions/people';
import { undoToastChange } from '../../src/store/changes';
import { flushWrites } from '../../src/store/persistence/flushWrites';
import { savePhoto } from '../../src/store/photos/savePhoto';
import { createSnapshot } from '../../src/store/snapshots/createSnapshot';
import type { Store } from '../../src/store/store';
import { UNDO_TIMEOUT_MS } from '../../src/store/toasts';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { advanceTime, copyServices, startPersistentStore } from '../support/persistentStore';
import { restoreNewestSnapshot } from './crashScenarios';
import { createFaultInjector, type FaultInjector, FAULTS } from './faultInjector';
import { expectConsistentStorage, resolvePhotoContents, runAction } from './storeChecks';

/** The model of one person. `photoLabel` is part of the content of their photo file. */
interface ModelPerson {
  name: string;
  momentCount: number;
  photoLabel: string | null;
}

/** Sorted by name, which is unique. */
type Model = readonly ModelPerson[];

interface Command {
  run(store: Store, step: Step): unknown;
  predict(model: Model, step: Step): Model;
}

interface Step {
  /** Unique within a sequence, and increasing in string order. */
  label: string;
  /** An existing person, if there is any. */
  targetName: string | undefined;
  targetIds: string[];
}

function updateTarget(model: Model, step: Step, update: (person: ModelPerson) => object): Model {
  return model.map((person) =>
    person.name === step.targetName ? { ...person, ...update(person) } : person,
  );
}

const COMMANDS = {
  addPerson: {
    // Long notes spread even a few people over several pages.
    run: (store, { label }) => addPerson(store, { name: label, notes: '\u0001'.repeat(5000) }),
    predict: (model, { label }) => [...model, { name: label, momentCount: 0, photoLabel: null }],
  },
  setPhoto: {
    async run(store, { label, targetIds }) {
      const photoUri = await savePhoto(store, `file:///gallery/${label}`);
      updatePeople(store, targetIds, () => ({ photoUri }));
    },
    predict: (model, step) => updateTarget(model, step, () => ({ photoLabel: step.label })),
  },
  addMoment: {
    run: (store, { targetIds }) =>
      addMoments(
        store,
        targetIds,
        { date: '2027-01-04', kind: 'Call', title: 'Call', note: null },
        '',
      ),
    predict: (model, step) =>
      updateTarget(model, step, ({ momentCount }) => ({ momentCount: momentCount + 1 })),
  },
  deletePerson: {
    run: (store, { targetIds }) => deletePeople(store, targetIds),
    predict: (model, { targetName }) => model.filter(({ name }) => name !== targetName),
  },
  deleteAndUndo: {
    run(store, { targetIds }) {
      deletePeople(store, targetIds);
      store.state.toasts.slice(-1).forEach((toast) => undoToastChange(store, toast));
    },
    predict: (model) => model,
  },
  snapshotAndRestore: {
    async run(store) {
      if (store.state.data.people.size === 0) return;
      await createSnapshot(store, 'beforeImport');
      await restoreNewestSnapshot(store);
    },
    predict: (model) => model,
  },
  erase: { run: eraseAllData, predict: () => [] },
} satisfies Record<string, Command>;

const stepArbitrary = fc.record({
  commandName: fc.oneof(
    { weight: 1, arbitrary: fc.constant('addPerson' as const) },
    {
      weight: 3,
      arbitrary: fc.constantFrom(...(Object.keys(COMMANDS) as (keyof typeof COMMANDS)[])),
    },
  ),
  targetIndex: fc.nat(),
  fault: fc.option(fc.tuple(fc.constantFrom(...FAULTS), fc.nat(12)), { freq: 2 }),
  delayMs: fc.constantFrom(0, UNDO_TIMEOUT_MS, 3 * UNDO_TIMEOUT_MS),
  restartsAfterwards: fc.boolean(),
});

interface Process {
  services: FakeServices;
  injector: FaultInjector;
  store: Store;
}

async function startProcess(previousServices: FakeServices): Promise<Process> {
  jest.clearAllTimers();
  const services = copyServices(previousServices);
  const injector = createFaultInjector(services);
  const store = await startPersistentStore(injector.services);
  await expectConsistentStorage(store, services);
  return { services, injector, store };
}

function readModel({ store, services }: Process): Model {
  const { data } = store.state;
  return resolvePhotoContents(data, services)
    .people.map(({ id, name, photoUri }) => ({
      name,
      momentCount: getMoments(data, id).length,
      photoLabel: photoUri?.match(/step\d+/)?.[0] ?? null,
    }))
    .sort((first, second) => (first.name < second.name ? -1 : 1));
}

test('a random sequence of actions, faults and restarts matches the model', async () => {
  jest.useFakeTimers();
  const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 30 });

  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (sequence) => {
      let current = await startProcess(createFakeServices());
      for (const [index, { commandName, targetIndex, fault, ...options }] of sequence.entries()) {
        const { store, injector } = current;
        const model = readModel(current);
        const target = [...store.state.data.people.values()][targetIndex % model.length];
        const step = {
          label: `step${100 + index}`,
          targetName: target?.name,
          targetIds: target ? [target.id] : [],
        };
        const command: Command = COMMANDS[commandName];
        const expectedModel = command.predict(model, step);

        if (fault) injector.scheduleFault(...fault);
        await runAction(injector, () => command.run(store, step));
        await advanceTime(options.delayMs);
        injector.clearFault();
        if (injector.hasCrashed || options.restartsAfterwards) {
          current = await startProcess(current.services);
        } else {
          await flushWrites(store);
        }

        expect(fault ? [model, expectedModel] : [expectedModel]).toContainEqual(readModel(current));
      }
    }),
    { numRuns: 60 },
  );
});
