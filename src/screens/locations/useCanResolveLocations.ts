import { useDeferredValue } from 'react';

import { hasLoadedCities } from '../../domain/locations/cities';

/**
 * Returns `false` during a component's first render while the city dataset is not loaded, and
 * `true` in the background render that follows. Loading therefore never delays the first screen.
 */
export function useCanResolveLocations(): boolean {
  return useDeferredValue(true, hasLoadedCities());
}
