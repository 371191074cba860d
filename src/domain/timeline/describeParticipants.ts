import { formatCount } from '../formatting/formatCount';
import { getShortName } from '../people/names';
import type { Person } from '../people/person';

/** "With Tomás", "With Tomás and Mei", "With Tomás, Mei and 4 others". */
export function describeParticipants(people: readonly Person[]): string {
  const [firstName, secondName] = people.slice(0, 2).map(getShortName);
  if (firstName === undefined) return 'Nobody chosen yet';
  if (secondName === undefined) return `With ${firstName}`;
  if (people.length === 2) return `With ${firstName} and ${secondName}`;
  return `With ${firstName}, ${secondName} and ${formatCount(people.length - 2, 'other')}`;
}
