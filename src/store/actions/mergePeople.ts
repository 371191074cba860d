import { applyMerge } from '../../domain/duplicates/applyMerge';
import type { MergeChoices } from '../../domain/duplicates/mergeFields';
import { planMerge } from '../../domain/duplicates/planMerge';
import { applyUndoableChange, getTimestamp } from '../changes';
import type { Store } from '../store';

/** Merges the second person into the first, and shows an Undo toast. */
export function mergePeople(
  store: Store,
  [firstId, secondId]: readonly [string, string],
  choices: MergeChoices = {},
): void {
  const { data, today } = store.state;
  const first = data.people.get(firstId);
  const second = data.people.get(secondId);
  if (!first || !second || first === second) {
    throw new Error(`personIds must name two existing people, got ${firstId} and ${secondId}`);
  }
  const plan = planMerge(data, first, second, choices);
  const createId = (): string => store.services.idGenerator.createId();
  const merged = applyMerge(data, plan, { today, now: getTimestamp(store), createId });
  applyUndoableChange(store, merged, `Merged into ${plan.person.name}`);
}
