import type { Person } from '../people/person';
import { formatContactInterval } from './durations';

export const INHERITED_INTERVAL_TITLE = 'Circle or default';

/** Describes the interval that is set on a person, without resolving an inherited one. */
export function formatOwnInterval({
  contactIntervalDays,
  isContactReminderDisabled,
}: Pick<Person, 'contactIntervalDays' | 'isContactReminderDisabled'>): string {
  if (isContactReminderDisabled) return formatContactInterval(null);
  if (contactIntervalDays === null) return INHERITED_INTERVAL_TITLE;
  return formatContactInterval(contactIntervalDays);
}
