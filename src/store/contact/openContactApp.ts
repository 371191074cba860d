import { type ContactChannel, createContactUrl } from '../../domain/contact/createContactUrl';
import type { Store } from '../store';
import { showToast } from '../toasts';
import { cancelContactAttempt, startContactAttempt } from './contactAttempt';

const CHANNEL_VERBS = { call: 'call', message: 'send a message to', email: 'send an email to' };

/** Hands `value` to the phone's own app, or says in a toast why that is not possible. */
export async function openContactApp(
  store: Store,
  personId: string,
  channel: ContactChannel,
  value: string,
): Promise<void> {
  const url = createContactUrl(channel, value);
  if (url === null) {
    const valueName = channel === 'email' ? 'an email address' : 'a phone number';
    showToast(store, `“${value}” doesn’t look like ${valueName}. Edit the profile to correct it.`);
    return;
  }
  // The app can enter the background before `openUrl` resolves.
  startContactAttempt(store, personId, channel);
  try {
    await store.services.linkOpener.openUrl(url);
  } catch {
    cancelContactAttempt(store);
    showToast(store, `No app on this phone can ${CHANNEL_VERBS[channel]} ${value}`);
  }
}
