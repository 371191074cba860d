import type { AppData } from '../data/appData';
import { addDays, type CalendarDate } from '../dates/calendarDate';
import { type DailyReminders, groupRemindersByDate } from './groupRemindersByDate';
import { type Digest, writeDigest } from './writeDigest';

/** iOS keeps 64 pending notifications. */
const MAX_DIGEST_COUNT = 60;
const PLANNED_DAY_COUNT = 365;
/** These first days keep every digest, so that distant birthdays never displace this month's. */
const PRIORITY_DAY_COUNT = 31;
/** When this many days already exceed `MAX_DIGEST_COUNT`, the rest of the year is not computed. */
const FIRST_PASS_DAY_COUNT = 90;
const REOPEN_REQUEST = 'Open Keeper to keep your reminders coming.';

interface NotificationPlan {
  /** At most one per day, in date order. */
  digests: Digest[];
  /** Every birthday through this date has a digest. */
  scheduledThrough: CalendarDate;
  /** Every reminder through this date has a digest. It is never after `scheduledThrough`. */
  completeThrough: CalendarDate;
}

/**
 * Plans a year of daily digests from `startDate`, which is `today` or later. When they exceed the
 * limit, days with a birthday take priority, and the last digest asks the user to open the app.
 */
export function planNotifications(
  data: AppData,
  today: CalendarDate,
  startDate: CalendarDate = today,
): NotificationPlan {
  const endDate = addDays(today, PLANNED_DAY_COUNT);
  const priorityEndDate = addDays(today, PRIORITY_DAY_COUNT);
  const hasPriority = (day: DailyReminders): boolean =>
    day.date <= priorityEndDate || day.birthdays.length > 0;

  let days = groupRemindersByDate(data, today, startDate, addDays(today, FIRST_PASS_DAY_COUNT));
  if (days.filter(hasPriority).length <= MAX_DIGEST_COUNT) {
    days = groupRemindersByDate(data, today, startDate, endDate);
  }
  const rankedDays = [...days.filter(hasPriority), ...days.filter((day) => !hasPriority(day))];
  const keptDays = new Set(rankedDays.slice(0, MAX_DIGEST_COUNT));
  const digests = days
    .filter((day) => keptDays.has(day))
    .map((day) => writeDigest(day, data.settings));

  const firstDroppedDay = days.find((day) => !keptDays.has(day));
  const lastDigest = digests.at(-1);
  if (!firstDroppedDay || !lastDigest) {
    return { digests, scheduledThrough: endDate, completeThrough: endDate };
  }
  const dayBeforeDrop = addDays(firstDroppedDay.date, -1);
  return {
    digests: [
      ...digests.slice(0, -1),
      { ...lastDigest, body: `${REOPEN_REQUEST}\n${lastDigest.body}` },
    ],
    scheduledThrough: lastDigest.date,
    completeThrough: dayBeforeDrop < lastDigest.date ? dayBeforeDrop : lastDigest.date,
  };
}
