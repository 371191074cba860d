import type { Person } from '../people/person';

/** Returns the IDs of the members whose own "No reminders" overrides the circle's interval. */
export function listReminderDisabledIds(
  people: ReadonlyMap<string, Person>,
  circleId: string,
): string[] {
  return [...people.values()]
    .filter((person) => person.isContactReminderDisabled && person.circleIds.includes(circleId))
    .map(({ id }) => id);
}
