import { type ReactElement, useCallback, useState } from 'react';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/lists/ListGroup';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { openSystemSettings } from '../../store/actions/openSystemSettings';
import {
  declineNotifications,
  markNotificationsOffered,
  requestNotificationPermission,
} from '../../store/notifications/notificationActions';
import { useStore } from '../../store/storeContext';
import { showToast } from '../../store/toasts';
import { HideNamesRow } from './HideNamesRow';
import { NotificationPreview } from './NotificationPreview';
import { useOfferTrigger } from './useOfferTrigger';

/** Explains the digest once, before the system asks for permission. */
export function NotificationOffer(): ReactElement {
  const store = useStore();
  const [step, setStep] = useState<'hidden' | 'explanation' | 'denial'>('hidden');

  useOfferTrigger(
    useCallback(() => {
      markNotificationsOffered(store);
      setStep('explanation');
    }, [store]),
  );

  async function acceptOffer(): Promise<void> {
    setStep('hidden');
    if (await requestNotificationPermission(store)) showToast(store, 'Reminders are on');
    else setStep('denial');
  }

  function declineOffer(): void {
    setStep('hidden');
    void declineNotifications(store);
  }

  return (
    <>
      <Sheet isOpen={step === 'explanation'} title="Never miss a birthday" onClose={declineOffer}>
        <Text color="textSecondary">
          Keeper can send you one short note a day, and only on days when there’s something to say.
        </Text>
        <NotificationPreview />
        <ListGroup>
          <HideNamesRow />
        </ListGroup>
        <Button title="Turn on reminders" onPress={() => void acceptOffer()} />
        <Button title="Not now" variant="secondary" onPress={declineOffer} />
      </Sheet>
      <ConfirmDialog
        isOpen={step === 'denial'}
        title="Notifications are off"
        message="Birthdays still show on Today. To get reminders too, allow notifications for Keeper in your phone’s settings."
        confirmTitle="Open settings"
        cancelTitle="Not now"
        onClose={() => setStep('hidden')}
        onConfirm={() => void openSystemSettings(store)}
      />
    </>
  );
}
