/**
 * Cells that a spreadsheet would evaluate, which the export prefixes with an apostrophe. Cells that
 * already look escaped get one more, so that removing the first apostrophe is always right.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Some exporters write ="0151" to keep a leading zero. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

export function unescapeFormula(cell: string): string {
  if (cell[0] === "'") return FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
  return cell[0] === '=' ? cell.replace(TEXT_FORMULA_PATTERN, '$1') : cell;
}
