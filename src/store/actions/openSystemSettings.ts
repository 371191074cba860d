import type { Store } from '../store';
import { showToast } from '../toasts';

/** Opens the app's page in the system settings, where a denied permission can be granted. */
export async function openSystemSettings(store: Store): Promise<void> {
  try {
    await store.services.linkOpener.openSettings();
  } catch {
    showToast(store, 'Could not open settings. Find Keeper in your phone’s Settings app.');
  }
}
