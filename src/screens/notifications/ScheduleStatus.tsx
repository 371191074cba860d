import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useLocale } from '../../components/localeContext';
import { Notice } from '../../components/Notice';
import { openSystemSettings } from '../../store/actions/openSystemSettings';
import { requestNotificationPermission } from '../../store/notifications/notificationActions';
import type {
  NotificationStatus,
  ScheduleSummary,
} from '../../store/notifications/notificationState';
import { syncNotifications } from '../../store/notifications/syncNotifications';
import { useStore, useStoreState } from '../../store/storeContext';

const NO_BREAK_SPACE = '\u00a0';

/** Says how far reminders are scheduled, or what prevents them and how to fix it. */
export function ScheduleStatus({ status }: { status: NotificationStatus }): ReactElement | null {
  const store = useStore();
  const hasOffered = useStoreState((state) => state.deviceState.hasOfferedNotifications);
  const { permission, schedule, hasFailed } = status;
  // Android reports `denied` before its first prompt too.
  const isPromptAvailable =
    permission === 'undetermined' ||
    (permission === 'denied' && Platform.OS === 'android' && !hasOffered);

  if (hasFailed) {
    return (
      <Notice
        icon={TriangleAlert}
        title="Could not schedule reminders"
        message="Some may not arrive. Everything still shows on Today."
        action={{ title: 'Try again', onPress: () => void syncNotifications(store) }}
      />
    );
  }
  if (isPromptAvailable) {
    return (
      <Notice
        icon={Bell}
        title="One more step"
        message="Keeper needs your permission before it can remind you."
        action={{
          title: 'Allow notifications',
          onPress: () => void requestNotificationPermission(store),
        }}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Notice
        icon={BellOff}
        title="Notifications are off"
        message="To get reminders, allow notifications for Keeper in your phone’s settings."
        action={{
          title: 'Open settings',
          onPress: () => void openSystemSettings(store),
        }}
      />
    );
  }
  return schedule && <ScheduleNotice {...schedule} />;
}

function ScheduleNotice(schedule: ScheduleSummary): ReactElement {
  const { formatDate } = useLocale();
  const { digestCount, scheduledThrough, completeThrough } = schedule;
  // Keeps the day with the month. The year can still wrap, which large text needs.
  const endDateText = formatDate(scheduledThrough, 'dayMonthYear').replace(' ', NO_BREAK_SPACE);
  let message = 'Opening Keeper extends this.';
  if (digestCount === 0) message = 'There’s nothing to send yet. Add a birthday to get started.';
  if (completeThrough < scheduledThrough) {
    message = `After ${formatDate(completeThrough, 'dayMonth')}, birthdays come first. ${message}`;
  }
  return (
    <Notice
      icon={CalendarCheck}
      tint="green"
      title={`Reminders are scheduled through ${endDateText}`}
      message={message}
    />
  );
}
