// STUB

/** Mounted by Today. */
export function UpcomingTripCard(): null {
  return null;
}
