import type { City } from '../../../domain/locations/cities';
import { resolveHomeCity } from '../../../domain/locations/homeDistance';
import { useStoreState } from '../../../store/storeContext';
import { useCanResolveLocations } from '../useCanResolveLocations';

/** Returns `null` when no home city is set, or when the dataset cannot resolve it. */
export function useHomeCity(): City | null {
  const settings = useStoreState(({ data }) => data.settings);
  return useCanResolveLocations() ? resolveHomeCity(settings) : null;
}
