import { NO_PENDING_WORK, type PendingWork } from './manifest';
import { createSerialQueue, type SerialQueue } from './serialQueue';
import type { StorageIndex } from './storageIndex';
import type { StoredState } from './storedState';

/** The bookkeeping of persistence, snapshots and photo clean-up. No screen renders it. */
export interface PersistenceState {
  /** Orders all access to the key-value storage. */
  readonly storageQueue: SerialQueue;
  /** Orders snapshot and clean-up tasks. They may wait for `storageQueue`, never the reverse. */
  readonly fileQueue: SerialQueue;
  /** `null` until the storage keys have been read. */
  index: StorageIndex | null;
  /** What a restart would load. `null` while that is uncertain: during a write or after a failure. */
  committedState: StoredState | null;
  pendingWork: PendingWork;
  /**
   * The only photo files that clean-up may remove: those that existed at start-up, and those that a
   * person has lost since. A file that an editor or an import has just saved is neither.
   */
  readonly photoCleanupCandidates: Set<string>;
}

export function createPersistenceState(): PersistenceState {
  return {
    storageQueue: createSerialQueue(),
    fileQueue: createSerialQueue(),
    index: null,
    committedState: null,
    pendingWork: NO_PENDING_WORK,
    photoCleanupCandidates: new Set(),
  };
}

/** The next write stores the new value. */
export function updatePendingWork(
  persistence: PersistenceState,
  fields: Partial<PendingWork>,
): void {
  persistence.pendingWork = { ...persistence.pendingWork, ...fields };
}
