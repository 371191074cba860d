// STUB

/** Shows the derived time zone and lets the user pick another. */
export function TimeZoneField(_props: { city: string; country: string; timeZone: string | null; onChange: (timeZone: string | null) => void }): null {
  return null;
}
