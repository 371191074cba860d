import type { ImportedPhoto } from '../../domain/contactImport/importedContact';
import { normalizeBase64 } from '../../formats/backup/photoData';
import type { FileLocation } from '../../services/fileStorage';
import { deleteUnusedFiles } from '../backup/deleteUnusedFiles';
import { savePhoto } from '../photos/savePhoto';
import type { Store } from '../store';

/** Resolves to the stored file's name, or to `null` when `photo` cannot be decoded or written. */
export async function saveImportedPhoto(
  store: Store,
  photo: ImportedPhoto,
): Promise<string | null> {
  if ('uri' in photo) return savePhoto(store, photo.uri).catch(() => null);

  const { fileStorage, idGenerator } = store.services;
  const base64 = normalizeBase64(photo.base64);
  if (base64 === null) return null;
  const source: FileLocation = { directory: 'cache', name: `${idGenerator.createId()}.jpg` };
  try {
    await fileStorage.writeBase64(source, base64);
    return await savePhoto(store, fileStorage.getUri(source));
  } catch {
    return null;
  } finally {
    await deleteUnusedFiles(store, [source]);
  }
}
