import { JSONParser, type ParsedTokenInfo, TokenType } from '@streamparser/json';

import { InvalidBackupError, NewerBackupError } from '../../domain/backup/backupErrors';
import { BACKUP_LIMITS } from '../../domain/backup/backupLimits';
import { TRUNCATED_FILE_REASON } from './checkFileEnds';

// Without a buffer, the tokenizer decodes each run of non-ASCII bytes separately, and drops a
// U+FEFF at the start of a run as a byte order mark. This size exceeds every text field.
const STRING_BUFFER_SIZE = 64 * 1024;

export interface JsonStreamListener {
  /** Called when the top-level property `key` turns out to be an array. */
  onArrayStart(key: string): void;
  /** Called for each value at one of the `paths`, with the top-level property that contains it. */
  onValue(key: string, value: unknown): void;
}

export interface JsonStream {
  write(bytes: Uint8Array): void;
  end(): void;
}

/** Parses one JSON object in chunks. Throws `InvalidBackupError` for bad syntax or deep nesting. */
export function createJsonStream(paths: string[], listener: JsonStreamListener): JsonStream {
  const parser = new JSONParser({ paths, keepStack: false, stringBufferSize: STRING_BUFFER_SIZE });
  let depth = 0;
  let topLevelKey = '';
  let isKeyExpected = true;

  parser.onValue = ({ value }) => listener.onValue(topLevelKey, value);
  parser.onToken = (tokenInfo) => {
    if (depth === 1) trackTopLevelToken(tokenInfo);
    const { token } = tokenInfo;
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
    else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    if (depth > BACKUP_LIMITS.nestingDepth) {
      throw new InvalidBackupError(
        `Its contents are nested more than ${BACKUP_LIMITS.nestingDepth} levels deep.`,
      );
    }
  };

  function trackTopLevelToken({ token, value }: ParsedTokenInfo): void {
    if (isKeyExpected) topLevelKey = String(value);
    if (token === TokenType.LEFT_BRACKET) listener.onArrayStart(topLevelKey);
    isKeyExpected = token === TokenType.COMMA;
  }

  return {
    write(bytes) {
      try {
        parser.write(bytes);
      } catch (error) {
        if (error instanceof InvalidBackupError || error instanceof NewerBackupError) throw error;
        throw new InvalidBackupError('Part of it is damaged, or isn’t JSON in UTF-8.');
      }
    },
    end() {
      if (!parser.isEnded) throw new InvalidBackupError(TRUNCATED_FILE_REASON);
    },
  };
}
