import { isCompleteJpeg, normalizeBase64 } from '../../formats/base64Photo';
import type { FileLocation } from '../../services/fileStorage';
import { encodeBase64Photo } from '../photos/encodeBase64Photo';
import type { Store } from '../store';

/** A longer value cannot be a photo that the app has already resized. */
const MAX_RESIZED_BASE64_LENGTH = 2_000_000;

export function getStagedPhotoLocation(fileName: string): FileLocation {
  return { directory: 'cache', name: fileName };
}

/**
 * Writes `photoData` to the cache as `fileName`, and returns whether it is an image. A complete
 * JPEG keeps its exact bytes. Anything else goes through the photo encoder.
 */
export async function stagePhoto(
  store: Store,
  photoData: string,
  fileName: string,
): Promise<boolean> {
  const destination = getStagedPhotoLocation(fileName);
  const base64 = normalizeBase64(photoData);
  if (base64 === null) return false;
  if (base64.length <= MAX_RESIZED_BASE64_LENGTH && isCompleteJpeg(base64)) {
    await store.services.fileStorage.writeBase64(destination, base64);
    return true;
  }
  return encodeBase64Photo(store, base64, destination);
}
