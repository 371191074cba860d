import type { FileLocation } from '../../services/fileStorage';
import type { Store } from '../store';

export function getPhotoLocation(fileName: string): FileLocation {
  return { directory: 'photos', name: fileName };
}

export function createPhotoName({ services }: Store): string {
  return `${services.idGenerator.createId()}.jpg`;
}

/** Stores the local image at `sourceUri` under a new file name, and returns that name. */
export async function savePhoto(store: Store, sourceUri: string): Promise<string> {
  const fileName = createPhotoName(store);
  await store.services.photoEncoder.encodePhoto(sourceUri, getPhotoLocation(fileName));
  return fileName;
}
