import { type AppData, getMoments } from '../data/appData';
import { type CalendarDate, countDaysBetween, toCalendarDate } from '../dates/calendarDate';
import { isContactKind, type Moment } from '../moments/moment';
import type { Person } from '../people/person';
import { type ContactInterval, getContactInterval } from './contactInterval';

interface ContactStatus {
  lastContactDate: CalendarDate | null;
  interval: ContactInterval;
  /** Negative when overdue. `null` when the person gets no contact reminders. */
  daysUntilDue: number | null;
  isSnoozed: boolean;
}

/**
 * Returns the later of `person.lastContactAt` and the newest contact moment on or before `today`.
 * `moments` must be ordered newest first.
 */
export function getLastContactDate(
  person: Person,
  moments: readonly Moment[],
  today: CalendarDate,
): CalendarDate | null {
  const momentDate = moments.find(({ date, kind }) => date <= today && isContactKind(kind))?.date;
  if (momentDate === undefined) return person.lastContactAt;
  return person.lastContactAt !== null && person.lastContactAt > momentDate
    ? person.lastContactAt
    : momentDate;
}

/** Returns the day from which the contact interval counts. */
export function getReferenceDate(
  person: Person,
  lastContactDate: CalendarDate | null,
): CalendarDate {
  return lastContactDate ?? toCalendarDate(new Date(person.createdAt));
}

export function isPersonSnoozed(person: Person, today: CalendarDate): boolean {
  return person.snoozedUntil !== null && today < person.snoozedUntil;
}

export function getContactStatus(
  person: Person,
  data: AppData,
  today: CalendarDate,
): ContactStatus {
  const lastContactDate = getLastContactDate(person, getMoments(data, person.id), today);
  const interval = getContactInterval(person, data);
  const isSnoozed = isPersonSnoozed(person, today);
  if (interval.days === null || person.isArchived || person.isDeceased) {
    return { lastContactDate, interval, daysUntilDue: null, isSnoozed };
  }
  const referenceDate = getReferenceDate(person, lastContactDate);
  const daysUntilDue = interval.days - countDaysBetween(referenceDate, today);
  return { lastContactDate, interval, daysUntilDue, isSnoozed };
}
