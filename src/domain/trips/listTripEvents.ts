import type { CalendarDate } from '../dates/calendarDate';
import { getNextBirthday, getNextOccurrence } from '../events/occurrences';
import type { Person } from '../people/person';
import { compareNames } from '../text/compareNames';
import type { Trip } from './trip';

export interface TripEvent {
  key: string;
  person: Person;
  date: CalendarDate;
  /** The label of an important date, or `null` for a birthday. */
  label: string | null;
  /** The age reached on a birthday, when the birth year is known. */
  age: number | null;
}

/** Lists the birthdays and important dates of `people` during the stay, in date order. */
export function listTripEvents(trip: Trip, people: readonly Person[]): TripEvent[] {
  return people
    .flatMap((person) => listNextEvents(person, trip.startDate))
    .filter(({ date }) => date <= trip.endDate)
    .sort((first, second) => {
      if (first.date !== second.date) return first.date < second.date ? -1 : 1;
      return compareNames(first.person.name, second.person.name);
    });
}

function listNextEvents(person: Person, startDate: CalendarDate): TripEvent[] {
  const events: TripEvent[] = [];
  const birthday = getNextBirthday(person, startDate);
  // A past trip can precede the person's birth.
  if (birthday && (birthday.age === null || birthday.age > 0)) {
    events.push({ key: person.id, person, date: birthday.date, label: null, age: birthday.age });
  }
  for (const importantDate of person.importantDates) {
    const date = getNextOccurrence(importantDate, startDate);
    const key = `${person.id}/${importantDate.id}`;
    if (date) events.push({ key, person, date, label: importantDate.label, age: null });
  }
  return events;
}
