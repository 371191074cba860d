import { type CalendarDate, createClampedDate, getDateParts } from '../dates/calendarDate';
import type { Person } from '../people/person';

/** One occurrence of a birthday or an important date. */
export interface PersonEvent {
  key: string;
  person: Person;
  date: CalendarDate;
  /** The label of an important date, or `null` for a birthday. */
  label: string | null;
  /** The age reached on a birthday, when the birth year is known. */
  age: number | null;
}

type AnnualDateLookup = (month: number, day: number) => readonly CalendarDate[];

/** Lists every occurrence from `startDate` through `endDate`, in no particular order. */
export function listEvents(
  people: readonly Person[],
  startDate: CalendarDate,
  endDate: CalendarDate,
): PersonEvent[] {
  const listAnnualDates = createAnnualDateLookup(startDate, endDate);
  const events: PersonEvent[] = [];

  function addBirthdays(person: Person, dates: readonly CalendarDate[]): void {
    for (const date of dates) {
      const age = person.birthYear === null ? null : getDateParts(date).year - person.birthYear;
      if (age === null || age >= 0) events.push({ key: person.id, person, date, label: null, age });
    }
  }

  function addImportantDates(person: Person): void {
    for (const { id, label, date: firstDate, yearly } of person.importantDates) {
      const { month, day } = getDateParts(firstDate);
      for (const date of listAnnualDates(month, day)) {
        if (yearly ? date >= firstDate : date === firstDate) {
          events.push({ key: `${person.id}/${id}`, person, date, label, age: null });
        }
      }
    }
  }

  for (const person of people) {
    if (person.birthMonth !== null && person.birthDay !== null) {
      const dates = listAnnualDates(person.birthMonth, person.birthDay);
      if (dates.length > 0) addBirthdays(person, dates);
    }
    if (person.importantDates.length > 0) addImportantDates(person);
  }
  return events;
}

/** Computes the dates in the range once per day of the year, instead of once per person. */
function createAnnualDateLookup(startDate: CalendarDate, endDate: CalendarDate): AnnualDateLookup {
  const startYear = getDateParts(startDate).year;
  const endYear = getDateParts(endDate).year;
  const datesByMonthDay = new Map<number, CalendarDate[]>();
  return (month, day) => {
    const monthDay = month * 100 + day;
    let dates = datesByMonthDay.get(monthDay);
    if (!dates) {
      dates = [];
      for (let year = startYear; year <= endYear; year += 1) {
        const date = createClampedDate(year, month, day);
        if (date >= startDate && date <= endDate) dates.push(date);
      }
      datesByMonthDay.set(monthDay, dates);
    }
    return dates;
  };
}
