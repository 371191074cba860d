import type { AppData } from '../domain/data/appData';
import type { DataChange } from '../domain/data/revertChange';
import type { CalendarDate } from '../domain/dates/calendarDate';
import type { DeviceState } from '../domain/settings/deviceState';
import type { Services } from '../services/services';
import type { PersistenceState } from './persistence/persistenceState';

export interface Toast {
  readonly id: string;
  readonly message: string;
  /** The change that the toast's Undo button reverts, or `null` for a toast without one. */
  readonly change: DataChange | null;
}

/**
 * - `failed`: the stored data could not be read completely.
 * - `missing`: the storage is empty, but snapshots show that it once held data.
 * - `newerVersion`: a later release of the app wrote the stored data.
 */
type LoadStatus = 'loading' | 'ready' | 'failed' | 'missing' | 'newerVersion';

/** Every object value is immutable and wrapped in valtio's `ref()`: replace it, never mutate it. */
export interface StoreState {
  /** Nothing is written or cleaned up unless this is `ready`. */
  loadStatus: LoadStatus;
  data: AppData;
  deviceState: DeviceState;
  /** `true` from a failed write until a write succeeds. */
  hasWriteFailed: boolean;
  today: CalendarDate;
  timeZone: string;
  /** Oldest first. */
  toasts: readonly Toast[];
}

export interface Store {
  readonly state: StoreState;
  readonly services: Services;
  readonly persistence: PersistenceState;
}
