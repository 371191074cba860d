import type { ContactFileResult, CsvChoices } from '../../domain/contactImport/contactFileResult';
import type { CsvColumn } from '../../domain/contactImport/csvColumn';
import { scaleProgress } from '../../domain/tasks/taskPhases';
import type { TaskOptions } from '../../domain/tasks/taskRunner';
import { readContactFile } from '../../formats/contacts/readContactFile';
import type { PickedFile } from '../../services/filePicker';
import type { Store } from '../store';
import { createImportPreview, type ImportPreview, READ_FRACTION } from './importPreview';

type ContactFilePreview =
  | { status: 'read'; preview: ImportPreview; columns: CsvColumn[] | null }
  | Exclude<ContactFileResult, { status: 'read' }>;

/** Leaves the file in place, because a CSV file is read again after each of the user's `choices`. */
export async function previewContactFile(
  store: Store,
  { file, byteCount }: Pick<PickedFile, 'file' | 'byteCount'>,
  choices: CsvChoices = {},
  options: TaskOptions = {},
): Promise<ContactFilePreview> {
  const reader = await store.services.fileStorage.openReader(file);
  const result = await readContactFile(
    { byteCount, read: (maxByteCount) => reader.read(maxByteCount) },
    { ...choices, ...scaleProgress(options, 0, READ_FRACTION), today: store.state.today },
  ).finally(() => reader.close());
  if (result.status !== 'read') return result;
  const preview = await createImportPreview(store, result, options);
  return { status: 'read', preview, columns: result.columns };
}
