import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker, FilePickerResult } from '../../services/filePicker';
import type { FileLocation } from '../../services/fileStorage';
import {
  deleteIfExists,
  ensureDirectory,
  resolveDirectory,
  resolveWritableFile,
} from './storagePaths';

async function copyToCache(source: File, maxByteCount: number): Promise<FilePickerResult> {
  if (source.size > maxByteCount) return { status: 'tooLarge', byteCount: source.size };

  // On Android, `source.name` is often a document id. A copy into a directory gets the real name.
  const stagingDirectory = ensureDirectory(new Directory(resolveDirectory('cache'), randomUUID()));
  try {
    await source.copy(stagingDirectory);
    const [copy] = stagingDirectory.list();
    if (!(copy instanceof File)) throw new Error(`Copying ${source.uri} produced no file`);

    // An Android document provider reports a size of 0 when it does not know the size.
    const { name: displayName, size: byteCount } = copy;
    if (byteCount > maxByteCount) return { status: 'tooLarge', byteCount };

    const file: FileLocation = { directory: 'cache', name: `picked-${randomUUID()}` };
    await copy.move(resolveWritableFile(file));
    return { status: 'picked', file, displayName, byteCount };
  } finally {
    deleteIfExists(stagingDirectory);
  }
}

export const deviceFilePicker: FilePicker = {
  async pickFile(maxByteCount) {
    // Android mislabels CSV and vCard files, so a type filter would hide them.
    const { result: source } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (!source) return { status: 'cancelled' };
    try {
      return await copyToCache(source, maxByteCount);
    } finally {
      // iOS hands over a temporary copy. Android hands over the user's own document.
      if (Platform.OS === 'ios') deleteIfExists(source);
    }
  },
};
