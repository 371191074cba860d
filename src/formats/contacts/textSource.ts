import { analyse } from 'chardet';

import type { ByteSource } from './byteSource';
import { ContactFileError } from './contactFileError';

/** Small enough that parsing one chunk fits in a frame. */
const CHUNK_BYTE_COUNT = 32 * 1024;
/** chardet runs 27 recognisers over its whole input, so it gets only a sample. */
const SAMPLE_BYTE_COUNT = 2048;
/** chardet gives about this confidence to any encoding that the sample merely does not violate. */
const BASELINE_CONFIDENCE = 10;
/** Outlook names its code page on each property that needs it. */
const VCARD_CHARSET_PATTERN = /;CHARSET=(?!UTF|US-ASCII)([\w-]+)/i;
const LINE_BREAK_PATTERN = /\r{1,2}\n|\r/g;
const TRAILING_CARRIAGE_RETURN_PATTERN = /\r{0,2}$/;

/** Decodes a file chunk by chunk. Every line break becomes `\n`, and byte order marks are removed. */
export class TextSource {
  /** `null` while every byte so far is valid UTF-8. */
  private detectedDecoder: TextDecoder | null = null;
  private readonly utf8Decoder = new TextDecoder('utf-8', { fatal: true });
  private pendingBytes: Uint8Array = new Uint8Array(0);
  private pendingText = '';
  private peekedText = '';
  private readByteCount = 0;
  private isAtEnd = false;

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
    const isUtf16 = this.readByteCount === 0 && bytes.subarray(0, 64).includes(0);
    if (isUtf16) this.detectedDecoder = createDecoder(bytes.subarray(0, SAMPLE_BYTE_COUNT));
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
      return this.utf8Decoder.decode(bytes.subarray(0, endIndex));
    } catch {
      const startIndex = Math.max(
        0,
        bytes.findIndex((byte) => byte >= 0x80) - SAMPLE_BYTE_COUNT / 4,
      );
      this.detectedDecoder = createDecoder(
        bytes.subarray(startIndex, startIndex + SAMPLE_BYTE_COUNT),
      );
      return this.detectedDecoder.decode(bytes, { stream: true });
    }
  }
}

/** Returns the index of a final UTF-8 sequence that may be incomplete, or else the length. */
function findLastCharacterBoundary(bytes: Uint8Array): number {
  for (let index = bytes.length - 1; index >= Math.max(0, bytes.length - 3); index--) {
    if ((bytes[index] ?? 0) >= 0xc0) return index;
  }
  return bytes.length;
}

function createDecoder(sample: Uint8Array): TextDecoder {
  const encoding = findDeclaredEncoding(sample) ?? detectEncoding(sample);
  try {
    return new TextDecoder(encoding);
  } catch {
    throw new ContactFileError(
      `Keeper can’t read text saved as ${encoding}. Save the file again as UTF-8.`,
    );
  }
}

function findDeclaredEncoding(sample: Uint8Array): string | undefined {
  return VCARD_CHARSET_PATTERN.exec(new TextDecoder().decode(sample))?.[1];
}

function detectEncoding(sample: Uint8Array): string {
  const [match] = analyse(sample);
  return match && match.confidence > BASELINE_CONFIDENCE ? match.name : 'windows-1252';
}
