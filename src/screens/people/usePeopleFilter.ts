import { useCallback, useMemo, useState } from 'react';

import { NO_PEOPLE_FILTER, type PeopleFilter } from '../../domain/people/filterPeople';
import { useStoreState } from '../../store/storeContext';

/** Holds the People tab's filter. A circle stops filtering once it is deleted. */
export function usePeopleFilter(): [PeopleFilter, (values: Partial<PeopleFilter>) => void] {
  const circles = useStoreState(({ data }) => data.circles);
  const [chosenFilter, setChosenFilter] = useState(NO_PEOPLE_FILTER);
  const circleIds = useMemo(
    () => chosenFilter.circleIds.filter((id) => circles.some((circle) => circle.id === id)),
    [chosenFilter.circleIds, circles],
  );
  const filter = useMemo(() => ({ ...chosenFilter, circleIds }), [chosenFilter, circleIds]);
  const updateFilter = useCallback(
    (values: Partial<PeopleFilter>) => setChosenFilter((current) => ({ ...current, ...values })),
    [],
  );
  return [filter, updateFilter];
}
