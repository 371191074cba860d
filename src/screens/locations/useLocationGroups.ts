import { getLocationGroups } from '../../domain/locations/getLocationGroups';
import type { CountryGroup } from '../../domain/locations/groupPeopleByLocation';
import { useStoreState } from '../../store/storeContext';

export function useLocationGroups(): readonly CountryGroup[] {
  return getLocationGroups(useStoreState(({ data }) => data.people));
}
