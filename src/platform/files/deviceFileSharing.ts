import { Directory, File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharing } from '../../services/fileSharing';
import { getErrorCode } from '../getErrorCode';
import { deleteIfExists, resolveFile } from './storagePaths';

const CHUNK_BYTE_COUNT = 1024 * 1024;
const CANCELLATION_CODE =
  Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (getErrorCode(error) === CANCELLATION_CODE) return null;
    throw error;
  }
}

/** Returns `fileName`, or a numbered form such as `backup-2.json` when that name is taken. */
function findUnusedName(directory: Directory, fileName: string): string {
  let name = fileName;
  for (let copyNumber = 2; new File(directory, name).exists; copyNumber += 1) {
    name = fileName.replace(/(\.[^.]+)?$/, `-${copyNumber}$1`);
  }
  return name;
}

/** `File.copy` cannot fill an existing Android document: it deletes the destination first. */
async function copyContent(source: File, destination: File): Promise<void> {
  const reader = source.open(FileMode.ReadOnly);
  try {
    const writer = destination.open(FileMode.WriteOnly);
    try {
      let chunk = await reader.readBytes(CHUNK_BYTE_COUNT);
      while (chunk.length > 0) {
        await writer.writeBytes(chunk);
        chunk = await reader.readBytes(CHUNK_BYTE_COUNT);
      }
    } finally {
      writer.close();
    }
  } finally {
    reader.close();
  }
}

export const deviceFileSharing: FileSharing = {
  shareFile: async (file, mimeType) => shareAsync(resolveFile(file).uri, { mimeType }),
  async saveFile(file, mimeType) {
    const source = resolveFile(file);
    const directory = await pickDirectory();
    if (!directory) return 'cancelled';

    // An Android document provider numbers a duplicate name itself.
    const name = Platform.OS === 'ios' ? findUnusedName(directory, file.name) : file.name;
    const destination = directory.createFile(name, mimeType);
    try {
      await copyContent(source, destination);
    } catch (error) {
      // A partial file would look like a usable backup.
      deleteIfExists(destination);
      throw error;
    }
    return 'saved';
  },
};
