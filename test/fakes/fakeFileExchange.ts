import type { FilePicker } from '../../src/services/filePicker';
import type { FileSharing } from '../../src/services/fileSharing';
import type { FileLocation, FileStorage } from '../../src/services/fileStorage';

/** A file outside the app's own directories. */
export interface ExternalFile {
  name: string;
  bytes: Uint8Array;
}

export interface FakeFilePicker extends FilePicker {
  /** `null` makes the user cancel. */
  nextFile: ExternalFile | null;
}

export function createFakeFilePicker(fileStorage: FileStorage): FakeFilePicker {
  let pickCount = 0;
  const picker: FakeFilePicker = {
    nextFile: null,
    async pickFile(maxByteCount) {
      if (!picker.nextFile) return { status: 'cancelled' };
      const { name, bytes } = picker.nextFile;
      if (bytes.length > maxByteCount) return { status: 'tooLarge', byteCount: bytes.length };
      pickCount += 1;
      const file: FileLocation = { directory: 'cache', name: `picked-${pickCount}` };
      await fileStorage.writeBytes(file, bytes);
      return { status: 'picked', file, displayName: name, byteCount: bytes.length };
    },
  };
  return picker;
}

export interface FakeFileSharing extends FileSharing {
  readonly sharedFiles: ExternalFile[];
  readonly savedFiles: ExternalFile[];
  isSaveCancelled: boolean;
}

export function createFakeFileSharing(fileStorage: FileStorage): FakeFileSharing {
  const sharing: FakeFileSharing = {
    sharedFiles: [],
    savedFiles: [],
    isSaveCancelled: false,
    async shareFile(file) {
      sharing.sharedFiles.push({ name: file.name, bytes: await fileStorage.readBytes(file) });
    },
    async saveFile(file) {
      if (sharing.isSaveCancelled) return 'cancelled';
      sharing.savedFiles.push({ name: file.name, bytes: await fileStorage.readBytes(file) });
      return 'saved';
    },
  };
  return sharing;
}
