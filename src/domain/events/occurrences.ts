import {
  type CalendarDate,
  countDaysBetween,
  createClampedDate,
  getDateParts,
} from '../dates/calendarDate';
import type { BirthdayFields } from '../people/listBirthdayErrors';
import type { ImportantDate } from '../people/person';

export interface NextBirthday {
  date: CalendarDate;
  daysUntil: number;
  /** The age reached on `date`, or `null` when the birth year is unknown. */
  age: number | null;
}

/** Returns the first birthday on or after `today`, or `null` when no birthday is recorded. */
export function getNextBirthday(person: BirthdayFields, today: CalendarDate): NextBirthday | null {
  if (person.birthDay === null || person.birthMonth === null) return null;
  const date = getNextAnnualDate(person.birthMonth, person.birthDay, today);
  return {
    date,
    daysUntil: countDaysBetween(today, date),
    age: person.birthYear === null ? null : getDateParts(date).year - person.birthYear,
  };
}

/**
 * Returns the first occurrence on or after `today`, or `null` for a one-off date in the past.
 * A yearly date never recurs before its own date.
 */
export function getNextOccurrence(
  { date, yearly }: ImportantDate,
  today: CalendarDate,
): CalendarDate | null {
  if (date >= today) return date;
  if (!yearly) return null;
  const { month, day } = getDateParts(date);
  return getNextAnnualDate(month, day, today);
}

function getNextAnnualDate(month: number, day: number, today: CalendarDate): CalendarDate {
  const { year } = getDateParts(today);
  const dateInCurrentYear = createClampedDate(year, month, day);
  return dateInCurrentYear >= today ? dateInCurrentYear : createClampedDate(year + 1, month, day);
}
