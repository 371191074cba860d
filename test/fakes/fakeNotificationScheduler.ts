import type { Clock } from '../../src/services/clock';
import type {
  NotificationContent,
  NotificationPermission,
  NotificationScheduler,
  ScheduledNotification,
} from '../../src/services/notificationScheduler';

export interface FakeNotificationScheduler extends NotificationScheduler {
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptAnswer: 'granted' | 'denied';
  readonly scheduled: Map<string, ScheduledNotification>;
  readonly delivered: NotificationContent[];
  emitTap(personId: string | null): void;
}

export function createFakeNotificationScheduler(clock: Clock): FakeNotificationScheduler {
  const tapListeners = new Set<(personId: string | null) => void>();
  const scheduler: FakeNotificationScheduler = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    scheduled: new Map(),
    delivered: [],
    getPermission: async () => scheduler.permission,
    async requestPermission() {
      if (scheduler.permission === 'undetermined') scheduler.permission = scheduler.promptAnswer;
      return scheduler.permission;
    },
    listScheduled: async () => [...scheduler.scheduled.values()],
    async schedule(notification) {
      if (notification.triggerTime <= clock.getNow().getTime()) {
        throw new Error(`triggerTime ${notification.triggerTime} must be in the future`);
      }
      scheduler.scheduled.set(notification.id, notification);
    },
    async cancel(ids) {
      for (const id of ids) scheduler.scheduled.delete(id);
    },
    async showNow(content) {
      if (scheduler.permission === 'granted') scheduler.delivered.push(content);
    },
    async clearDelivered() {
      scheduler.delivered.length = 0;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    emitTap: (personId) => tapListeners.forEach((listener) => listener(personId)),
  };
  return scheduler;
}
