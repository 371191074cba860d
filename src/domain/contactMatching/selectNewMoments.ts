import type { MomentFields } from '../moments/moment';

/**
 * Returns the `cardMoments` that `moments` lacks. Each existing moment accounts for one card moment:
 * an equal one, or else one of the same date and kind, since the user may have retitled it.
 */
export function selectNewMoments(
  moments: readonly MomentFields[],
  cardMoments: readonly MomentFields[],
): readonly MomentFields[] {
  if (moments.length === 0 || cardMoments.length === 0) return cardMoments;
  const getExactKey = ({ date, title }: MomentFields): string => `${date} ${title}`;
  const getLooseKey = ({ date, kind }: MomentFields): string => `${date} ${kind}`;
  return subtractByKey(
    subtractByKey(cardMoments, moments, getExactKey),
    subtractByKey(moments, cardMoments, getExactKey),
    getLooseKey,
  );
}

/** The multiset difference: each of `removedItems` removes at most one of `items`. */
export function subtractByKey<Item>(
  items: readonly Item[],
  removedItems: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  const counts = new Map<string, number>();
  for (const key of removedItems.map(getKey)) counts.set(key, (counts.get(key) ?? 0) + 1);
  return items.filter((item) => {
    const key = getKey(item);
    const count = counts.get(key) ?? 0;
    counts.set(key, count - 1);
    return count <= 0;
  });
}
