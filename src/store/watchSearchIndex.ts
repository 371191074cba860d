import { subscribe } from 'valtio';

import { prepareSearchIndex } from '../domain/search/searchIndex';
import { TaskCancelledError } from '../domain/tasks/taskRunner';
import type { Store } from './store';

/** Long enough for the first screen, or the screen after a save, to render first. */
const INDEX_DELAY_MS = 300;

/** Rebuilds the search index in the background whenever people change. Returns a stop function. */
export function watchSearchIndex({ state }: Store): () => void {
  let indexedPeople = state.data.people;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let controller = new AbortController();

  function cancelIndexing(): void {
    clearTimeout(timer);
    controller.abort();
  }

  const unsubscribe = subscribe(state, () => {
    if (state.data.people === indexedPeople) return;
    indexedPeople = state.data.people;
    cancelIndexing();
    controller = new AbortController();
    timer = setTimeout(() => {
      prepareSearchIndex(indexedPeople, controller.signal).catch((error: unknown) => {
        if (!(error instanceof TaskCancelledError)) throw error;
      });
    }, INDEX_DELAY_MS);
  });

  return () => {
    unsubscribe();
    cancelIndexing();
  };
}
