import type { Store } from '../store';
import { readDraft } from './draftStorage';

export async function listDraftPhotoNames(store: Store): Promise<string[]> {
  const photoUri = (await readDraft(store))?.form.photoUri;
  return photoUri ? [photoUri] : [];
}
