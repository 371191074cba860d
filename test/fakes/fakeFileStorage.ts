import { Base64 } from 'js-base64';

import {
  assertPathSegment,
  type FileLocation,
  type FileStorage,
} from '../../src/services/fileStorage';

export const FAKE_URI_PREFIX = 'file:///keeper/';
const AVAILABLE_BYTE_COUNT = 8 * 1024 ** 3;

export interface FakeFileStorage extends FileStorage {
  /** Content by `directory/name`. */
  readonly files: Map<string, Uint8Array>;
}

export function getFakePath({ directory, name }: FileLocation): string {
  assertPathSegment(name);
  return `${directory}/${name}`;
}

function createFileHandle(file: FileLocation): { assertOpen(): void; close(): Promise<void> } {
  let isClosed = false;
  return {
    assertOpen() {
      if (isClosed) throw new Error(`The handle of ${getFakePath(file)} is closed`);
    },
    async close() {
      isClosed = true;
    },
  };
}

export function createFakeFileStorage(files = new Map<string, Uint8Array>()): FakeFileStorage {
  async function readBytes(file: FileLocation): Promise<Uint8Array> {
    const bytes = files.get(getFakePath(file));
    if (!bytes) throw new Error(`File ${getFakePath(file)} does not exist`);
    return bytes;
  }

  async function writeBytes(file: FileLocation, bytes: Uint8Array): Promise<void> {
    files.set(getFakePath(file), bytes);
  }

  async function copyFile(source: FileLocation, destination: FileLocation): Promise<void> {
    if (files.has(getFakePath(destination))) {
      throw new Error(`Destination ${getFakePath(destination)} already exists`);
    }
    await writeBytes(destination, await readBytes(source));
  }

  function listPaths(directory: string): string[] {
    return [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    files,
    getUri: (file) => FAKE_URI_PREFIX + getFakePath(file),
    listFileNames: async (directory) =>
      listPaths(directory).map((path) => path.slice(directory.length + 1)),
    getSize: async (file) => files.get(getFakePath(file))?.length ?? null,
    getAvailableByteCount: async () => AVAILABLE_BYTE_COUNT,
    readBytes,
    readText: async (file) => new TextDecoder().decode(await readBytes(file)),
    readBase64: async (file) => Base64.fromUint8Array(await readBytes(file)),
    writeBytes,
    writeText: (file, text) => writeBytes(file, new TextEncoder().encode(text)),
    writeBase64: async (file, base64) => writeBytes(file, Base64.toUint8Array(base64)),
    async openReader(file) {
      const bytes = await readBytes(file);
      const { assertOpen, close } = createFileHandle(file);
      let offset = 0;
      return {
        async read(maxByteCount) {
          assertOpen();
          const chunk = bytes.subarray(offset, offset + maxByteCount);
          offset += chunk.length;
          return chunk;
        },
        close,
      };
    },
    async openWriter(file) {
      const { assertOpen, close } = createFileHandle(file);
      let buffer = new Uint8Array(0);
      let byteCount = 0;
      await writeBytes(file, buffer);
      return {
        async write(bytes) {
          assertOpen();
          if (byteCount + bytes.length > buffer.length) {
            const largerBuffer = new Uint8Array(2 * (byteCount + bytes.length));
            largerBuffer.set(buffer);
            buffer = largerBuffer;
          }
          buffer.set(bytes, byteCount);
          byteCount += bytes.length;
          await writeBytes(file, buffer.subarray(0, byteCount));
        },
        close,
      };
    },
    copyFile,
    async moveFile(source, destination) {
      await copyFile(source, destination);
      files.delete(getFakePath(source));
    },
    async deleteFile(file) {
      files.delete(getFakePath(file));
    },
    async clearDirectory(directory) {
      for (const path of listPaths(directory)) files.delete(path);
    },
  };
}
