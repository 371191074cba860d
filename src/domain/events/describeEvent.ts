import type { PersonEvent } from './listEvents';

/** "Turns 34", "Birthday", "Would have turned 90", or the label of an important date. */
export function describeEvent({ person, label, age }: Omit<PersonEvent, 'key'>): string {
  if (label !== null) return label;
  if (person.isDeceased) return age ? `Would have turned ${age}` : 'Would have had a birthday';
  return age ? `Turns ${age}` : 'Birthday';
}

/** Returns whether the event is the birthday of a living person. */
export function isCelebratedBirthday({ person, label }: Omit<PersonEvent, 'key'>): boolean {
  return label === null && !person.isDeceased;
}
