import type { ByteSource } from './byteSource';
import { ContactFileError } from './contactFileError';
import { decodeDamagedUtf8 } from './decodeDamagedUtf8';
import { detectLegacyEncoding, detectUtf16Encoding } from './detectEncoding';

/** Small enough that parsing one chunk fits in a frame. */
const CHUNK_BYTE_COUNT = 32 * 1024;
/** chardet runs 27 recognisers over its whole input, so it gets only a sample. */
const SAMPLE_BYTE_COUNT = 2048;
/** The longest incomplete UTF-8 sequence, with a vCard line fold inside it. */
const MAX_INCOMPLETE_BYTE_COUNT = 6;
const LINE_BREAK_PATTERN = /\r{1,2}\n|\r/g;
const TRAILING_CARRIAGE_RETURN_PATTERN = /\r{0,2}$/;

/** Decodes a file chunk by chunk. Every line break becomes `\n`, and byte order marks are removed. */
export class TextSource {
  /** `null` while the file is read as UTF-8. */
  private detectedDecoder: TextDecoder | null = null;
  private readonly utf8Decoder = new TextDecoder('utf-8', { fatal: true });
  private pendingBytes: Uint8Array = new Uint8Array(0);
  private pendingText = '';
  private peekedText = '';
  private readByteCount = 0;
  private isAtEnd = false;
  private hasMultiByteCharacter = false;

  constructor(private readonly source: ByteSource) {}

  /** Returns the fraction of the file that has been read. */
  getProgress(): number {
    return Math.min(1, this.readByteCount / Math.max(1, this.source.byteCount));
  }

  /** Returns the next `length` characters, or as many as remain, without consuming them. */
  async peek(length: number): Promise<string> {
    while (this.peekedText.length < length && !this.isAtEnd) {
      this.peekedText += await this.readChunk();
    }
    return this.peekedText.slice(0, length);
  }

  /** Returns the next text, or `null` at the end of the file. */
  async read(): Promise<string | null> {
    const text = this.peekedText;
    this.peekedText = '';
    if (text) return text;
    return this.isAtEnd ? null : this.readChunk();
  }

  private async readChunk(): Promise<string> {
    const bytes = await this.source.read(CHUNK_BYTE_COUNT);
    const utf16Encoding = this.readByteCount === 0 ? detectUtf16Encoding(bytes) : null;
    if (utf16Encoding) this.detectedDecoder = createDecoder(utf16Encoding);
    this.readByteCount += bytes.length;
    this.isAtEnd = bytes.length === 0;

    const text = this.pendingText + this.decode(bytes);
    // A chunk can end between the CR and the LF of one line break.
    this.pendingText = this.isAtEnd
      ? ''
      : (TRAILING_CARRIAGE_RETURN_PATTERN.exec(text.slice(-2))?.[0] ?? '');
    return text
      .slice(0, text.length - this.pendingText.length)
      .replace(LINE_BREAK_PATTERN, '\n')
      .replaceAll('\ufeff', '');
  }

  /** A legacy encoding shows only at its first non-ASCII byte, which can be anywhere in the file. */
  private decode(newBytes: Uint8Array): string {
    if (this.detectedDecoder) return this.detectedDecoder.decode(newBytes, { stream: true });
    const bytes = new Uint8Array(this.pendingBytes.length + newBytes.length);
    bytes.set(this.pendingBytes);
    bytes.set(newBytes, this.pendingBytes.length);
    const endIndex = this.isAtEnd ? bytes.length : findLastCharacterBoundary(bytes);
    this.pendingBytes = bytes.subarray(endIndex);
    try {
      const text = this.utf8Decoder.decode(bytes.subarray(0, endIndex));
      this.hasMultiByteCharacter ||= text.length < endIndex;
      return text;
    } catch {
      const { text, isMostlyUtf8 } = decodeDamagedUtf8(bytes.subarray(0, endIndex));
      if (isMostlyUtf8 || this.hasMultiByteCharacter) return text;
      const startIndex = Math.max(
        0,
        bytes.findIndex((byte) => byte >= 0x80) - SAMPLE_BYTE_COUNT / 4,
      );
      this.detectedDecoder = createDecoder(
        detectLegacyEncoding(bytes.subarray(startIndex, startIndex + SAMPLE_BYTE_COUNT)),
      );
      return this.detectedDecoder.decode(bytes, { stream: true });
    }
  }
}

/** Returns the index of a final UTF-8 sequence that may be incomplete, or else the length. */
function findLastCharacterBoundary(bytes: Uint8Array): number {
  const minIndex = Math.max(0, bytes.length - MAX_INCOMPLETE_BYTE_COUNT);
  for (let index = bytes.length - 1; index >= minIndex; index--) {
    if ((bytes[index] ?? 0) >= 0xc0) return index;
  }
  return bytes.length;
}

function createDecoder(encoding: string): TextDecoder {
  try {
    return new TextDecoder(encoding);
  } catch {
    throw new ContactFileError(
      `Keeper can’t read text saved as ${encoding}. Save the file again as UTF-8.`,
    );
  }
}
