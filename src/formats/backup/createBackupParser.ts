import { InvalidBackupError } from '../../domain/backup/backupErrors';
import { BACKUP_LIMITS } from '../../domain/backup/backupLimits';
import { formatByteCount } from '../../domain/backup/formatByteCount';
import { formatCount } from '../../domain/formatting/formatCount';
import { isJsonObject } from '../isJsonObject';
import {
  isRecordListName,
  type RawBackup,
  RECORD_LIST_NAMES,
  type RecordListName,
} from './backupFormat';
import { checkPartialHeader, HEADER_KEYS, type HeaderFields, parseHeader } from './backupHeader';
import { createJsonStream } from './createJsonStream';

const PATHS = [
  ...HEADER_KEYS.map((key) => `$.${key}`),
  ...RECORD_LIST_NAMES.map((name) => `$.${name}.*`),
];

export interface EmbeddedPhoto {
  /** The owner's index in `people`. */
  personIndex: number;
  /** Unvalidated. */
  base64: string;
}

interface BackupParser {
  /** Returns the photos that `bytes` completes. The parser keeps no reference to them. */
  write(bytes: Uint8Array): EmbeddedPhoto[];
  end(): RawBackup;
}

/** Both methods throw `InvalidBackupError` or `NewerBackupError`. Keys may come in any order. */
export function createBackupParser(): BackupParser {
  const header: HeaderFields = {};
  const lists: Partial<Record<RecordListName, unknown[]>> = {};
  const photos: EmbeddedPhoto[] = [];
  let recordByteCount = 0;
  let textByteCount = 0;

  const stream = createJsonStream(PATHS, {
    onArrayStart(key) {
      if (!isRecordListName(key)) return;
      if (lists[key]) throw new InvalidBackupError(`It has two lists of “${key}”.`);
      lists[key] = [];
    },
    onValue(key, value) {
      recordByteCount = 0;
      if (isRecordListName(key)) {
        addRecord(key, value);
      } else {
        header[key] = value;
        checkPartialHeader(header);
      }
    },
  });

  function getList(name: RecordListName): unknown[] {
    const records = lists[name];
    if (!records) throw new InvalidBackupError(`It has no list of “${name}”.`);
    return records;
  }

  function addRecord(name: RecordListName, record: unknown): void {
    const records = getList(name);
    const maxCount = BACKUP_LIMITS.recordCounts[name];
    if (records.length === maxCount) {
      throw new InvalidBackupError(`It has more than ${formatCount(maxCount, name, name)}.`);
    }
    if (name === 'people' && isJsonObject(record) && record.photoData) {
      const base64 = typeof record.photoData === 'string' ? record.photoData : '';
      photos.push({ personIndex: records.length, base64 });
      textByteCount -= base64.length;
      record.photoData = null;
    }
    records.push(record);
  }

  return {
    write(bytes) {
      recordByteCount += bytes.length;
      textByteCount += bytes.length;
      stream.write(bytes);
      checkByteCount('One of its entries', recordByteCount, BACKUP_LIMITS.recordByteCount);
      checkByteCount('Its text', textByteCount, BACKUP_LIMITS.textByteCount);
      return photos.splice(0);
    },
    end() {
      stream.end();
      return {
        ...parseHeader(header),
        people: getList('people'),
        circles: getList('circles'),
        moments: getList('moments'),
        trips: lists.trips ?? [],
      };
    },
  };
}

function checkByteCount(subject: string, byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new InvalidBackupError(`${subject} is larger than ${formatByteCount(maxByteCount)}.`);
  }
}
