import { formatCount } from '../formatting/formatCount';

const CONTROL_CHARACTER_PATTERN = /[\u0000-\u0008\u000b\u000c\u000e-\u001f]/g;
const LINE_BREAK_PATTERN = /\r\n?/g;
const WHITESPACE_PATTERN = /\s+/g;
const ANY_CONTROL_CHARACTER_PATTERN = /[\u0000-\u001f]/;
const MAX_QUOTED_LENGTH = 40;

/** Returns `text` in quotation marks, shortened to fit in an issue's reason. */
export function quoteValue(text: string): string {
  const characters = Array.from(toSingleLine(text.slice(0, MAX_QUOTED_LENGTH * 4)));
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTED_LENGTH).join('')}${ellipsis}”`;
}

function toSingleLine(text: string): string {
  if (!ANY_CONTROL_CHARACTER_PATTERN.test(text)) return text.trim();
  return text.replace(CONTROL_CHARACTER_PATTERN, '').replace(WHITESPACE_PATTERN, ' ').trim();
}

/** Applies length and count limits to one record, and collects a reason for everything it cuts. */
export class ValueLimiter {
  readonly reasons: string[] = [];

  /** Returns one trimmed line, which is empty for a missing value. */
  limitLine(text: string | null | undefined, maxLength: number, label: string): string {
    return text ? this.truncate(toSingleLine(text), maxLength, label) : '';
  }

  /** Like `limitLine`, but keeps line breaks. */
  limitText(text: string | null | undefined, maxLength: number, label: string): string {
    if (!text) return '';
    const cleanText = text.replace(CONTROL_CHARACTER_PATTERN, '').replace(LINE_BREAK_PATTERN, '\n');
    return this.truncate(cleanText.trim(), maxLength, label);
  }

  /** Keeps the first item for each key, up to `maxCount`. An empty key marks a blank item. */
  limitList<Item>(
    items: Item[],
    getKey: (item: Item) => string,
    maxCount: number,
    pluralLabel: string,
  ): Item[] {
    if (items.length === 0) return items;
    const keys = new Set<string>();
    const distinctItems = items.filter((item) => {
      const key = getKey(item);
      if (key === '' || keys.has(key)) return false;
      keys.add(key);
      return true;
    });
    if (distinctItems.length <= maxCount) return distinctItems;
    this.reasons.push(
      `Only the first ${maxCount} of ${distinctItems.length} ${pluralLabel} were kept`,
    );
    return distinctItems.slice(0, maxCount);
  }

  private truncate(text: string, maxLength: number, label: string): string {
    if (text.length <= maxLength) return text;
    // A code point takes at most two UTF-16 units, so the slice bounds the work on a huge value.
    const characters = Array.from(text.slice(0, 2 * maxLength + 1));
    if (characters.length <= maxLength) return text;
    this.reasons.push(`${label} was shortened to ${formatCount(maxLength, 'character')}`);
    return characters.slice(0, maxLength).join('').trimEnd();
  }
}
