import type { Person } from '../people/person';

/** Circle ids that no longer exist, each mapped to the id of the circle that replaces it. */
export type CircleIdMap = ReadonlyMap<string, string>;

/** Returns `person` itself when none of their circle ids is a key of `circleIdMap`. */
export function remapCircleIds(person: Person, circleIdMap: CircleIdMap): Person {
  if (!person.circleIds.some((id) => circleIdMap.has(id))) return person;
  const circleIds = person.circleIds.map((id) => circleIdMap.get(id) ?? id);
  return { ...person, circleIds: [...new Set(circleIds)] };
}
