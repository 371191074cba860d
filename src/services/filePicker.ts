import type { FileLocation } from './fileStorage';

export interface PickedFile {
  /** A copy in the cache directory. The caller deletes it. */
  file: FileLocation;
  displayName: string;
  byteCount: number;
}

export type FilePickerResult =
  | ({ status: 'picked' } & PickedFile)
  | { status: 'tooLarge'; byteCount: number }
  | { status: 'cancelled' };

export interface FilePicker {
  /** Accepts any file type. A file larger than `maxByteCount` is refused without being copied. */
  pickFile(maxByteCount: number): Promise<FilePickerResult>;
}
