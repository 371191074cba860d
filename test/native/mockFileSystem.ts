// Helpers for the in-memory expo-file-system that jest-expo provides.
import { Directory, File, Paths } from 'expo-file-system';

export function resetFileSystem(): void {
  for (const root of [Paths.cache, Paths.document]) root.list().forEach((entry) => entry.delete());
}

/** Creates a file at `relativePath` below the system cache directory. */
export function createCacheFile(relativePath: string, content: string | Uint8Array): File {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true });
  file.writeSync(content);
  return file;
}

export function listFileUris(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileUris(entry) : [entry.uri]));
}
