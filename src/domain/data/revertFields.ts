/**
 * Returns `current` with each field that `before` and `after` differ in set back to its value in
 * `before`, unless it was edited since. A list that was edited since is reverted item by item.
 */
export function revertFields<Item extends object>(current: Item, before: Item, after: Item): Item {
  if (before === after) return current;
  if (current === after) return before;
  const reverted = { ...current };
  for (const key of Object.keys(before) as (keyof Item)[]) {
    reverted[key] = revertValue(current[key], before[key], after[key]);
  }
  return reverted;
}

function revertValue<Value>(current: Value, before: Value, after: Value): Value {
  if (current === after) return before;
  const isEditedList =
    before !== after && Array.isArray(current) && Array.isArray(before) && Array.isArray(after);
  return isEditedList ? (revertItems(current, before, after) as Value) : current;
}

/** Compares items by content, because saving a form replaces every item with a copy. */
function revertItems(current: unknown[], before: unknown[], after: unknown[]): unknown[] {
  const addedItems = subtractItems(after, before);
  const removedItems = subtractItems(before, after);
  return [...subtractItems(current, addedItems), ...subtractItems(removedItems, current)];
}

function subtractItems(items: unknown[], excludedItems: unknown[]): unknown[] {
  const excludedTexts = new Set(excludedItems.map((item) => JSON.stringify(item)));
  return items.filter((item) => !excludedTexts.has(JSON.stringify(item)));
}
