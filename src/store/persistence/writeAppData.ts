import type { AppData } from '../../domain/data/appData';
import { DEFAULT_DEVICE_STATE, type DeviceState } from '../../domain/settings/deviceState';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { commitStoredState } from './commitStoredState';
import { NO_PENDING_WORK } from './manifest';
import { readStorageIndex } from './storageIndex';

/** Replaces the content of `storage` with `data`. No running store may be using `storage`. */
export async function writeAppData(
  storage: KeyValueStorage,
  data: AppData,
  deviceState: DeviceState = DEFAULT_DEVICE_STATE,
): Promise<void> {
  const index = await readStorageIndex(storage);
  await commitStoredState(storage, index, { data, deviceState, pendingWork: NO_PENDING_WORK });
}
