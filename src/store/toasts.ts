import { ref } from 'valtio';

import type { DataChange } from '../domain/data/revertChange';
import type { Store } from './store';

export const UNDO_TIMEOUT_MS = 5000;

/** Each toast expires on its own timer, so a later toast does not end an earlier Undo. */
export function showToast(store: Store, message: string, change: DataChange | null = null): void {
  const id = store.services.idGenerator.createId();
  store.state.toasts = ref([...store.state.toasts, { id, message, change }]);
  setTimeout(() => dismissToast(store, id), UNDO_TIMEOUT_MS);
}

export function dismissToast(store: Store, toastId: string): void {
  store.state.toasts = ref(store.state.toasts.filter(({ id }) => id !== toastId));
}
