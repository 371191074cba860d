import { useMemo } from 'react';

import type { LocationText } from '../../domain/locations/resolveLocation';
import type { Person } from '../../domain/people/person';
import { findPeopleAround, listPeopleToSee } from '../../domain/trips/findPeopleAround';
import { useStoreState } from '../../store/storeContext';
import { useCanResolveLocations } from '../locations/useCanResolveLocations';

/** Returns those who live in or near the destination, or `null` until the dataset may load. */
export function usePeopleToSee({ city, country }: LocationText): Person[] | null {
  const people = useStoreState((state) => state.data.people);
  const canResolve = useCanResolveLocations();
  return useMemo(
    () => (canResolve ? listPeopleToSee(findPeopleAround({ city, country }, people)) : null),
    [canResolve, city, country, people],
  );
}
