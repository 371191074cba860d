import type {
  NotificationScheduler,
  ScheduledNotification,
} from '../../services/notificationScheduler';

const COMPARED_FIELDS = ['title', 'body', 'personId', 'triggerTime'] as const;

/** Makes the pending notifications equal `notifications`, with a call only for each difference. */
export async function reconcileSchedule(
  scheduler: NotificationScheduler,
  notifications: readonly ScheduledNotification[],
): Promise<void> {
  const pendingById = new Map((await scheduler.listScheduled()).map((item) => [item.id, item]));
  const expectedIds = new Set(notifications.map(({ id }) => id));
  // Cancelling comes first, so that the pending count never exceeds the limit of iOS.
  await scheduler.cancel([...pendingById.keys()].filter((id) => !expectedIds.has(id)));

  for (const notification of notifications) {
    const pending = pendingById.get(notification.id);
    const isCurrent = COMPARED_FIELDS.every((field) => pending?.[field] === notification[field]);
    if (!isCurrent) await scheduler.schedule(notification);
  }
}
