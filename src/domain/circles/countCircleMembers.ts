import type { AppData } from '../data/appData';

/** Returns member counts by circle id. A circle without members has no entry. */
export function countCircleMembers(people: AppData['people']): Map<string, number> {
  const memberCounts = new Map<string, number>();
  for (const { circleIds } of people.values()) {
    for (const id of circleIds) memberCounts.set(id, (memberCounts.get(id) ?? 0) + 1);
  }
  return memberCounts;
}
