import type { PendingContactAttempt } from '../contact/contactAttempt';
import type { Timestamp } from '../dates/calendarDate';

export interface ExportRecord {
  exportedAt: Timestamp;
  /** Only `saved` proves that the file exists: the share sheet does not report cancellation. */
  method: 'shared' | 'saved';
  personCount: number;
}

/** Persisted facts about this installation. They are not part of a backup. */
export interface DeviceState {
  readonly lastExport: ExportRecord | null;
  /** When the oldest change that no export holds was made. */
  readonly firstUnexportedChangeAt: Timestamp | null;
  readonly backupReminderDismissedAt: Timestamp | null;
  readonly hasOfferedNotifications: boolean;
  /** Persisted, because the system may end the app during a long call. */
  readonly pendingContactAttempt: PendingContactAttempt | null;
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  lastExport: null,
  firstUnexportedChangeAt: null,
  backupReminderDismissedAt: null,
  hasOfferedNotifications: false,
  pendingContactAttempt: null,
};
