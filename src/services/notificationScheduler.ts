export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface NotificationContent {
  title: string;
  body: string;
  /** The person whom a tap opens. `null` opens Today. */
  personId: string | null;
}

export interface ScheduledNotification extends NotificationContent {
  id: string;
  /** Milliseconds since the Unix epoch. */
  triggerTime: number;
}

/** Local, one-off notifications. */
export interface NotificationScheduler {
  /** Android cannot distinguish `undetermined` from `denied`, and reports `denied` for both. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Replaces a pending notification with the same id. Rejects a `triggerTime` in the past. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(ids: readonly string[]): Promise<void>;
  showNow(content: NotificationContent): Promise<void>;
  /** Removes delivered notifications from the notification center. */
  clearDelivered(): Promise<void>;
  /**
   * Calls `listener` once per tapped notification, including the one that launched the app.
   * Returns a function that unsubscribes.
   */
  subscribeToTaps(listener: (personId: string | null) => void): () => void;
}
