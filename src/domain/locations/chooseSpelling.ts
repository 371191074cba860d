import { compareNames } from '../text/compareNames';

/** How often each spelling of one name occurs. */
export type SpellingCounts = Map<string, number>;

export function countSpelling(counts: SpellingCounts, spelling: string | null): void {
  const trimmedSpelling = spelling?.trim();
  if (trimmedSpelling) counts.set(trimmedSpelling, (counts.get(trimmedSpelling) ?? 0) + 1);
}

/**
 * Returns the most common spelling. A tie prefers the capitalised form, then the accented one, and
 * the result never depends on insertion order.
 */
export function chooseSpelling(counts: SpellingCounts): string | undefined {
  const entries = [...counts].sort(
    ([first, firstCount], [second, secondCount]) =>
      secondCount - firstCount ||
      rankCapitalization(second) - rankCapitalization(first) ||
      countNonAsciiCharacters(second) - countNonAsciiCharacters(first) ||
      compareNames(first, second) ||
      (first < second ? -1 : 1),
  );
  return entries[0]?.[0];
}

/** Ranks "Lyon" above "LYON", and that above "lyon". */
function rankCapitalization(spelling: string): number {
  const initial = spelling.charAt(0);
  if (initial === initial.toLowerCase()) return 0;
  return spelling === spelling.toUpperCase() ? 1 : 2;
}

function countNonAsciiCharacters(spelling: string): number {
  return spelling.match(/[\u0080-\uffff]/g)?.length ?? 0;
}
