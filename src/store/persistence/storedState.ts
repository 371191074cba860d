import type { AppData } from '../../domain/data/appData';
import type { DeviceState } from '../../domain/settings/deviceState';
import type { PendingWork } from './manifest';

/** Everything that one commit stores. */
export interface StoredState {
  readonly data: AppData;
  readonly deviceState: DeviceState;
  readonly pendingWork: PendingWork;
}

export function isSameStoredState(first: StoredState, second: StoredState): boolean {
  return (
    first.data === second.data &&
    first.deviceState === second.deviceState &&
    first.pendingWork === second.pendingWork
  );
}
