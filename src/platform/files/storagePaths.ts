import { Directory, File, Paths } from 'expo-file-system';

import {
  assertPathSegment,
  type FileLocation,
  type StorageDirectory,
} from '../../services/fileStorage';

export function resolveDirectory(directory: StorageDirectory): Directory {
  // The root of the system cache also holds files of libraries, such as the fonts in use.
  if (directory === 'cache') return new Directory(Paths.cache, 'keeper');
  return new Directory(Paths.document, directory);
}

export function resolveFile({ directory, name }: FileLocation): File {
  assertPathSegment(name);
  return new File(resolveDirectory(directory), name);
}

export function ensureDirectory(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

/** Also creates the directory, on every call, because the system can delete `cache` at any time. */
export function resolveWritableFile(location: FileLocation): File {
  const file = resolveFile(location);
  ensureDirectory(resolveDirectory(location.directory));
  return file;
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
