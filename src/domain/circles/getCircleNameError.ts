import * as v from 'valibot';

import { type Circle, circleSchema, findCircleByName } from './circle';

/** Returns `null` for a valid name. `otherCircles` excludes the circle that is being named. */
export function getCircleNameError(name: string, otherCircles: readonly Circle[]): string | null {
  const result = v.safeParse(circleSchema.entries.name, name);
  if (!result.success) return result.issues[0].message;
  const sameNameCircle = findCircleByName(otherCircles, name);
  return sameNameCircle ? `You already have a circle named “${sameNameCircle.name}”` : null;
}
