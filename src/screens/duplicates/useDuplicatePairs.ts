import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { type DuplicatePair, findDuplicates } from '../../domain/duplicates/findDuplicates';
import { ignoreCancellation } from '../../domain/tasks/taskRunner';
import { useStoreState } from '../../store/storeContext';

interface DuplicateSearch {
  /** `null` until the first search finishes. */
  pairs: DuplicatePair[] | null;
  fraction: number;
}

/** Searches again after each change, and meanwhile keeps the pairs whose people still exist. */
export function useDuplicatePairs(): DuplicateSearch {
  const people = useStoreState(({ data }) => data.people);
  const isFocused = useIsFocused();
  const [foundPairs, setFoundPairs] = useState<DuplicatePair[] | null>(null);
  const [fraction, setFraction] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    // Tenths limit the first search to ten renders, and later searches to none.
    const onProgress = (exactFraction: number): void =>
      setFraction((previous) => Math.max(previous, Math.floor(exactFraction * 10) / 10));
    findDuplicates(people, { signal: controller.signal, onProgress }).then(
      setFoundPairs,
      ignoreCancellation,
    );
    return () => controller.abort();
  }, [people, isFocused]);

  const pairs = useMemo(
    () =>
      foundPairs?.filter(({ first, second }) => people.has(first.id) && people.has(second.id)) ??
      null,
    [foundPairs, people],
  );
  return { pairs, fraction };
}
