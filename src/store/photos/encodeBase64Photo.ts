import type { FileLocation } from '../../services/fileStorage';
import { deleteUnusedFiles } from '../files/deleteUnusedFiles';
import type { Store } from '../store';

/**
 * Writes the image in `base64` to `destination` as a resized JPEG. Resolves to `false` when the
 * encoder refuses it, and rejects when the encoder's input file cannot be written.
 */
export async function encodeBase64Photo(
  store: Store,
  base64: string,
  destination: FileLocation,
): Promise<boolean> {
  const { fileStorage, photoEncoder } = store.services;
  const source: FileLocation = { directory: 'cache', name: `source-${destination.name}` };
  try {
    await fileStorage.writeBase64(source, base64);
    return await photoEncoder.encodePhoto(fileStorage.getUri(source), destination).then(
      () => true,
      () => false,
    );
  } finally {
    await deleteUnusedFiles(store, [source]);
  }
}
