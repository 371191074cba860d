import { memoizeByIdentity } from '../caching/memoizeByIdentity';
import type { Person } from '../people/person';
import { foldText } from '../text/foldText';

const MAX_SUGGESTION_COUNT = 6;

type People = ReadonlyMap<string, Person>;

export const listKnownInterests = memoizeByIdentity((people: People) =>
  rankByFrequency(people, (person) => person.interests),
);

export const listKnownSizeLabels = memoizeByIdentity((people: People) =>
  rankByFrequency(people, (person) => person.sizes.map(({ label }) => label)),
);

/** Returns the first few `candidates` that contain `text`, leaving out `usedValues` and repeats. */
export function suggestValues(
  candidates: readonly string[],
  text: string,
  usedValues: readonly string[],
): string[] {
  const foldedText = foldText(text.trim());
  const seenKeys = new Set(usedValues.map(foldText));
  const suggestions: string[] = [];
  for (const candidate of candidates) {
    const key = foldText(candidate);
    if (!key.includes(foldedText) || seenKeys.has(key)) continue;
    seenKeys.add(key);
    if (suggestions.push(candidate) === MAX_SUGGESTION_COUNT) break;
  }
  return suggestions;
}

function rankByFrequency(
  people: People,
  listValues: (person: Person) => readonly string[],
): string[] {
  const counts = new Map<string, number>();
  people.forEach((person) => {
    for (const value of listValues(person)) counts.set(value, (counts.get(value) ?? 0) + 1);
  });
  return [...counts].sort((first, second) => second[1] - first[1]).map(([value]) => value);
}
