import { formatCount } from './formatCount';

const DAYS_PER_YEAR = 365.25;
const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;

/** "today", "tomorrow", "in 8 days". */
export function formatDaysUntil(dayCount: number): string {
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${formatCount(dayCount, 'day')}`;
}

/** "today", "yesterday", "5 days ago", "3 weeks ago", "14 months ago", "3 years ago". */
export function formatDaysAgo(dayCount: number): string {
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  if (dayCount >= 14 && dayCount < 60) return `${Math.round(dayCount / 7)} weeks ago`;
  return `${formatDuration(dayCount)} ago`;
}

/** Exact up to 99 days, then "4 months", and from two years "3 years". */
export function formatDuration(dayCount: number): string {
  if (dayCount < 100) return formatCount(dayCount, 'day');
  const monthCount = Math.round(dayCount / DAYS_PER_MONTH);
  if (monthCount === 12) return '1 year';
  if (monthCount < 24) return formatCount(monthCount, 'month');
  return formatCount(Math.round(dayCount / DAYS_PER_YEAR), 'year');
}

/** "due in 9 days", "due today", "overdue 10 days". */
export function formatDueStatus(daysUntilDue: number): string {
  if (daysUntilDue === 0) return 'due today';
  return daysUntilDue > 0
    ? `due in ${formatCount(daysUntilDue, 'day')}`
    : `overdue ${formatDuration(-daysUntilDue)}`;
}

/** "Every day", "Every 30 days", or "No reminders" for `null`. */
export function formatContactInterval(dayCount: number | null): string {
  if (dayCount === null) return 'No reminders';
  return dayCount === 1 ? 'Every day' : `Every ${dayCount} days`;
}
