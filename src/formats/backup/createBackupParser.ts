import { InvalidBackupError } from '../../domain/backup/backupErrors';
import { BACKUP_LIMITS } from '../../domain/backup/backupLimits';
import { formatByteCount } from '../../domain/backup/formatByteCount';
import { formatCount } from '../../domain/formatting/formatCount';
import { isJsonObject } from '../isJsonObject';
import {
  COLLECTION_NAMES,
  type CollectionName,
  isCollectionName,
  type RawBackup,
} from './backupFormat';
import { checkPartialHeader, HEADER_KEYS, type HeaderFields, parseHeader } from './backupHeader';
import { createJsonStream } from './createJsonStream';

const PATHS = [
  ...HEADER_KEYS.map((key) => `$.${key}`),
  ...COLLECTION_NAMES.map((name) => `$.${name}.*`),
];

export interface EmbeddedPhoto {
  /** The owner's index in `people`. */
  personIndex: number;
  /** Unvalidated. */
  base64: string;
}

export interface BackupParser {
  /** Returns the photos that `bytes` completes. The parser keeps no reference to them. */
  write(bytes: Uint8Array): EmbeddedPhoto[];
  end(): RawBackup;
}

/** Both methods throw `InvalidBackupError` or `NewerBackupError`. Keys may come in any order. */
export function createBackupParser(): BackupParser {
  const header: HeaderFields = {};
  const collections: Partial<Record<CollectionName, unknown[]>> = {};
  const photos: EmbeddedPhoto[] = [];
  let recordByteCount = 0;
  let textByteCount = 0;

  const stream = createJsonStream(PATHS, {
    onArrayStart(key) {
      if (!isCollectionName(key)) return;
      if (collections[key]) throw new InvalidBackupError(`It has two lists of “${key}”.`);
      collections[key] = [];
    },
    onValue(key, value) {
      recordByteCount = 0;
      if (isCollectionName(key)) {
        addRecord(key, value);
      } else {
        header[key] = value;
        checkPartialHeader(header);
      }
    },
  });

  function getCollection(name: CollectionName): unknown[] {
    const records = collections[name];
    if (!records) throw new InvalidBackupError(`It has no list of “${name}”.`);
    return records;
  }

  function addRecord(name: CollectionName, record: unknown): void {
    const records = getCollection(name);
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
        people: getCollection('people'),
        circles: getCollection('circles'),
        moments: getCollection('moments'),
        trips: collections.trips ?? [],
      };
    },
  };
}

function checkByteCount(subject: string, byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new InvalidBackupError(`${subject} is larger than ${formatByteCount(maxByteCount)}.`);
  }
}
