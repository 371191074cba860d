import type { AppData } from '../data/appData';
import { putPeople } from '../data/mutations';
import type { CalendarDate, Timestamp } from '../dates/calendarDate';
import { getContactStatus } from './contactStatus';

/** Ends the snooze of each person who is no longer overdue, so that it hides no later reminder. */
export function endObsoleteSnoozes(
  data: AppData,
  personIds: readonly string[],
  today: CalendarDate,
  now: Timestamp,
): AppData {
  const updatedPeople = personIds.flatMap((personId) => {
    const person = data.people.get(personId);
    if (!person?.snoozedUntil) return [];
    const isOverdue = (getContactStatus(person, data, today).daysUntilDue ?? 0) < 0;
    return isOverdue ? [] : { ...person, snoozedUntil: null, updatedAt: now };
  });
  return putPeople(data, updatedPeople);
}
