import type { CsvField } from '../../domain/contactImport/csvColumn';
import { countDigits } from '../../domain/text/countDigits';

/** Keeper's own export puts one item on each line of a cell, since no item contains a line break. */
export const KEEPER_ITEM_SEPARATOR = '\n';
const GOOGLE_ITEM_SEPARATOR = ':::';

const SEPARATORS_BY_FIELD: Partial<Record<CsvField, RegExp>> = {
  circles: /[\n,;]/,
  interests: /[\n,;]/,
  giftIdeas: /[\n;]/,
};

const MIN_PHONE_DIGIT_COUNT = 7;
const BRACKETED_ADDRESS_PATTERN = /<([^<>]+)>\s*$/;

/** Returns the items of a cell that can hold several. */
export function splitCell(cell: string, field: CsvField, isKeeperExport: boolean): string[] {
  if (isKeeperExport) return cell.split(KEEPER_ITEM_SEPARATOR);
  if (cell.includes(GOOGLE_ITEM_SEPARATOR)) return cell.split(GOOGLE_ITEM_SEPARATOR);
  if (field === 'phone') return cell.split('\n').flatMap(splitPhoneNumbers);
  if (field === 'email') return cell.split(/[\n,;]/).flatMap(splitEmailAddresses);
  const separator = SEPARATORS_BY_FIELD[field];
  return separator ? cell.split(separator) : [cell];
}

/** A comma is also a dialling pause, and a slash also follows an area code, as in "030 / 1234567". */
function splitPhoneNumbers(line: string): string[] {
  return splitIntoWholeNumbers(line, /[,;|]/).flatMap((part) => splitIntoWholeNumbers(part, /\//));
}

function splitIntoWholeNumbers(text: string, separator: RegExp): string[] {
  const parts = text.split(separator).filter((part) => part.trim() !== '');
  return parts.every((part) => countDigits(part) >= MIN_PHONE_DIGIT_COUNT) ? parts : [text];
}

function splitEmailAddresses(text: string): string[] {
  const bracketedAddress = BRACKETED_ADDRESS_PATTERN.exec(text)?.[1];
  if (bracketedAddress) return [bracketedAddress];
  const words = text.trim().split(/\s+/);
  return words.every((word) => word.includes('@')) ? words : [text];
}
