import { useEffect, useReducer } from 'react';

import type { AppData } from '../../domain/data/appData';
import { isSearchIndexReady, prepareSearchIndex } from '../../domain/search/searchIndex';
import type { SearchScope } from '../../domain/search/searchPeople';
import { ignoreCancellation } from '../../domain/tasks/taskRunner';

/**
 * Returns `names` while `query` would have to wait for the search index, and re-renders with
 * `allFields` once the index is built.
 */
export function useSearchScope(people: AppData['people'], query: string): SearchScope {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const isIndexPending = query.trim() !== '' && !isSearchIndexReady(people);

  useEffect(() => {
    if (!isIndexPending) return;
    const controller = new AbortController();
    prepareSearchIndex(people, controller.signal).then(rerender, ignoreCancellation);
    return () => controller.abort();
  }, [isIndexPending, people]);

  return isIndexPending ? 'names' : 'allFields';
}
