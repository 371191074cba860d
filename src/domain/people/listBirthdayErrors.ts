import {
  type CalendarDate,
  createCalendarDate,
  getDateParts,
  getDaysInMonth,
  getMaxDaysInMonth,
  toCalendarDate,
} from '../dates/calendarDate';
import type { Person } from './person';
import { PERSON_LIMITS } from './personLimits';

export type BirthdayFields = Pick<Person, 'birthDay' | 'birthMonth' | 'birthYear'>;

interface BirthdayError {
  field: keyof BirthdayFields;
  message: string;
}

/** Returns at most one error per field. An empty list means that the birthday is valid or absent. */
export function listBirthdayErrors(birthday: BirthdayFields, today: CalendarDate): BirthdayError[] {
  const messages: [keyof BirthdayFields, string | null][] = [
    ['birthDay', getDayError(birthday)],
    ['birthMonth', getMonthError(birthday)],
    ['birthYear', getYearError(birthday, today)],
  ];
  return messages.flatMap(([field, message]) => (message ? [{ field, message }] : []));
}

/** Returns whether the birthday was valid on the day on which `person` was last saved. */
export function hasValidBirthday(person: Person): boolean {
  return listBirthdayErrors(person, toCalendarDate(new Date(person.updatedAt))).length === 0;
}

function getDayError({ birthDay, birthMonth }: BirthdayFields): string | null {
  if (birthDay === null) return birthMonth === null ? null : 'Add the day too';
  const dayCount = getMaxDaysInMonth(birthMonth ?? 1);
  if (birthDay >= 1 && birthDay <= dayCount) return null;
  return birthMonth === null ? 'Day must be 1–31' : `That month has days 1–${dayCount}`;
}

function getMonthError({ birthDay, birthMonth }: BirthdayFields): string | null {
  if (birthMonth === null) return birthDay === null ? null : 'Choose the month too';
  return birthMonth >= 1 && birthMonth <= 12 ? null : 'Month must be 1–12';
}

function getYearError(birthday: BirthdayFields, today: CalendarDate): string | null {
  const { birthDay, birthMonth, birthYear } = birthday;
  if (birthYear === null) return null;
  const currentYear = getDateParts(today).year;
  if (!(birthYear >= PERSON_LIMITS.minBirthYear && birthYear <= currentYear)) {
    return `Birth year must be between ${PERSON_LIMITS.minBirthYear} and ${currentYear}`;
  }
  if (birthDay === null || birthMonth === null) return null;
  if (birthMonth === 2 && birthDay === 29 && getDaysInMonth(birthYear, 2) === 28) {
    return `${birthYear} had no 29 February`;
  }
  const isInFuture = createCalendarDate(birthYear, birthMonth, birthDay) > today;
  return isInFuture ? 'A birth date can’t be in the future' : null;
}
