import { File, FileMode, Paths } from 'expo-file-system';

import type { FileLocation, FileStorage, FileWriter } from '../../services/fileStorage';
import { deleteAllTemporaryPhotos } from '../photos/temporaryPhotos';
import { deleteIfExists, resolveDirectory, resolveFile, resolveWritableFile } from './storagePaths';

async function openWriter(location: FileLocation): Promise<FileWriter> {
  const file = resolveWritableFile(location);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return { write: (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
}

/** Every method but `getUri` is `async`, so that a synchronous native error becomes a rejection. */
export const deviceFileStorage: FileStorage = {
  getUri: (location) => resolveFile(location).uri,
  async listFileNames(storageDirectory) {
    const directory = resolveDirectory(storageDirectory);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => file.name);
  },
  async getSize(location) {
    const file = resolveFile(location);
    return file.exists ? file.size : null;
  },
  getAvailableByteCount: async () => Paths.availableDiskSpace,
  readText: async (location) => resolveFile(location).text(),
  readBytes: async (location) => resolveFile(location).bytes(),
  readBase64: async (location) => resolveFile(location).base64(),
  writeText: async (location, text) => resolveWritableFile(location).write(text),
  writeBase64: async (location, base64) =>
    resolveWritableFile(location).write(base64, { encoding: 'base64' }),
  // On Android, `File.write` ignores a short write of bytes to a full disk. A file handle does not.
  async writeBytes(location, bytes) {
    const writer = await openWriter(location);
    try {
      await writer.write(bytes);
    } finally {
      await writer.close();
    }
  },
  async openReader(location) {
    const handle = resolveFile(location).open(FileMode.ReadOnly);
    return {
      read: (maxByteCount) => handle.readBytes(maxByteCount),
      close: async () => handle.close(),
    };
  },
  openWriter,
  copyFile: async (source, destination) =>
    resolveFile(source).copy(resolveWritableFile(destination)),
  moveFile: async (source, destination) =>
    resolveFile(source).move(resolveWritableFile(destination)),
  deleteFile: async (location) => deleteIfExists(resolveFile(location)),
  async clearDirectory(directory) {
    deleteIfExists(resolveDirectory(directory));
    if (directory === 'cache') deleteAllTemporaryPhotos();
  },
};
