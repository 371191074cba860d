import type { CalendarDate } from '../dates/calendarDate';
import type { Person } from '../people/person';

export interface DueFollowUp {
  key: string;
  person: Person;
  followUpId: string;
  text: string;
  date: CalendarDate;
}

/** Lists the living people's follow-ups that are due by `endDate`, in no particular order. */
export function listDueFollowUps(people: readonly Person[], endDate: CalendarDate): DueFollowUp[] {
  const dueFollowUps: DueFollowUp[] = [];
  for (const person of people) {
    if (person.followUps.length === 0 || person.isDeceased) continue;
    for (const { id, text, dueDate } of person.followUps) {
      if (dueDate === null || dueDate > endDate) continue;
      dueFollowUps.push({ key: `${person.id}/${id}`, person, followUpId: id, text, date: dueDate });
    }
  }
  return dueFollowUps;
}
