import type { Person } from '../people/person';
import { foldText } from '../text/foldText';
import { listSearchFields, type SearchField } from './searchFields';

const LEADING_CONTEXT_LENGTH = 18;
const EXCERPT_LENGTH = 90;

/** Returns the text that explains a match, or `null` when the name contains all of `terms`. */
export function findMatchExcerpt(person: Person, terms: readonly string[]): SearchField | null {
  const foldedName = foldText(person.name);
  const term = terms.find((candidate) => !foldedName.includes(candidate));
  if (term === undefined) return null;
  for (const { label, text } of listSearchFields(person)) {
    const foldedOffset = foldText(text).indexOf(term);
    if (foldedOffset === -1) continue;
    return { label, text: cutExcerpt(text, toUnfoldedOffset(text, foldedOffset)) };
  }
  return null;
}

/** Folding changes lengths (ß becomes ss), so this bisects for the prefix of that folded length. */
function toUnfoldedOffset(text: string, foldedOffset: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (foldText(text.slice(0, middle)).length < foldedOffset) low = middle + 1;
    else high = middle;
  }
  return low;
}

function cutExcerpt(text: string, matchOffset: number): string {
  const contextStart = Math.max(0, matchOffset - LEADING_CONTEXT_LENGTH);
  const context = text.slice(contextStart, matchOffset);
  const start = contextStart === 0 ? 0 : contextStart + context.search(/\s/) + 1;
  const excerpt = text.slice(start, start + EXCERPT_LENGTH).replace(/\s+/g, ' ');
  return `${start > 0 ? '…' : ''}${excerpt}${start + EXCERPT_LENGTH < text.length ? '…' : ''}`;
}
