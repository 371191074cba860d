import {
  formatFileTooLargeMessage,
  MAX_CONTACT_FILE_BYTE_COUNT,
  MAX_CSV_FILE_BYTE_COUNT,
} from '../../domain/contactImport/contactFileLimits';
import type { ContactFileResult, CsvChoices } from '../../domain/contactImport/contactFileResult';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { createTaskRunner, type TaskOptions } from '../../domain/tasks/taskRunner';
import { readCsv } from '../csv/readCsv';
import { readMonicaExport } from '../monica/readMonicaExport';
import { readVCards } from '../vCard/readVCards';
import type { ByteSource } from './byteSource';
import { ContactFileError } from './contactFileError';
import { normalizeDraftList } from './draftList';
import { identifyFormat } from './identifyFormat';
import { TextSource } from './textSource';

interface ReadContactFileOptions extends TaskOptions, CsvChoices {
  today: CalendarDate;
}

const IDENTIFICATION_LENGTH = 4096;

/**
 * Reads a vCard, CSV or Monica file, identified by its content. It rejects only with
 * `TaskCancelledError` or an error from `source.read`. The caller closes `source`.
 */
export async function readContactFile(
  source: ByteSource,
  options: ReadContactFileOptions,
): Promise<ContactFileResult> {
  try {
    return await readByFormat(source, options);
  } catch (error) {
    if (error instanceof ContactFileError) return { status: 'refused', message: error.message };
    throw error;
  }
}

async function readByFormat(
  source: ByteSource,
  options: ReadContactFileOptions,
): Promise<ContactFileResult> {
  checkByteCount(source, MAX_CONTACT_FILE_BYTE_COUNT);
  const context = { today: options.today, runner: createTaskRunner(options) };
  const textSource = new TextSource(source);
  const format = identifyFormat(await textSource.peek(IDENTIFICATION_LENGTH));
  if (format === 'csv') {
    checkByteCount(source, MAX_CSV_FILE_BYTE_COUNT);
    return readCsv(textSource, options, context);
  }

  const readDrafts = format === 'vCard' ? readVCards : readMonicaExport;
  const draftList = await readDrafts(textSource, context);
  if (draftList.drafts.length === 0) throw new ContactFileError('This file has no contacts.');
  return {
    status: 'read',
    format,
    columns: null,
    ...(await normalizeDraftList(draftList, context)),
  };
}

function checkByteCount({ byteCount }: ByteSource, maxByteCount: number): void {
  if (byteCount > maxByteCount) throw new ContactFileError(formatFileTooLargeMessage(maxByteCount));
}
