import { toCalendarDate } from '../../domain/dates/calendarDate';
import {
  getFirstDigestDate,
  getTriggerTime,
  listFiredTriggers,
} from '../../domain/notifications/digestTime';
import { planNotifications } from '../../domain/notifications/planNotifications';
import type { Store } from '../store';
import { getNotificationState, type ScheduleSummary } from './notificationState';
import { reconcileSchedule } from './reconcileSchedule';
import { readTriggerLog, writeTriggerLog } from './triggerLog';

/** Brings the system's schedule in line with the data. A failure sets `status.hasFailed`. */
export function syncNotifications(store: Store): Promise<void> {
  const { status, queue } = getNotificationState(store);
  return queue.runTask(async () => {
    // Data that could not be read is not empty data, so the existing schedule stays.
    if (store.state.loadStatus !== 'ready') return;
    try {
      status.permission = await store.services.notificationScheduler.getPermission();
      status.schedule = await updateSchedule(store, status.permission === 'granted');
      status.hasFailed = false;
    } catch {
      status.hasFailed = true;
    }
  });
}

async function updateSchedule(store: Store, isPermitted: boolean): Promise<ScheduleSummary | null> {
  const { clock, keyValueStorage, notificationScheduler } = store.services;
  const loggedTriggers = await readTriggerLog(keyValueStorage);
  const now = clock.getNow();
  const { data } = store.state;
  const { digestTime, isDigestEnabled } = data.settings;
  const firedTriggers = listFiredTriggers(loggedTriggers, now);
  const startDate = getFirstDigestDate(now, digestTime, firedTriggers);
  const plan =
    isPermitted && isDigestEnabled ? planNotifications(data, toCalendarDate(now), startDate) : null;

  const digests = (plan?.digests ?? []).map((digest) => ({
    ...digest,
    triggerTime: getTriggerTime(digest.date, digestTime),
  }));
  await writeTriggerLog(keyValueStorage, [...firedTriggers, ...digests], loggedTriggers);
  await reconcileSchedule(
    notificationScheduler,
    digests.map(({ date, ...notification }) => ({ id: `digest-${date}`, ...notification })),
  );
  if (!plan) return null;
  const { scheduledThrough, completeThrough } = plan;
  return { digestCount: digests.length, scheduledThrough, completeThrough };
}
