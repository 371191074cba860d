import type { AppRecords } from '../../domain/data/appData';
import type { Timestamp } from '../../domain/dates/calendarDate';
import type { Person } from '../../domain/people/person';
import { SCHEMA_VERSION } from '../../domain/settings/settings';
import type { TaskRunner } from '../../domain/tasks/taskRunner';
import { BACKUP_FORMAT, RECORD_LIST_NAMES } from './backupFormat';

/** Text is buffered up to this length, because each write is a native call. */
const CHUNK_LENGTH = 64 * 1024;
/** For progress, one photo takes about as long as this many records. */
const PHOTO_WEIGHT = 100;

interface BackupWriterIo {
  readPhotoBase64(fileName: string): Promise<string>;
  writeText(text: string): Promise<void>;
}

/** Writes one record per line, and holds at most one photo in memory. */
export async function writeBackup(
  records: AppRecords,
  exportedAt: Timestamp,
  io: BackupWriterIo,
  runner: TaskRunner,
): Promise<void> {
  const totalWeight = getTotalWeight(records);
  let writtenWeight = 0;
  let text = serializeUnclosedObject({
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    settings: records.settings,
  });

  for (const listName of RECORD_LIST_NAMES) {
    text += `,\n"${listName}":[`;
    let separator = '\n';
    for (const record of records[listName]) {
      const isPerson = 'photoUri' in record;
      text += separator + (isPerson ? await serializePerson(record, io) : JSON.stringify(record));
      separator = ',\n';
      writtenWeight += isPerson && record.photoUri !== null ? 1 + PHOTO_WEIGHT : 1;
      if (text.length >= CHUNK_LENGTH) {
        await io.writeText(text);
        text = '';
      }
      if (runner.isYieldDue()) await runner.yieldNow(writtenWeight / totalWeight);
    }
    text += '\n]';
  }
  await io.writeText(`${text}}\n`);
}

function getTotalWeight(records: AppRecords): number {
  const photoCount = records.people.filter(({ photoUri }) => photoUri !== null).length;
  const recordCount = RECORD_LIST_NAMES.reduce((count, name) => count + records[name].length, 0);
  return recordCount + photoCount * PHOTO_WEIGHT;
}

async function serializePerson(person: Person, io: BackupWriterIo): Promise<string> {
  const photoData = person.photoUri === null ? null : await io.readPhotoBase64(person.photoUri);
  return JSON.stringify({ ...person, photoData });
}

function serializeUnclosedObject(fields: object): string {
  return JSON.stringify(fields).slice(0, -1);
}
