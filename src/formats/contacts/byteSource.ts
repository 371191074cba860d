export interface ByteSource {
  byteCount: number;
  /** Returns the next bytes, at most `maxByteCount`. An empty array marks the end of the file. */
  read(maxByteCount: number): Promise<Uint8Array>;
}

export function createMemoryByteSource(bytes: Uint8Array): ByteSource {
  let offset = 0;
  return {
    byteCount: bytes.length,
    async read(maxByteCount) {
      const chunk = bytes.subarray(offset, offset + maxByteCount);
      offset += chunk.length;
      return chunk;
    },
  };
}
