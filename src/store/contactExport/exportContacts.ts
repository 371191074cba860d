import { getLastContactDate } from '../../domain/contact/contactStatus';
import { getMoments } from '../../domain/data/appData';
import type { Person } from '../../domain/people/person';
import { createTaskRunner, type TaskOptions } from '../../domain/tasks/taskRunner';
import type { ContactSerializer } from '../../formats/contacts/contactSerializer';
import { createCsvSerializer } from '../../formats/csv/createCsvSerializer';
import { createCalendarSerializer } from '../../formats/iCalendar/createCalendarSerializer';
import { VCARD_SERIALIZER } from '../../formats/vCard/vCardSerializer';
import type { FileLocation } from '../../services/fileStorage';
import { deleteUnusedFiles } from '../files/deleteUnusedFiles';
import { getTimestamp } from '../changes';
import { type WriteText, writeTextFile } from '../files/writeTextFile';
import { getPhotoLocation } from '../photos/savePhoto';
import type { Store } from '../store';
import {
  countDates,
  EXPORT_FILE_TYPES,
  type ExportFormat,
  listExportedPeople,
} from './exportFormats';

/** Text is buffered up to this length, because each write is a native call. */
const CHUNK_LENGTH = 64 * 1024;

interface PhotoCounts {
  photoCount: number;
  /** Photos whose file could not be read. Their people are exported without them. */
  missingPhotoCount: number;
}

/** A complete file in the cache directory. */
export interface ContactExport extends PhotoCounts {
  format: ExportFormat;
  file: FileLocation;
  mimeType: string;
  personCount: number;
  dateCount: number;
}

/** A failure or a cancellation leaves no file. A success replaces the format's previous file. */
export async function exportContacts(
  store: Store,
  format: ExportFormat,
  options: TaskOptions = {},
): Promise<ContactExport> {
  const { baseName, extension, mimeType } = EXPORT_FILE_TYPES[format];
  const file: FileLocation = { directory: 'cache', name: `keeper-${baseName}.${extension}` };
  const people = listExportedPeople(store.state.data, format);
  let photoCounts: PhotoCounts = { photoCount: 0, missingPhotoCount: 0 };
  try {
    await writeTextFile(store.services.fileStorage, file, async (writeText) => {
      photoCounts = await writePeople(store, format, people, writeText, options);
    });
    return {
      format,
      file,
      mimeType,
      personCount: people.length,
      dateCount: countDates(people),
      ...photoCounts,
    };
  } catch (error) {
    await deleteUnusedFiles(store, [file]);
    throw error;
  }
}

/** Holds at most one photo in memory. */
async function writePeople(
  store: Store,
  format: ExportFormat,
  people: readonly Person[],
  writeText: WriteText,
  options: TaskOptions,
): Promise<PhotoCounts> {
  const { data, today } = store.state;
  const runner = createTaskRunner(options);
  const serializer = createSerializer(store, format, people);
  const counts: PhotoCounts = { photoCount: 0, missingPhotoCount: 0 };
  let text = serializer.header;

  for (const [index, person] of people.entries()) {
    const photoFileName = format === 'vCard' ? person.photoUri : null;
    const photoBase64 = photoFileName === null ? null : await readPhoto(store, photoFileName);
    if (photoFileName !== null) counts[photoBase64 ? 'photoCount' : 'missingPhotoCount'] += 1;
    text += serializer.serializeContact({
      person,
      photoBase64,
      circleNames: data.circles
        .filter(({ id }) => person.circleIds.includes(id))
        .map(({ name }) => name),
      lastContactDate: getLastContactDate(person, getMoments(data, person.id), today),
    });
    if (text.length >= CHUNK_LENGTH) {
      await writeText(text);
      text = '';
    }
    if (runner.isYieldDue()) await runner.yieldNow((index + 1) / people.length);
  }
  await writeText(text + serializer.footer);
  await runner.yieldNow(1);
  return counts;
}

function createSerializer(
  store: Store,
  format: ExportFormat,
  people: readonly Person[],
): ContactSerializer {
  switch (format) {
    case 'vCard':
      return VCARD_SERIALIZER;
    case 'csv':
      return createCsvSerializer(people);
    case 'iCalendar':
      return createCalendarSerializer(store.state.today, getTimestamp(store));
  }
}

function readPhoto({ services }: Store, fileName: string): Promise<string | null> {
  return services.fileStorage.readBase64(getPhotoLocation(fileName)).catch(() => null);
}
