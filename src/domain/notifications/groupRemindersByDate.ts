import { getContactStatus } from '../contact/contactStatus';
import type { AppData } from '../data/appData';
import { addDays, type CalendarDate, countDaysBetween } from '../dates/calendarDate';
import { listEvents, type PersonEvent } from '../events/listEvents';
import type { Person } from '../people/person';
import { listActivePeople } from '../today/listActivePeople';
import { type DueFollowUp, listDueFollowUps } from '../today/listDueFollowUps';
import { type DuePerson, listDuePeople } from '../today/listDuePeople';

/** What one day's digest has to say. */
export interface DailyReminders {
  date: CalendarDate;
  birthdays: PersonEvent[];
  importantDates: PersonEvent[];
  followUps: DueFollowUp[];
  /** The events that are `settings.advanceNoticeDays` after `date`. */
  advanceNotices: PersonEvent[];
  newlyOverduePeople: Person[];
}

/** Returns the days from `startDate` through `endDate` that have a reminder, in date order. */
export function groupRemindersByDate(
  data: AppData,
  today: CalendarDate,
  startDate: CalendarDate,
  endDate: CalendarDate,
): DailyReminders[] {
  const { advanceNoticeDays } = data.settings;
  const people = listActivePeople(data);
  const days = Array.from({ length: countDaysBetween(today, endDate) + 1 }, (_, dayIndex) =>
    createEmptyDay(addDays(today, dayIndex)),
  );
  const dayIndexesByDate = new Map(days.map(({ date }, dayIndex) => [date, dayIndex]));
  const getDayIndex = (date: CalendarDate): number =>
    dayIndexesByDate.get(date) ?? countDaysBetween(today, date);

  for (const event of listEvents(people, today, addDays(endDate, advanceNoticeDays))) {
    const dayIndex = getDayIndex(event.date);
    const day = days[dayIndex];
    (event.label === null ? day?.birthdays : day?.importantDates)?.push(event);
    if (advanceNoticeDays > 0 && !event.person.isDeceased) {
      days[dayIndex - advanceNoticeDays]?.advanceNotices.push(event);
    }
  }
  for (const followUp of listDueFollowUps(people, endDate)) {
    days[getDayIndex(followUp.date)]?.followUps.push(followUp);
  }
  for (const duePerson of listDuePeople(data, today)) {
    const dayIndex = countDaysUntilListed(duePerson, data, today);
    if (dayIndex >= 0) days[dayIndex]?.newlyOverduePeople.push(duePerson.person);
  }
  return days.filter((day) => day.date >= startDate && hasReminders(day));
}

/** Lists one person per reminder, so a person can appear several times. */
export function listRemindedPeople(day: DailyReminders): Person[] {
  return [...day.birthdays, ...day.importantDates, ...day.followUps, ...day.advanceNotices]
    .map(({ person }) => person)
    .concat(day.newlyOverduePeople);
}

function hasReminders(day: DailyReminders): boolean {
  const { birthdays, importantDates, followUps, advanceNotices, newlyOverduePeople } = day;
  return [birthdays, importantDates, followUps, advanceNotices, newlyOverduePeople].some(
    (reminders) => reminders.length > 0,
  );
}

function createEmptyDay(date: CalendarDate): DailyReminders {
  return {
    date,
    birthdays: [],
    importantDates: [],
    followUps: [],
    advanceNotices: [],
    newlyOverduePeople: [],
  };
}

/** Counts the days until the person enters the overdue list. Negative if that was before `today`. */
function countDaysUntilListed(
  { person, moments, daysUntilDue }: DuePerson,
  data: AppData,
  today: CalendarDate,
): number {
  let dayCount = daysUntilDue + 1;
  if (person.snoozedUntil !== null) {
    dayCount = Math.max(dayCount, countDaysBetween(today, person.snoozedUntil));
  }
  // A planned contact counts from its date, and so postpones the day.
  const hasPlannedMoment = (moments[0]?.date ?? today) > today;
  while (hasPlannedMoment && dayCount > 0) {
    const remainingDays = getContactStatus(person, data, addDays(today, dayCount)).daysUntilDue;
    if (remainingDays === null || remainingDays < 0) break;
    dayCount += remainingDays + 1;
  }
  return dayCount;
}
