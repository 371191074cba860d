import type { FileLocation, FileStorage } from '../../services/fileStorage';

export type WriteText = (text: string) => Promise<void>;

/**
 * Streams the text that `writeContent` produces into `file` as UTF-8, and returns the number of
 * bytes. After a rejection the file is closed, and the caller deletes it.
 */
export async function writeTextFile(
  fileStorage: FileStorage,
  file: FileLocation,
  writeContent: (writeText: WriteText) => Promise<void>,
): Promise<number> {
  const encoder = new TextEncoder();
  const writer = await fileStorage.openWriter(file);
  let byteCount = 0;
  try {
    await writeContent((text) => {
      const bytes = encoder.encode(text);
      byteCount += bytes.length;
      return writer.write(bytes);
    });
  } finally {
    await writer.close();
  }
  return byteCount;
}
