import type { Person } from './person';

const LETTER_PATTERN = /[\p{L}\p{N}]/u;
// Arabic letters join when adjacent, and two CJK or Indic characters read as a different word.
const SINGLE_INITIAL_PATTERN = /[\u0600-\u0dff\u3040-\ud7af]/;

/** Returns the first letters of the first and last words, or the first symbol of `name`. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => LETTER_PATTERN.exec(word)?.[0] ?? []);
  const [firstLetter] = letters;
  if (firstLetter === undefined) return Array.from(name)[0] ?? '';
  const isSingle = letters.length === 1 || SINGLE_INITIAL_PATTERN.test(firstLetter);
  return (isSingle ? firstLetter : `${firstLetter}${letters.at(-1)}`).toUpperCase();
}

/** Returns what the user would call the person in a sentence: the nickname or the first word. */
export function getShortName({ name, nickname }: Pick<Person, 'name' | 'nickname'>): string {
  const [firstWord = name] = name.split(/\s+/);
  const isTitleOrInitial = firstWord.endsWith('.') || firstWord.length < 2;
  return nickname ?? (isTitleOrInitial ? name : firstWord);
}
