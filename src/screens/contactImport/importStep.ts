import type { Failure } from '../../components/tasks/FailureStep';
import type { DateOrderQuestion } from '../../domain/contactImport/contactFileResult';
import type { CsvColumn } from '../../domain/contactImport/csvColumn';
import type { ImportPreview } from '../../store/contactImport/importPreview';

export interface ImportSource {
  /** The file's name, or a name for the address book. */
  title: string;
  /** `null` unless the source is a CSV file. */
  columns: CsvColumn[] | null;
  isAccessLimited: boolean;
}

export type ImportStep =
  /** `waiting` lasts while a system picker or permission prompt is open. */
  | { name: 'source' | 'waiting' | 'reading' | 'accessDenied' }
  | { name: 'fileFailed' | 'deviceFailed'; failure: Failure }
  | { name: 'columns'; columns: CsvColumn[]; message: string }
  | { name: 'dateOrder'; question: DateOrderQuestion }
  | { name: 'preview'; source: ImportSource; preview: ImportPreview };
