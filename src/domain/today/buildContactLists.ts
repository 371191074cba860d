import type { AppData } from '../data/appData';
import type { CalendarDate } from '../dates/calendarDate';
import { compareNames } from '../text/compareNames';
import { type DuePerson, listDuePeople } from './listDuePeople';
import { createRankedList, type RankedList } from './rankedList';

const SHOWN_OVERDUE_COUNT = 10;

export interface ContactLists {
  /** Most overdue first, then by name. Snoozed people are left out. */
  overduePeople: RankedList<DuePerson>;
  /** The number of overdue people who are snoozed. */
  snoozedCount: number;
  /** The number of people with reminders whose last contact is today. */
  contactedTodayCount: number;
  /** Who becomes overdue soonest, among those who are neither snoozed nor contacted today. */
  nextDuePerson: DuePerson | null;
  hasContactReminders: boolean;
}

export function buildContactLists(data: AppData, today: CalendarDate): ContactLists {
  const duePeople = listDuePeople(data, today);
  const overduePeople: DuePerson[] = [];
  let snoozedCount = 0;
  let contactedTodayCount = 0;
  let nextDuePerson: DuePerson | null = null;

  for (const entry of duePeople) {
    if (entry.daysUntilDue < 0) {
      if (entry.isSnoozed) snoozedCount += 1;
      else overduePeople.push(entry);
    } else if (entry.lastContactDate === today) {
      contactedTodayCount += 1;
    } else if (!entry.isSnoozed && entry.daysUntilDue < (nextDuePerson?.daysUntilDue ?? Infinity)) {
      nextDuePerson = entry;
    }
  }
  return {
    overduePeople: createRankedList(overduePeople, compareDuePeople, SHOWN_OVERDUE_COUNT),
    snoozedCount,
    contactedTodayCount,
    nextDuePerson,
    hasContactReminders: duePeople.length > 0,
  };
}

function compareDuePeople(first: DuePerson, second: DuePerson): number {
  return (
    first.daysUntilDue - second.daysUntilDue || compareNames(first.person.name, second.person.name)
  );
}
