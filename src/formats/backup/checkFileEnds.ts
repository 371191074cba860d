import { InvalidBackupError } from '../../domain/backup/backupErrors';
import { FOREIGN_FILE_REASON } from './backupHeader';

export const TRUNCATED_FILE_REASON =
  'It ends too early. It may not have finished copying or downloading.';

const SAMPLE_BYTE_COUNT = 1024;
const UTF_16_BOM_BYTES = [0xfe, 0xff];

/**
 * Refuses a file that does not start with `{` and end with `}`. It only decodes the ends of each
 * chunk, so it finds a large truncated file long before the parser would.
 */
export async function checkFileEnds(readChunk: () => Promise<Uint8Array>): Promise<void> {
  const decoder = new TextDecoder();
  let chunk = await readChunk();
  if (chunk.length >= 2 && chunk.subarray(0, 2).every((byte) => UTF_16_BOM_BYTES.includes(byte))) {
    throw new InvalidBackupError('It was saved as UTF-16. Save it again as UTF-8.');
  }
  const firstCharacter = decoder.decode(chunk.subarray(0, SAMPLE_BYTE_COUNT)).trim().at(0);
  if (firstCharacter && firstCharacter !== '{') throw new InvalidBackupError(FOREIGN_FILE_REASON);

  let lastCharacter = firstCharacter;
  for (; chunk.length > 0; chunk = await readChunk()) {
    const lastText = decoder.decode(chunk.subarray(-SAMPLE_BYTE_COUNT));
    lastCharacter = lastText.trim().at(-1) ?? lastCharacter;
  }
  if (lastCharacter === undefined) throw new InvalidBackupError('It’s empty.');
  if (lastCharacter !== '}') throw new InvalidBackupError(TRUNCATED_FILE_REASON);
}
