import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { Store } from '../store';
import { createDailySnapshot } from './createDailySnapshot';

/** Keeps the work away from start-up and from the interaction that changed the data. */
export const DAILY_SNAPSHOT_DELAY_MS = 10_000;

interface SnapshotScheduler {
  /** Starts the delay if a snapshot is due for a date that this scheduler has not yet handled. */
  scheduleSnapshot(): void;
  stop(): void;
}

/**
 * Writes the daily snapshot soon after the first change of a day, and again whenever the app moves
 * to the background with further changes. Each snapshot thus holds the last state of its day.
 */
export function createSnapshotScheduler(store: Store): SnapshotScheduler {
  let scheduledDate: CalendarDate | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runSnapshot(): void {
    createDailySnapshot(store).catch(() => {
      // The snapshot is still due, so the next change schedules another attempt.
      scheduledDate = null;
    });
  }

  const unsubscribe = store.services.appLifecycle.subscribe((lifecycleState) => {
    if (lifecycleState === 'background') runSnapshot();
  });

  return {
    scheduleSnapshot() {
      const { snapshotDueDate } = store.persistence.pendingWork;
      if (snapshotDueDate === null || snapshotDueDate === scheduledDate) return;
      scheduledDate = snapshotDueDate;
      clearTimeout(timer);
      timer = setTimeout(runSnapshot, DAILY_SNAPSHOT_DELAY_MS);
    },
    stop() {
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
