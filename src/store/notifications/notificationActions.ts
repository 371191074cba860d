import { updateSettings } from '../actions/settings';
import { updateDeviceState } from '../changes';
import type { Store } from '../store';
import { showToast } from '../toasts';
import { syncNotifications } from './syncNotifications';

export function markNotificationsOffered(store: Store): void {
  updateDeviceState(store, { hasOfferedNotifications: true });
}

/** Shows the system prompt and schedules the digests. Resolves to whether permission is granted. */
export async function requestNotificationPermission(store: Store): Promise<boolean> {
  const { notificationScheduler } = store.services;
  // A failed request counts as a denial, so that the screen offers the system settings.
  const permission = await notificationScheduler.requestPermission().catch(() => 'denied');
  markNotificationsOffered(store);
  await syncNotifications(store);
  return permission === 'granted';
}

/** Android before version 13 grants permission on installation, so there the digest is turned off. */
export async function declineNotifications(store: Store): Promise<void> {
  const permission = await store.services.notificationScheduler.getPermission().catch(() => null);
  if (permission === 'granted') updateSettings(store, { isDigestEnabled: false });
}

export async function sendTestNotification(store: Store): Promise<void> {
  try {
    await store.services.notificationScheduler.showNow({
      title: 'Reminders are working',
      body: 'Birthdays and people to catch up with will arrive like this.',
      personId: null,
    });
    showToast(store, 'Test notification sent');
  } catch {
    showToast(store, 'Could not send the test. Try again.');
  }
}
