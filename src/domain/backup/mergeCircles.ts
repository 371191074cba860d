import type { Circle } from '../circles/circle';
import { sortCircles } from '../data/appData';
import { mergeById } from './mergeById';
import type { CircleIdMap } from './remapCircleIds';

export interface MergedCircles {
  circles: Circle[];
  circleIdMap: CircleIdMap;
}

/** Merges by id, then combines circles that have the same name, so that names stay unique. */
export function mergeCircles(
  localCircles: readonly Circle[],
  backupCircles: readonly Circle[],
): MergedCircles {
  const circles = mergeById(localCircles, appendSortOrders(localCircles, backupCircles));
  const builtInCircles = circles.filter(({ builtIn }) => builtIn);
  const customCircles = circles.filter(({ builtIn }) => !builtIn);
  return combineByName([...resolveBuiltInNames(builtInCircles, localCircles), ...customCircles]);
}

/** Keeps the local order, and sorts circles that only the backup has after the local ones. */
function appendSortOrders(
  localCircles: readonly Circle[],
  backupCircles: readonly Circle[],
): Circle[] {
  const localSortOrders = new Map(localCircles.map(({ id, sortOrder }) => [id, sortOrder]));
  let lastSortOrder = Math.max(-1, ...localSortOrders.values());
  return sortCircles(backupCircles).map((circle) => ({
    ...circle,
    sortOrder: localSortOrders.get(circle.id) ?? ++lastSortOrder,
  }));
}

/** Built-in circles cannot be combined, so a name conflict among them keeps the local names. */
function resolveBuiltInNames(builtInCircles: Circle[], localCircles: readonly Circle[]): Circle[] {
  const names = new Set(builtInCircles.map(({ name }) => name.toLowerCase()));
  if (names.size === builtInCircles.length) return builtInCircles;
  return builtInCircles.map((circle) => ({
    ...circle,
    name: localCircles.find(({ id }) => id === circle.id)?.name ?? circle.name,
  }));
}

/** The first circle with each name replaces the later ones. */
function combineByName(circles: readonly Circle[]): MergedCircles {
  const circlesByName = new Map<string, Circle>();
  const circleIdMap = new Map<string, string>();
  for (const circle of circles) {
    const name = circle.name.toLowerCase();
    const firstCircle = circlesByName.get(name);
    if (firstCircle) circleIdMap.set(circle.id, firstCircle.id);
    else circlesByName.set(name, circle);
  }
  return { circles: [...circlesByName.values()], circleIdMap };
}
