/** Bounds the comparisons per lookup, so that thousands of equal keys still take linear time. */
const MAX_CANDIDATES_PER_KEY = 32;

const NO_CANDIDATES: readonly never[] = [];

/** A map from a key to the first few items that have it. */
export class CandidateIndex<Item> {
  private readonly itemsByKey = new Map<string, Item[]>();

  add(key: string, item: Item): void {
    const items = this.itemsByKey.get(key);
    if (!items) this.itemsByKey.set(key, [item]);
    else if (items.length < MAX_CANDIDATES_PER_KEY) items.push(item);
  }

  get(key: string): readonly Item[] {
    return this.itemsByKey.get(key) ?? NO_CANDIDATES;
  }
}
