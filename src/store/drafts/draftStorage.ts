import * as v from 'valibot';

import { memoizeByIdentity } from '../../domain/caching/memoizeByIdentity';
import { type PersonDraft, personDraftSchema } from '../../domain/personForm/personDraft';
import type { FileLocation } from '../../services/fileStorage';
import { createSerialQueue } from '../persistence/serialQueue';
import type { Store } from '../store';

// A file write is not atomic. The copies are written in turn, so a crash damages at most one.
const DRAFT_FILES: readonly FileLocation[] = [
  { directory: 'drafts', name: 'person.json' },
  { directory: 'drafts', name: 'person-copy.json' },
];

const draftTextSchema = v.pipe(v.string(), v.parseJson(), personDraftSchema);
const getQueue = memoizeByIdentity((_store: Store) => createSerialQueue());

export function writeDraft(store: Store, draft: PersonDraft): Promise<void> {
  return getQueue(store).runTask(async () => {
    const text = JSON.stringify(draft);
    for (const file of DRAFT_FILES) await store.services.fileStorage.writeText(file, text);
  });
}

export function readDraft(store: Store): Promise<PersonDraft | null> {
  const { fileStorage } = store.services;
  return getQueue(store).runTask(async () => {
    for (const file of DRAFT_FILES) {
      if ((await fileStorage.getSize(file)) === null) continue;
      const result = v.safeParse(draftTextSchema, await fileStorage.readText(file));
      if (result.success) return result.output;
    }
    return null;
  });
}

export function deleteDraft(store: Store): Promise<void> {
  return getQueue(store).runTask(() => store.services.fileStorage.clearDirectory('drafts'));
}
