import { TokenParser, TokenType } from '@streamparser/json';

import { InvalidBackupError, NewerBackupError } from '../../domain/backup/backupErrors';
import { BACKUP_LIMITS } from '../../domain/backup/backupLimits';
import { TRUNCATED_FILE_REASON } from './checkFileEnds';
import { createBackupTokenizer, type JsonToken } from './createBackupTokenizer';

interface JsonStreamListener {
  /** Called when the top-level property `key` turns out to be an array. */
  onArrayStart(key: string): void;
  /** Called for each value at one of the `paths`, with the top-level property that contains it. */
  onValue(key: string, value: unknown): void;
}

interface JsonStream {
  write(bytes: Uint8Array): void;
  end(): void;
}

/** Parses one JSON object in chunks. Throws `InvalidBackupError` for bad syntax or deep nesting. */
export function createJsonStream(paths: string[], listener: JsonStreamListener): JsonStream {
  const parser = new TokenParser({ paths, keepStack: false });
  let depth = 0;
  let topLevelKey = '';
  let isKeyExpected = true;

  parser.onValue = ({ value }) => listener.onValue(topLevelKey, value);
  const tokenizer = createBackupTokenizer((tokenInfo) => {
    if (depth === 1) trackTopLevelToken(tokenInfo);
    const { token } = tokenInfo;
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
    else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    if (depth > BACKUP_LIMITS.nestingDepth) {
      throw new InvalidBackupError(
        `Its contents are nested more than ${BACKUP_LIMITS.nestingDepth} levels deep.`,
      );
    }
    parser.write(tokenInfo);
  });

  function trackTopLevelToken({ token, value }: JsonToken): void {
    if (isKeyExpected) topLevelKey = String(value);
    if (token === TokenType.LEFT_BRACKET) listener.onArrayStart(topLevelKey);
    isKeyExpected = token === TokenType.COMMA;
  }

  return {
    write: (bytes) => convertSyntaxErrors(() => tokenizer.write(bytes)),
    end() {
      if (!parser.isEnded) throw new InvalidBackupError(TRUNCATED_FILE_REASON);
      convertSyntaxErrors(() => tokenizer.end());
    },
  };
}

function convertSyntaxErrors(parseInput: () => void): void {
  try {
    parseInput();
  } catch (error) {
    if (error instanceof InvalidBackupError || error instanceof NewerBackupError) throw error;
    throw new InvalidBackupError('Part of it is damaged, or isn’t JSON in UTF-8.');
  }
}
