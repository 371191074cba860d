import { proxy } from 'valtio';

import { memoizeByIdentity } from '../../domain/caching/memoizeByIdentity';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { NotificationPermission } from '../../services/notificationScheduler';
import { createSerialQueue, type SerialQueue } from '../persistence/serialQueue';
import type { Store } from '../store';

export interface ScheduleSummary {
  digestCount: number;
  scheduledThrough: CalendarDate;
  completeThrough: CalendarDate;
}

/** The outcome of the latest synchronization. */
export interface NotificationStatus {
  /** `null` until the system has been queried. */
  permission: NotificationPermission | null;
  /** `null` while notifications are off or not permitted. */
  schedule: ScheduleSummary | null;
  hasFailed: boolean;
}

interface NotificationState {
  /** A valtio proxy. */
  status: NotificationStatus;
  queue: SerialQueue;
}

export const getNotificationState = memoizeByIdentity((_store: Store): NotificationState => ({
  status: proxy<NotificationStatus>({ permission: null, schedule: null, hasFailed: false }),
  queue: createSerialQueue(),
}));
