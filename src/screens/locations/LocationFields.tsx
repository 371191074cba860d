// STUB

/** City and country inputs with suggestions. */
export function LocationFields(_props: { city: string; country: string; onChange: (location: { city: string; country: string }) => void; cityError?: string; countryError?: string }): null {
  return null;
}
