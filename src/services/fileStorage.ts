/** The system may empty `cache` at any time. The other directories are permanent and private. */
export const STORAGE_DIRECTORIES = ['photos', 'snapshots', 'drafts', 'cache'] as const;

export type StorageDirectory = (typeof STORAGE_DIRECTORIES)[number];

export interface FileLocation {
  directory: StorageDirectory;
  /** One path segment that the app generated. Never a value from imported data. */
  name: string;
}

const PATH_SEGMENT_PATTERN = /^(?!\.\.?$)[^/\\\p{Cc}]+$/u;

/** Throws for a `name` that could resolve to a file outside its directory. */
export function assertPathSegment(name: string): void {
  if (!PATH_SEGMENT_PATTERN.test(name)) {
    throw new Error(`name must be one path segment, received ${JSON.stringify(name)}`);
  }
}

export interface FileReader {
  /** Returns the next bytes, at most `maxByteCount`. An empty array marks the end of the file. */
  read(maxByteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's own files. Reading a missing file rejects. Writing replaces an existing file and is not
 * atomic: a rejection or a crash can leave part of the content.
 */
export interface FileStorage {
  /** Returns a URI that `Image` can display. It does not check that the file exists. */
  getUri(file: FileLocation): string;
  listFileNames(directory: StorageDirectory): Promise<string[]>;
  /** Returns the size in bytes, or `null` for a missing file. */
  getSize(file: FileLocation): Promise<number | null>;
  getAvailableByteCount(): Promise<number>;
  readText(file: FileLocation): Promise<string>;
  readBytes(file: FileLocation): Promise<Uint8Array>;
  readBase64(file: FileLocation): Promise<string>;
  writeText(file: FileLocation, text: string): Promise<void>;
  writeBytes(file: FileLocation, bytes: Uint8Array): Promise<void>;
  writeBase64(file: FileLocation, base64: string): Promise<void>;
  openReader(file: FileLocation): Promise<FileReader>;
  openWriter(file: FileLocation): Promise<FileWriter>;
  /** Rejects when `destination` exists. */
  copyFile(source: FileLocation, destination: FileLocation): Promise<void>;
  /** Atomic between permanent directories. Rejects when `destination` exists. */
  moveFile(source: FileLocation, destination: FileLocation): Promise<void>;
  /** Does nothing for a missing file. */
  deleteFile(file: FileLocation): Promise<void>;
  /** Deletes every file in `directory`. */
  clearDirectory(directory: StorageDirectory): Promise<void>;
}
