import type { ImportedPhoto } from '../../domain/contactImport/importedContact';
import { normalizeBase64 } from '../../formats/base64Photo';
import { encodeBase64Photo } from '../photos/encodeBase64Photo';
import { createPhotoName, getPhotoLocation, savePhoto } from '../photos/savePhoto';
import type { Store } from '../store';

/** Resolves to the stored file's name, or to `null` when `photo` cannot be decoded or written. */
export async function saveImportedPhoto(
  store: Store,
  photo: ImportedPhoto,
): Promise<string | null> {
  if ('uri' in photo) return savePhoto(store, photo.uri).catch(() => null);

  const base64 = normalizeBase64(photo.base64);
  if (base64 === null) return null;
  const fileName = createPhotoName(store);
  const destination = getPhotoLocation(fileName);
  const isSaved = await encodeBase64Photo(store, base64, destination).catch(() => false);
  return isSaved ? fileName : null;
}
