import { type Circle, circleSchema } from '../../domain/circles/circle';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { type Moment, momentSchema } from '../../domain/moments/moment';
import { listBirthdayErrors } from '../../domain/people/listBirthdayErrors';
import { type Person, personSchema } from '../../domain/people/person';
import { type Trip, tripSchema } from '../../domain/trips/trip';
import type { RecordRules } from './parseRecords';

const LISTS_WITH_IDS = ['importantDates', 'followUps', 'giftIdeas'] as const;

export function createPersonRules(latestBirthDate: CalendarDate): RecordRules<Person> {
  return {
    label: 'Person',
    nameKey: 'name',
    schema: personSchema,
    getError(person) {
      const [birthdayError] = listBirthdayErrors(person, latestBirthDate);
      if (birthdayError) return `has an invalid “${birthdayError.field}”`;
      const listName = LISTS_WITH_IDS.find((name) => hasRepeatedId(person[name]));
      return listName ? `repeats an id in “${listName}”` : null;
    },
  };
}

export function createMomentRules(people: readonly Person[]): RecordRules<Moment> {
  const personIds = new Set(people.map(({ id }) => id));
  return {
    label: 'Moment',
    nameKey: 'title',
    schema: momentSchema,
    getError: ({ personId }) =>
      personIds.has(personId) ? null : 'belongs to a person who isn’t in the file',
  };
}

export const CIRCLE_RULES: RecordRules<Circle> = {
  label: 'Circle',
  nameKey: 'name',
  schema: circleSchema,
  getError: () => null,
};

export const TRIP_RULES: RecordRules<Trip> = {
  label: 'Trip',
  nameKey: 'city',
  schema: tripSchema,
  getError: ({ startDate, endDate }) => (endDate < startDate ? 'ends before it starts' : null),
};

function hasRepeatedId(items: readonly { id: string }[]): boolean {
  return items.length > 1 && new Set(items.map(({ id }) => id)).size < items.length;
}
