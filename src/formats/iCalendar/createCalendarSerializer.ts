import ICAL from 'ical.js';

import {
  addDays,
  type CalendarDate,
  createClampedDate,
  getDateParts,
  type Timestamp,
} from '../../domain/dates/calendarDate';
import type { Person } from '../../domain/people/person';
import {
  type ContactSerializer,
  KEEPER_PRODUCT_ID,
  LINE_BREAK,
} from '../contacts/contactSerializer';
import { type JsonProperty, serializeProperty } from '../contacts/serializeProperty';

interface CalendarEvent {
  /** Stable across exports, so that a calendar updates the event instead of adding a second one. */
  id: string;
  title: string;
  startDate: CalendarDate;
  /** `null` for a one-off event. */
  recurrence: object | null;
}

/** Writes birthdays and important dates as all-day events. */
export function createCalendarSerializer(today: CalendarDate, now: Timestamp): ContactSerializer {
  const calendarProperties = serializeProperties([
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', KEEPER_PRODUCT_ID],
    ['x-wr-calname', {}, 'unknown', 'Keeper'],
  ]);
  return {
    header: `BEGIN:VCALENDAR${LINE_BREAK}${calendarProperties}`,
    serializeContact: ({ person }) =>
      listCalendarEvents(person, today)
        .map((event) => serializeEvent(event, now))
        .join(''),
    footer: `END:VCALENDAR${LINE_BREAK}`,
  };
}

function listCalendarEvents(person: Person, today: CalendarDate): CalendarEvent[] {
  const { id, name, birthDay, birthMonth, birthYear } = person;
  const events = person.importantDates.map(({ id: dateId, label, date, yearly }): CalendarEvent => {
    const { month, day } = getDateParts(date);
    const recurrence = yearly ? createYearlyRecurrence(month, day) : null;
    return { id: `${id}-${dateId}`, title: `${name}: ${label}`, startDate: date, recurrence };
  });
  if (birthDay === null || birthMonth === null) return events;
  const birthday = {
    id: `${id}-birthday`,
    title: person.isDeceased ? `Remembering ${name}` : `${name}’s birthday`,
    startDate: createClampedDate(birthYear ?? getDateParts(today).year, birthMonth, birthDay),
    recurrence: createYearlyRecurrence(birthMonth, birthDay),
  };
  return [birthday, ...events];
}

/** A plain yearly rule skips 29 February in three years of four. The month's last day does not. */
function createYearlyRecurrence(month: number, day: number): object {
  return month === 2 && day === 29
    ? { freq: 'YEARLY', bymonth: 2, bymonthday: -1 }
    : { freq: 'YEARLY' };
}

function serializeEvent(
  { id, title, startDate, recurrence }: CalendarEvent,
  now: Timestamp,
): string {
  const properties: JsonProperty[] = [
    ['uid', {}, 'text', `${id}@keeper`],
    ['dtstamp', {}, 'date-time', now.replace(/\.\d+/, '')],
    ['dtstart', {}, 'date', startDate],
    ['dtend', {}, 'date', addDays(startDate, 1)],
    ['summary', {}, 'text', title],
    ['transp', {}, 'text', 'TRANSPARENT'],
  ];
  if (recurrence) properties.push(['rrule', {}, 'recur', recurrence]);
  return `BEGIN:VEVENT${LINE_BREAK}${serializeProperties(properties)}END:VEVENT${LINE_BREAK}`;
}

function serializeProperties(properties: JsonProperty[]): string {
  return properties.map((property) => serializeProperty(property, ICAL.design.icalendar)).join('');
}
