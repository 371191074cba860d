// STUB

/** A row for a ListGroup in Settings. */
export function EraseDataRow(): null {
  return null;
}
