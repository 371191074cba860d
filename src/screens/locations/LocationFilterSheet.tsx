// STUB
import type { LocationFilter } from '../../domain/locations/locationFilter';

/** Picks a country and then optionally a city. */
export function LocationFilterSheet(_props: { isOpen: boolean; onClose: () => void; filter: LocationFilter | null; onChange: (filter: LocationFilter | null) => void }): null {
  return null;
}
