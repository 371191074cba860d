import type { FilePicker } from '../../src/services/filePicker';
import type { FileSharing } from '../../src/services/fileSharing';
import type { FileLocation, FileStorage } from '../../src/services/fileStorage';

/** Opens the browser's file dialog. Resolves to `null` when the user cancels. */
export function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export function createBrowserFilePicker(fileStorage: FileStorage): FilePicker {
  return {
    async pickFile(maxByteCount) {
      const chosenFile = await chooseFile('');
      if (!chosenFile) return { status: 'cancelled' };
      if (chosenFile.size > maxByteCount) return { status: 'tooLarge', byteCount: chosenFile.size };
      const file: FileLocation = { directory: 'cache', name: crypto.randomUUID() };
      await fileStorage.writeBytes(file, new Uint8Array(await chosenFile.arrayBuffer()));
      return { status: 'picked', file, displayName: chosenFile.name, byteCount: chosenFile.size };
    },
  };
}

/** Sharing and saving both download the file. */
export function createBrowserFileSharing(fileStorage: FileStorage): FileSharing {
  async function downloadFile(file: FileLocation): Promise<void> {
    const link = { href: fileStorage.getUri(file), download: file.name };
    Object.assign(document.createElement('a'), link).click();
  }

  return { shareFile: downloadFile, saveFile: (file) => downloadFile(file).then(() => 'saved') };
}
