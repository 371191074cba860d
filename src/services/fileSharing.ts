import type { FileLocation } from './fileStorage';

export interface FileSharing {
  /** Opens the system share sheet. It resolves on cancellation too, so it proves no delivery. */
  shareFile(file: FileLocation, mimeType: string): Promise<void>;
  /** Copies `file` into a directory that the user picks. It overwrites no existing file. */
  saveFile(file: FileLocation, mimeType: string): Promise<'saved' | 'cancelled'>;
}
