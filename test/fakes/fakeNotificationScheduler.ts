import type { Clock } from '../../src/services/clock';
import type {
  NotificationContent,
  NotificationPermission,
  NotificationScheduler,
  ScheduledNotification,
} from '../../src/services/notificationScheduler';

/** iOS silently keeps only this many of the soonest notifications. */
const IOS_MAX_PENDING_COUNT = 64;

export interface FakeNotificationScheduler extends NotificationScheduler {
  permission: NotificationPermission;
  /** Android reports `undetermined` as `denied`, and has a far higher limit than iOS. */
  isAndroid: boolean;
  /** The user's answer to the system prompt. */
  promptAnswer: 'granted' | 'denied';
  readonly scheduled: Map<string, ScheduledNotification>;
  readonly delivered: NotificationContent[];
  /** Without a subscriber, the latest tap waits for the first one. */
  emitTap(personId: string | null): void;
}

export function createFakeNotificationScheduler(clock: Clock): FakeNotificationScheduler {
  const tapListeners = new Set<(personId: string | null) => void>();
  let pendingTap: { personId: string | null } | null = null;

  function emitPendingTap(): void {
    if (!pendingTap || tapListeners.size === 0) return;
    const { personId } = pendingTap;
    pendingTap = null;
    tapListeners.forEach((listener) => listener(personId));
  }

  function deliverDueNotifications(): void {
    for (const { id, triggerTime, ...content } of scheduler.scheduled.values()) {
      if (triggerTime > clock.getNow().getTime()) continue;
      scheduler.scheduled.delete(id);
      if (scheduler.permission === 'granted') scheduler.delivered.push(content);
    }
  }

  function dropExcessNotifications(): void {
    const excessNotifications = [...scheduler.scheduled.values()]
      .sort((first, second) => first.triggerTime - second.triggerTime)
      .slice(IOS_MAX_PENDING_COUNT);
    for (const { id } of excessNotifications) scheduler.scheduled.delete(id);
  }

  const scheduler: FakeNotificationScheduler = {
    permission: 'undetermined',
    isAndroid: false,
    promptAnswer: 'granted',
    scheduled: new Map(),
    delivered: [],
    getPermission: async () =>
      scheduler.isAndroid && scheduler.permission === 'undetermined'
        ? 'denied'
        : scheduler.permission,
    async requestPermission() {
      if (scheduler.permission === 'undetermined') scheduler.permission = scheduler.promptAnswer;
      return scheduler.permission;
    },
    async listScheduled() {
      deliverDueNotifications();
      return [...scheduler.scheduled.values()];
    },
    async schedule(notification) {
      if (notification.triggerTime <= clock.getNow().getTime()) {
        throw new Error(`triggerTime ${notification.triggerTime} must be in the future`);
      }
      scheduler.scheduled.set(notification.id, notification);
      if (!scheduler.isAndroid) dropExcessNotifications();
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
      emitPendingTap();
      return () => tapListeners.delete(listener);
    },
    emitTap(personId) {
      pendingTap = { personId };
      emitPendingTap();
    },
  };
  return scheduler;
}
