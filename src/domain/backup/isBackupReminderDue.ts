import {
  type CalendarDate,
  countDaysBetween,
  type Timestamp,
  toCalendarDate,
} from '../dates/calendarDate';
import type { DeviceState } from '../settings/deviceState';

export const BACKUP_REMINDER_DAYS = 30;

/** A dismissal hides the reminder for another `BACKUP_REMINDER_DAYS`. */
export function isBackupReminderDue(deviceState: DeviceState, today: CalendarDate): boolean {
  const { firstUnexportedChangeAt, backupReminderDismissedAt } = deviceState;
  const isOld = (timestamp: Timestamp): boolean =>
    countDaysBetween(toCalendarDate(new Date(timestamp)), today) > BACKUP_REMINDER_DAYS;

  if (firstUnexportedChangeAt === null || !isOld(firstUnexportedChangeAt)) return false;
  return backupReminderDismissedAt === null || isOld(backupReminderDismissedAt);
}
