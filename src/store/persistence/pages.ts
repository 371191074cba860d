/** One stored value: a JSON array of consecutive items of one collection. */
export interface Page {
  readonly key: string;
  readonly items: readonly object[];
  readonly textLength: number;
}

interface SerializedPage {
  readonly items: readonly object[];
  readonly text: string;
}

/**
 * In UTF-16 code units, each at most 3 bytes of UTF-8. Only a page with a single item can be longer.
 * A small page keeps the write after one edit small.
 */
const MAX_PAGE_TEXT_LENGTH = 64 * 1024;

/** A shorter page is rewritten with a changed neighbor, so that short pages do not accumulate. */
const MIN_PAGE_TEXT_LENGTH = MAX_PAGE_TEXT_LENGTH / 2;

/** Yields the pages that hold `items`: each unchanged page of `storedPages`, and new pages between. */
export function* paginateItems(
  items: readonly object[],
  storedPages: readonly Page[],
): Generator<Page | SerializedPage> {
  const matches = findUnchangedPages(items, storedPages);
  let nextIndex = 0;
  for (const [matchIndex, { page, startIndex }] of matches.entries()) {
    const endIndex = startIndex + page.items.length;
    const followsChange = startIndex > nextIndex;
    const precedesChange = endIndex < (matches[matchIndex + 1]?.startIndex ?? items.length);
    if (page.textLength < MIN_PAGE_TEXT_LENGTH && (followsChange || precedesChange)) continue;
    if (followsChange) yield* serializePages(items.slice(nextIndex, startIndex));
    yield page;
    nextIndex = endIndex;
  }
  yield* serializePages(items.slice(nextIndex));
}

/** Serializes one page at a time, so that the caller can yield to the event loop between pages. */
export function* serializePages(items: readonly object[]): Generator<SerializedPage> {
  let itemTexts: string[] = [];
  let startIndex = 0;
  let textLength = 1;
  for (const [index, item] of items.entries()) {
    const itemText = JSON.stringify(item);
    if (index > startIndex && textLength + itemText.length + 1 > MAX_PAGE_TEXT_LENGTH) {
      yield { items: items.slice(startIndex, index), text: `[${itemTexts.join(',')}]` };
      itemTexts = [];
      startIndex = index;
      textLength = 1;
    }
    itemTexts.push(itemText);
    textLength += itemText.length + 1;
  }
  if (itemTexts.length > 0) {
    yield { items: items.slice(startIndex), text: `[${itemTexts.join(',')}]` };
  }
}

export function parsePageItems(text: string): readonly object[] {
  const items: unknown = JSON.parse(text);
  if (!Array.isArray(items) || items.length === 0) {
    throw new Error('A page must be a non-empty JSON array');
  }
  return items;
}

export function joinPageItems(itemLists: readonly (readonly object[])[]): object[] {
  return ([] as object[]).concat(...itemLists);
}

interface PageMatch {
  page: Page;
  startIndex: number;
}

/** Records are immutable, so a page is unchanged while `items` has the same objects in a row. */
function findUnchangedPages(items: readonly object[], storedPages: readonly Page[]): PageMatch[] {
  const pagesByFirstRecord = new Map(
    storedPages.map((page) => [getFirstRecord(page.items[0]), page]),
  );
  const matches: PageMatch[] = [];
  let startIndex = 0;
  while (startIndex < items.length) {
    const page = pagesByFirstRecord.get(getFirstRecord(items[startIndex]));
    if (page && containsAt(items, page.items, startIndex)) {
      matches.push({ page, startIndex });
      startIndex += page.items.length;
    } else {
      startIndex += 1;
    }
  }
  return matches;
}

function getFirstRecord(item: object | undefined): unknown {
  return Array.isArray(item) ? item[0] : item;
}

function containsAt(
  items: readonly object[],
  expectedItems: readonly object[],
  startIndex: number,
): boolean {
  for (let offset = 0; offset < expectedItems.length; offset += 1) {
    const item = items[startIndex + offset];
    const expectedItem = expectedItems[offset];
    if (item !== expectedItem && !isSameSegment(item, expectedItem)) return false;
  }
  return true;
}

function isSameSegment(first: unknown, second: unknown): boolean {
  if (!Array.isArray(first) || !Array.isArray(second)) return false;
  return first.length === second.length && containsAt(first, second, 0);
}
