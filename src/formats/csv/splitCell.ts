import type { CsvField } from '../../domain/contactImport/csvColumn';

/** Keeper's own export puts one item on each line of a cell, since no item contains a line break. */
export const KEEPER_ITEM_SEPARATOR = '\n';
const GOOGLE_ITEM_SEPARATOR = ':::';

const SEPARATORS_BY_FIELD: Partial<Record<CsvField, RegExp>> = {
  // A comma or a semicolon before a few digits is a dialling pause or an extension.
  phone: /\n|[,;/|]\s+(?=[+(\d][\d\s().-]{7})|[,;](?=\+)/,
  email: /[\n,;]/,
  circles: /[\n,;]/,
  interests: /[\n,;]/,
  giftIdeas: /[\n;]/,
};

/** Returns the items of a cell that can hold several. */
export function splitCell(cell: string, field: CsvField, isKeeperExport: boolean): string[] {
  if (isKeeperExport) return cell.split(KEEPER_ITEM_SEPARATOR);
  if (cell.includes(GOOGLE_ITEM_SEPARATOR)) return cell.split(GOOGLE_ITEM_SEPARATOR);
  const separator = SEPARATORS_BY_FIELD[field];
  return separator ? cell.split(separator) : [cell];
}
