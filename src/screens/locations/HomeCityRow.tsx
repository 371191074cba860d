// STUB

/** A row for a ListGroup in Settings. */
export function HomeCityRow(): null {
  return null;
}
