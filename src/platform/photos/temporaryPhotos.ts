import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { deleteIfExists, ensureDirectory, resolveDirectory } from '../files/storagePaths';

function resolveTemporaryDirectory(): Directory {
  return new Directory(resolveDirectory('cache'), 'temporary-photos');
}

/**
 * Moves a library's copy of a photo, which still has its GPS metadata, into the `cache` storage
 * directory. Encoding the photo or clearing that directory then deletes it. Returns the new URI.
 */
export async function moveToTemporaryPhotos(uri: string): Promise<string> {
  const source = new File(uri);
  const directory = ensureDirectory(resolveTemporaryDirectory());
  const destination = new File(directory, randomUUID() + source.extension);
  await source.move(destination);
  return destination.uri;
}

/** Does nothing for a `uri` that did not come from `moveToTemporaryPhotos`. */
export function deleteTemporaryPhoto(uri: string): void {
  if (uri.startsWith(resolveTemporaryDirectory().uri)) deleteIfExists(new File(uri));
}

/**
 * Deletes the copies that outlive their use: the thumbnails that expo-contacts writes on iOS, and
 * those of an interrupted edit. It keeps the picker's directory, which may hold a pending result.
 */
export function deleteLeftoverPhotos(): void {
  deleteIfExists(resolveTemporaryDirectory());
  deleteIfExists(new Directory(Paths.cache, 'Contacts'));
  deleteIfExists(new Directory(Paths.cache, 'ImageManipulator'));
}

export function deleteAllTemporaryPhotos(): void {
  deleteLeftoverPhotos();
  deleteIfExists(new Directory(Paths.cache, 'ImagePicker'));
}
