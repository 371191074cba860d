import { ref } from 'valtio';

import type { AppData } from '../domain/data/appData';
import { type DataChange, revertChange } from '../domain/data/revertChange';
import type { Timestamp } from '../domain/dates/calendarDate';
import type { DeviceState } from '../domain/settings/deviceState';
import type { Store, Toast } from './store';
import { dismissToast, showToast } from './toasts';

/** Makes `data` current. The persistence subscription then writes it. */
export function applyChange(store: Store, data: AppData): DataChange {
  const change = { before: store.state.data, after: data };
  store.state.data = ref(data);
  return change;
}

/** Applies `data`, and shows `message` in a toast with an Undo button. */
export function applyUndoableChange(store: Store, data: AppData, message: string): void {
  showToast(store, message, applyChange(store, data));
}

export function undoChange(store: Store, change: DataChange): void {
  applyChange(store, revertChange(store.state.data, change));
}

export function undoToastChange(store: Store, toast: Toast): void {
  if (toast.change) undoChange(store, toast.change);
  dismissToast(store, toast.id);
}

export function updateDeviceState(store: Store, fields: Partial<DeviceState>): void {
  store.state.deviceState = ref({ ...store.state.deviceState, ...fields });
}

export function getTimestamp(store: Store): Timestamp {
  return store.services.clock.getNow().toISOString();
}
