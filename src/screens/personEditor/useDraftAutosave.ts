import { useEffect } from 'react';

import type { PersonForm } from '../../domain/personForm/personForm';
import { discardDraft, saveDraft } from '../../store/drafts/personDrafts';
import { useStore } from '../../store/storeContext';

const AUTOSAVE_DELAY_MS = 400;

/** Stores `unsavedForm` after a pause in typing and on leaving the app. `null` removes the draft. */
export function useDraftAutosave(
  personId: string,
  unsavedForm: PersonForm | null,
  isEnabled: boolean,
): void {
  const store = useStore();
  useEffect(() => {
    if (!isEnabled) return;

    function syncDraft(): void {
      void (unsavedForm ? saveDraft(store, personId, unsavedForm) : discardDraft(store));
    }

    const timer = setTimeout(syncDraft, unsavedForm ? AUTOSAVE_DELAY_MS : 0);
    const unsubscribe = store.services.appLifecycle.subscribe((state) => {
      if (state === 'background' && unsavedForm) syncDraft();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, personId, unsavedForm, isEnabled]);
}
