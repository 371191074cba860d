import type { PersonDraft } from '../../domain/personForm/personDraft';
import type { PersonForm } from '../../domain/personForm/personForm';
import { getTimestamp } from '../changes';
import type { Store } from '../store';
import { deleteDraft, readDraft, writeDraft } from './draftStorage';

// A draft is only a safety copy of what the open editor holds. Its failures must not interrupt
// editing, and a full disk is reported when the person is saved.

export function saveDraft(store: Store, personId: string, form: PersonForm): Promise<void> {
  return writeDraft(store, { personId, savedAt: getTimestamp(store), form }).catch(() => undefined);
}

export function discardDraft(store: Store): Promise<void> {
  return deleteDraft(store).catch(() => undefined);
}

/** Returns the stored draft, unless its person was saved after it. */
export async function findUnsavedDraft(store: Store): Promise<PersonDraft | null> {
  const draft = await readDraft(store).catch(() => null);
  if (!draft) return null;
  const person = store.state.data.people.get(draft.personId);
  if (!person || person.updatedAt <= draft.savedAt) return draft;
  await discardDraft(store);
  return null;
}
