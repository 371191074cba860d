import { type ParsedTokenInfo, Tokenizer, TokenType } from '@streamparser/json';

// Without a buffer, the tokenizer decodes each run of non-ASCII bytes separately, and drops a
// U+FEFF at the start of a run as a byte order mark. This size exceeds every text field.
const STRING_BUFFER_SIZE = 64 * 1024;
const PHOTO_KEY = '"photoData":';

export type JsonToken = Omit<ParsedTokenInfo, 'offset'>;

interface BackupTokenizer {
  write(bytes: Uint8Array): void;
  /** Throws when the input ends inside a token. */
  end(): void;
}

/**
 * Tokenizes UTF-8 JSON. The library visits every byte in JavaScript, which dominates the time of an
 * import on an engine without a JIT compiler, so a `photoData` string is cut out with `indexOf`
 * instead. A photo that this misses (after whitespace, or with its key split between two chunks)
 * goes through the library and gives the same token.
 */
export function createBackupTokenizer(onToken: (token: JsonToken) => void): BackupTokenizer {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const tokenizer = new Tokenizer({ stringBufferSize: STRING_BUFFER_SIZE });
  tokenizer.onToken = onToken;
  // The text after the opening quote of an unfinished photo, or `null` outside a photo.
  let photoText: string | null = null;

  /** Consumes `text` through the opening quote of the next photo, and returns the rest. */
  function consumeUntilPhoto(text: string): string {
    const keyIndex = text.indexOf(`${PHOTO_KEY}"`);
    const quoteIndex = keyIndex === -1 ? text.length : keyIndex + PHOTO_KEY.length;
    tokenizer.write(text.slice(0, quoteIndex));
    if (keyIndex !== -1) photoText = '';
    return text.slice(quoteIndex + 1);
  }

  /** Consumes `text` through the next quote, and returns the rest. */
  function consumePhoto(previousText: string, text: string): string {
    const quoteIndex = text.indexOf('"');
    if (quoteIndex === -1) {
      photoText = previousText + text;
      return '';
    }
    const value = previousText + text.slice(0, quoteIndex);
    photoText = null;
    if (value.includes('\\')) tokenizer.write(`"${value}"`);
    else onToken({ token: TokenType.STRING, value });
    return text.slice(quoteIndex + 1);
  }

  return {
    write(bytes) {
      let text = decoder.decode(bytes, { stream: true });
      while (text !== '') {
        text = photoText === null ? consumeUntilPhoto(text) : consumePhoto(photoText, text);
      }
    },
    end() {
      if (photoText !== null) throw new Error('The input ends inside a photoData string');
      tokenizer.end();
    },
  };
}
