/** Returns a copy of `items` without `item` when it has it, and otherwise with it. */
export function toggleSetItem<Item>(items: ReadonlySet<Item> | null, item: Item): Set<Item> {
  const nextItems = new Set(items);
  if (!nextItems.delete(item)) nextItems.add(item);
  return nextItems;
}
