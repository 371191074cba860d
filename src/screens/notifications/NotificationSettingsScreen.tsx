import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactElement, useEffect } from 'react';
import { useSnapshot } from 'valtio';

import { Button } from '../../components/Button';
import { LargeTitle } from '../../components/layout/LargeTitle';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TopBar } from '../../components/layout/TopBar';
import { ListGroup } from '../../components/lists/ListGroup';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { updateSettings } from '../../store/actions/settings';
import { sendTestNotification } from '../../store/notifications/notificationActions';
import { getNotificationState } from '../../store/notifications/notificationState';
import { syncNotifications } from '../../store/notifications/syncNotifications';
import { useStore, useStoreState } from '../../store/storeContext';
import type { ScreenProps } from '../routes';
import { DigestOptions } from './DigestOptions';
import { NotificationPreview } from './NotificationPreview';
import { ScheduleStatus } from './ScheduleStatus';

export function NotificationSettingsScreen({
  navigation,
}: ScreenProps<'NotificationSettings'>): ReactElement {
  const store = useStore();
  const isEnabled = useStoreState(({ data }) => data.settings.isDigestEnabled);
  const status = useSnapshot(getNotificationState(store).status);

  // The status on this screen must not wait for the delayed synchronization.
  useEffect(() => void syncNotifications(store), [store, isEnabled]);

  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
      <ScrollContent>
        <LargeTitle title="Notifications" />
        <ListGroup>
          <SwitchRow
            title="Daily reminder"
            subtitle={
              isEnabled
                ? 'Only on days with something to say'
                : 'Off. Everything still shows on Today.'
            }
            isOn={isEnabled}
            onChange={(isDigestEnabled) => updateSettings(store, { isDigestEnabled })}
          />
        </ListGroup>
        {isEnabled && <ScheduleStatus status={status} />}
        {isEnabled && <DigestOptions />}
        <NotificationPreview />
        {isEnabled && status.permission === 'granted' && (
          <Button
            title="Send a test notification"
            variant="secondary"
            icon={BellRing}
            onPress={() => void sendTestNotification(store)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
