import type { CsvColumn, CsvMapping } from './csvColumn';
import type { ImportedContacts } from './importedContact';

export type ContactFileFormat = 'vCard' | 'csv' | 'monica';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The user's corrections and answers. The file is read again after each one. */
export interface CsvChoices {
  /** Replaces the mapping recognised from the headers. */
  mapping?: CsvMapping;
  dateOrderByColumnIndex?: Readonly<Record<number, DateOrder>>;
}

/** A CSV column has dates that are valid in both orders, and its other dates do not settle it. */
export interface DateOrderQuestion {
  columnIndex: number;
  header: string;
  /** One ambiguous cell as written, such as "03/04/1985". */
  sampleValue: string;
  /** What `sampleValue` means in each order, such as "3 April 1985" and "4 March 1985". */
  readings: Record<DateOrder, string>;
}

/** Every `message` is shown to the user. */
export type ContactFileResult =
  | ({
      status: 'read';
      format: ContactFileFormat;
      /** `null` unless `format` is `csv`. */
      columns: CsvColumn[] | null;
    } & ImportedContacts)
  | { status: 'needsNameColumn'; message: string; columns: CsvColumn[] }
  | { status: 'needsDateOrder'; message: string; columns: CsvColumn[]; question: DateOrderQuestion }
  | { status: 'refused'; message: string };
