import { type Circle, createCircle } from '../../domain/circles/circle';
import { getCircleNameError } from '../../domain/circles/getCircleNameError';
import { putCircles, removeCircle } from '../../domain/data/mutations';
import { applyChange, applyUndoableChange, getTimestamp } from '../changes';
import type { Store } from '../store';

type CircleFields = Pick<
  Circle,
  'name' | 'color' | 'contactIntervalDays' | 'isContactReminderDisabled'
>;

/** Throws for a name that `getCircleNameError` rejects. */
export function addCircle(
  store: Store,
  fields: Pick<CircleFields, 'name'> & Partial<CircleFields>,
): Circle {
  const id = store.services.idGenerator.createId();
  const updatedAt = getTimestamp(store);
  return saveCircle(store, createCircle(store.state.data.circles, { ...fields, id, updatedAt }));
}

/** Throws for a name that `getCircleNameError` rejects. */
export function updateCircle(store: Store, circle: Circle, fields: Partial<CircleFields>): void {
  saveCircle(store, { ...circle, ...fields, updatedAt: getTimestamp(store) });
}

export function deleteCircle(store: Store, circle: Circle): void {
  if (circle.builtIn) throw new Error(`The built-in circle ${circle.id} cannot be deleted`);
  const data = removeCircle(store.state.data, circle.id, getTimestamp(store));
  applyUndoableChange(store, data, `${circle.name} deleted`);
}

function saveCircle(store: Store, circle: Circle): Circle {
  const { data } = store.state;
  const otherCircles = data.circles.filter(({ id }) => id !== circle.id);
  const nameError = getCircleNameError(circle.name, otherCircles);
  if (nameError) throw new Error(`Invalid name for circle ${circle.id}: ${nameError}`);
  const savedCircle = { ...circle, name: circle.name.trim() };
  applyChange(store, putCircles(data, [savedCircle]));
  return savedCircle;
}
