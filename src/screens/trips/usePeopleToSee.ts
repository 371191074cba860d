import { useMemo } from 'react';

import type { LocationText } from '../../domain/locations/resolveLocation';
import type { Person } from '../../domain/people/person';
import { findPeopleAround, listPeopleToSee } from '../../domain/trips/findPeopleAround';
import { useStoreState } from '../../store/storeContext';
import { useCanResolveLocations } from '../locations/useCanResolveLocations';

/** Returns those who live in or near the destination. Empty until the dataset may load. */
export function usePeopleToSee({ city, country }: LocationText): Person[] {
  const people = useStoreState(({ data }) => data.people);
  const canResolve = useCanResolveLocations();
  return useMemo(
    () => (canResolve ? listPeopleToSee(findPeopleAround({ city, country }, people)) : []),
    [canResolve, city, country, people],
  );
}
