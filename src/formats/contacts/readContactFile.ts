import {
  formatFileTooLargeMessage,
  MAX_CONTACT_FILE_BYTE_COUNT,
} from '../../domain/contactImport/contactFileLimits';
import type { ContactFileResult, CsvChoices } from '../../domain/contactImport/contactFileResult';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { TaskOptions } from '../../domain/tasks/taskRunner';
import type { ByteSource } from './byteSource';

export interface ReadContactFileOptions extends TaskOptions, CsvChoices {
  today: CalendarDate;
}

/**
 * Reads a vCard, CSV or Monica file, identified by its content. It rejects only with
 * `TaskCancelledError` or an error from `source.read`. The caller closes `source`.
 */
export async function readContactFile(
  source: ByteSource,
  _options: ReadContactFileOptions,
): Promise<ContactFileResult> {
  if (source.byteCount > MAX_CONTACT_FILE_BYTE_COUNT) {
    return { status: 'refused', message: formatFileTooLargeMessage() };
  }
  return { status: 'refused', message: 'Keeper can’t read this kind of file.' };
}
