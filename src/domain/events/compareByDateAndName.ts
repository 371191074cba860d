import { compareNames } from '../text/compareNames';
import type { PersonEvent } from './listEvents';

type DatedItem = Pick<PersonEvent, 'date' | 'person'>;

export function compareByDateAndName(first: DatedItem, second: DatedItem): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return compareNames(first.person.name, second.person.name);
}
