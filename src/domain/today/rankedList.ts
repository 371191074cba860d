type Comparator<Item> = (first: Item, second: Item) => number;

/** A list that is sorted only as far as it is shown, because comparing names is slow on Android. */
export interface RankedList<Item> {
  count: number;
  /** The first items in order, as many as the collapsed section shows. */
  firstItems: readonly Item[];
  /** Returns every item in order. The first call sorts. */
  listAll(): readonly Item[];
}

export function createRankedList<Item>(
  items: readonly Item[],
  compareItems: Comparator<Item>,
  firstItemCount: number,
): RankedList<Item> {
  let sortedItems: readonly Item[] | undefined;
  return {
    count: items.length,
    firstItems: selectFirstItems(items, compareItems, firstItemCount),
    listAll: () => (sortedItems ??= [...items].sort(compareItems)),
  };
}

/** Equals the first `count` items of a stable sort, for about one comparison per item. */
function selectFirstItems<Item>(
  items: readonly Item[],
  compareItems: Comparator<Item>,
  count: number,
): Item[] {
  const selectedItems: Item[] = [];
  for (const item of items) {
    const lastItem = selectedItems[count - 1];
    if (lastItem !== undefined && compareItems(item, lastItem) >= 0) continue;
    const index = selectedItems.findIndex((other) => compareItems(item, other) < 0);
    selectedItems.splice(index < 0 ? selectedItems.length : index, 0, item);
    if (selectedItems.length > count) selectedItems.pop();
  }
  return selectedItems;
}
