import { type AppData, getMoments } from '../data/appData';
import type { Person } from '../people/person';
import { applyEntry, hasVisibleChange } from './applyEntry';
import { CircleRegistry } from './circleRegistry';
import type { ImportEntry } from './importEntry';

/** Returns whether importing `entry` would add anything to `person`. */
export function hasNewDetails({ cards }: ImportEntry, person: Person, data: AppData): boolean {
  if (person.photoUri === null && cards.some(({ photo }) => photo !== null)) return true;
  // The result is discarded, so its ids are never stored.
  const createId = (): string => 'unsaved';
  const circles = new CircleRegistry(data.circles, createId, person.updatedAt);
  const context = { createId, circles, report: () => undefined };
  return hasVisibleChange(person, applyEntry(person, getMoments(data, person.id), cards, context));
}
