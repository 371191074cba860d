import { subscribe } from 'valtio';

import type { AppData } from '../domain/data/appData';
import { prepareLocations } from '../domain/locations/prepareLocations';
import { prepareSearchIndex } from '../domain/search/searchIndex';
import { ignoreCancellation } from '../domain/tasks/taskRunner';
import type { Store } from './store';

/** Long enough for the first screen, or the screen after a save, to render first. */
const INDEX_DELAY_MS = 300;

/** Builds the name order, the search index and the location groups in time slices. */
export async function preparePeopleIndexes(
  people: AppData['people'],
  signal?: AbortSignal,
): Promise<void> {
  await prepareSearchIndex(people, signal);
  await prepareLocations(people, signal);
}

/** Rebuilds the indexes in the background whenever people change. Returns a stop function. */
export function watchPeopleIndexes({ state }: Store): () => void {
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
      preparePeopleIndexes(indexedPeople, controller.signal).catch(ignoreCancellation);
    }, INDEX_DELAY_MS);
  });

  return () => {
    unsubscribe();
    cancelIndexing();
  };
}
