import type { FileLocation, FileStorage } from '../../src/services/fileStorage';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import type { Services } from '../../src/services/services';
import { createFakePhotoEncoder } from '../fakes/fakePhotos';

export interface Fault {
  /**
   * - `crash`: neither this operation nor any later one returns.
   * - `error`: this operation rejects.
   * - `fullDisk`: this and every later operation that needs space rejects.
   */
  kind: 'crash' | 'error' | 'fullDisk';
  /** How much of the operation reaches the disk. An atomic operation has no partial effect. */
  effect: 'none' | 'partial' | 'complete';
}

export const FAULTS: readonly Fault[] = [
  { kind: 'crash', effect: 'none' },
  { kind: 'crash', effect: 'partial' },
  { kind: 'crash', effect: 'complete' },
  { kind: 'error', effect: 'none' },
  { kind: 'error', effect: 'partial' },
  { kind: 'error', effect: 'complete' },
  { kind: 'fullDisk', effect: 'partial' },
];

export interface FaultInjector {
  /** The given services, with every storage and file operation subject to the fault. */
  readonly services: Services;
  hasInjectedFault: boolean;
  hasCrashed: boolean;
  /** `operationIndex` counts from the next operation. */
  scheduleFault(fault: Fault, operationIndex: number): void;
  clearFault(): void;
}

interface Operation<Result> {
  run: () => Promise<Result>;
  runPartly?: () => Promise<unknown>;
  needsSpace?: boolean;
}

type RunOperation = <Result>(operation: Operation<Result>) => Promise<Result>;

export function createFaultInjector(services: Services): FaultInjector {
  let fault: Fault | null = null;
  let remainingCount = 0;

  const runOperation: RunOperation = async ({ run, runPartly, needsSpace = false }) => {
    if (injector.hasCrashed) return new Promise(() => {});
    if (!fault) return run();
    const { kind, effect } = fault;
    if (remainingCount === 0) injector.hasInjectedFault = true;
    const isAffected =
      kind === 'fullDisk' ? remainingCount <= 0 && needsSpace : remainingCount === 0;
    remainingCount -= 1;
    if (!isAffected) return run();

    injector.hasCrashed = kind === 'crash';
    if (effect === 'partial') await runPartly?.();
    if (effect === 'complete') await run();
    if (kind === 'crash') return new Promise(() => {});
    throw new Error(`Injected ${kind} fault`);
  };

  const fileStorage = wrapFileStorage(services.fileStorage, runOperation);
  const injector: FaultInjector = {
    services: {
      ...services,
      fileStorage,
      keyValueStorage: wrapKeyValueStorage(services.keyValueStorage, runOperation),
      photoEncoder: createFakePhotoEncoder(fileStorage),
    },
    hasInjectedFault: false,
    hasCrashed: false,
    scheduleFault(nextFault, operationIndex) {
      fault = nextFault;
      remainingCount = operationIndex;
    },
    clearFault() {
      fault = null;
    },
  };
  return injector;
}

function wrapKeyValueStorage(
  storage: KeyValueStorage,
  runOperation: RunOperation,
): KeyValueStorage {
  // iOS continues a batch after an error, so the applied part is not a prefix.
  const selectOddItems = <Item>(items: readonly Item[]): Item[] =>
    items.filter((_, index) => index % 2 === 1);
  return {
    listKeys: () => runOperation({ run: () => storage.listKeys() }),
    getItems: (keys) => runOperation({ run: () => storage.getItems(keys) }),
    setItems: (entries) =>
      runOperation({
        run: () => storage.setItems(entries),
        runPartly: () => storage.setItems(selectOddItems(entries)),
        needsSpace: true,
      }),
    removeItems: (keys) =>
      runOperation({
        run: () => storage.removeItems(keys),
        runPartly: () => storage.removeItems(selectOddItems(keys)),
      }),
  };
}

function wrapFileStorage(storage: FileStorage, runOperation: RunOperation): FileStorage {
  function wrapAtomic<Arguments extends unknown[], Result>(
    run: (...parameters: Arguments) => Promise<Result>,
  ): (...parameters: Arguments) => Promise<Result> {
    return (...parameters) => runOperation({ run: () => run(...parameters) });
  }

  function runWrite(file: FileLocation, run: () => Promise<void>): Promise<void> {
    async function runPartly(): Promise<void> {
      await run();
      await storage.writeBytes(file, getFirstHalf(await storage.readBytes(file)));
    }
    return runOperation({ run, runPartly, needsSpace: true });
  }

  return {
    getUri: storage.getUri,
    listFileNames: wrapAtomic(storage.listFileNames),
    getSize: wrapAtomic(storage.getSize),
    getAvailableByteCount: wrapAtomic(storage.getAvailableByteCount),
    readText: wrapAtomic(storage.readText),
    readBytes: wrapAtomic(storage.readBytes),
    readBase64: wrapAtomic(storage.readBase64),
    moveFile: wrapAtomic(storage.moveFile),
    deleteFile: wrapAtomic(storage.deleteFile),
    writeText: (file, text) => runWrite(file, () => storage.writeText(file, text)),
    writeBytes: (file, bytes) => runWrite(file, () => storage.writeBytes(file, bytes)),
    writeBase64: (file, base64) => runWrite(file, () => storage.writeBase64(file, base64)),
    copyFile: (source, destination) =>
      runWrite(destination, () => storage.copyFile(source, destination)),
    async openReader(file) {
      const reader = await wrapAtomic(storage.openReader)(file);
      return { read: wrapAtomic(reader.read), close: wrapAtomic(reader.close) };
    },
    async openWriter(file) {
      const writer = await runOperation({ run: () => storage.openWriter(file), needsSpace: true });
      return {
        write: (bytes) =>
          runOperation({
            run: () => writer.write(bytes),
            runPartly: () => writer.write(getFirstHalf(bytes)),
            needsSpace: true,
          }),
        close: wrapAtomic(writer.close),
      };
    },
    clearDirectory: (directory) =>
      runOperation({
        run: () => storage.clearDirectory(directory),
        async runPartly() {
          const [name] = await storage.listFileNames(directory);
          if (name) await storage.deleteFile({ directory, name });
        },
      }),
  };
}

function getFirstHalf(bytes: Uint8Array): Uint8Array {
  return bytes.slice(0, Math.floor(bytes.length / 2));
}
