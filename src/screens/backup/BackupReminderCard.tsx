import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { BACKUP_REMINDER_DAYS, isBackupReminderDue } from '../../domain/backup/isBackupReminderDue';
import { getTimestamp, updateDeviceState } from '../../store/changes';
import { useStore, useStoreState } from '../../store/storeContext';

export function BackupReminderCard(): ReactElement | null {
  const store = useStore();
  const navigation = useNavigation();
  const isDue = useStoreState(({ deviceState, today }) => isBackupReminderDue(deviceState, today));
  if (!isDue) return null;

  return (
    <Notice
      icon={Archive}
      tint="teal"
      title="Time for a backup"
      message={`More than ${BACKUP_REMINDER_DAYS} days of changes are only on this phone.`}
      action={{ title: 'Export backup', onPress: () => navigation.navigate('BackupExport') }}
      onDismiss={() => updateDeviceState(store, { backupReminderDismissedAt: getTimestamp(store) })}
    />
  );
}
