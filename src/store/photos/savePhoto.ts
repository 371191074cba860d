import type { FileLocation } from '../../services/fileStorage';
import type { Store } from '../store';

export function getPhotoLocation(fileName: string): FileLocation {
  return { directory: 'photos', name: fileName };
}

/** Stores the local image at `sourceUri` under a new file name, and returns that name. */
export async function savePhoto({ services }: Store, sourceUri: string): Promise<string> {
  const fileName = `${services.idGenerator.createId()}.jpg`;
  await services.photoEncoder.encodePhoto(sourceUri, getPhotoLocation(fileName));
  return fileName;
}
