import { InvalidBackupError } from '../../domain/backup/backupErrors';
import type { MergedCircles } from '../../domain/backup/mergeCircles';
import { BUILT_IN_CIRCLES, type Circle, findCircleByName } from '../../domain/circles/circle';

const BUILT_IN_IDS = new Set(BUILT_IN_CIRCLES.map(({ id }) => id));

/**
 * Returns circles that include each built-in circle exactly once. If a built-in id is absent, the
 * circle with its default name takes that id; without one, the default circle is added.
 */
export function normalizeCircles(backupCircles: readonly Circle[]): MergedCircles {
  const circleIdMap = new Map<string, string>();
  const addedCircles: Circle[] = [];
  for (const defaultCircle of BUILT_IN_CIRCLES) {
    if (backupCircles.some(({ id }) => id === defaultCircle.id)) continue;
    const sameNameCircle = findCircleByName(backupCircles, defaultCircle.name);
    if (sameNameCircle && !BUILT_IN_IDS.has(sameNameCircle.id)) {
      circleIdMap.set(sameNameCircle.id, defaultCircle.id);
    } else {
      addedCircles.push(defaultCircle);
    }
  }

  const circles = [...addedCircles, ...backupCircles].map((circle) => {
    const id = circleIdMap.get(circle.id) ?? circle.id;
    return { ...circle, id, builtIn: BUILT_IN_IDS.has(id) };
  });
  checkNamesAreUnique(circles);
  return { circles, circleIdMap };
}

function checkNamesAreUnique(circles: readonly Circle[]): void {
  const names = new Set<string>();
  for (const { name } of circles) {
    if (names.has(name.toLowerCase())) {
      throw new InvalidBackupError(`It has two circles named “${name}”.`);
    }
    names.add(name.toLowerCase());
  }
}
