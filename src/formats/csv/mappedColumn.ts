import type { DateOrder } from '../../domain/contactImport/contactFileResult';
import type { CsvField, CsvMapping } from '../../domain/contactImport/csvColumn';
import { foldText } from '../../domain/text/foldText';

/** A column that is imported, with what is needed to read its cells. */
export interface MappedColumn {
  index: number;
  header: string;
  field: CsvField;
  /** The column that holds this column's label in each row, or -1. */
  labelIndex: number;
  /** The label that the header implies, such as "Mobile" for "Mobile Phone". */
  headerLabel: string;
  dateOrder?: DateOrder;
}

/** The first matching pattern gives the label. */
const LABELS_BY_WORD: [pattern: RegExp, label: string][] = [
  [/fax|telecopie/, 'Fax'],
  [/pager/, 'Pager'],
  [/mobi[le]|cell|celular|handy|movil|portable/, 'Mobile'],
  [/home|privat|personal|domicil|particular|residen|casa|huis|abitazione|\(ab\./, 'Home'],
  [
    /business|work|office|company|geschaftlich|dienstlich|firma|bureau|trabajo|werk|ufficio|\(uff\./,
    'Work',
  ],
  [/assist/, 'Assistant'],
  [/other|weitere/, 'Other'],
];
const FIELDS_LABELED_BY_HEADER: CsvField[] = ['yearlyDate', 'oneOffDate', 'size'];
const ADDRESS_FIELDS: CsvField[] = ['city', 'country'];
const GROUP_PATTERN = /^(.+ \d+) - /;

export function listMappedColumns(headers: readonly string[], mapping: CsvMapping): MappedColumn[] {
  const groups = headers.map((header) => GROUP_PATTERN.exec(header)?.[1]);
  // "Home city" beside "Country" is one address, although only one of them has a label.
  const hasOneAddress = ADDRESS_FIELDS.every(
    (field) => mapping.indexOf(field) === mapping.lastIndexOf(field),
  );
  return headers.flatMap((header, index) => {
    const field = mapping[index];
    if (!field) return [];
    const group = groups[index];
    const labelIndex = mapping.findIndex(
      (otherField, otherIndex) =>
        otherField === 'label' && (group ? groups[otherIndex] === group : otherIndex === index - 1),
    );
    const isUnlabeled = group || (hasOneAddress && ADDRESS_FIELDS.includes(field));
    return {
      index,
      header,
      field,
      labelIndex,
      headerLabel: isUnlabeled ? '' : getHeaderLabel(header, field),
    };
  });
}

function getHeaderLabel(header: string, field: CsvField): string {
  if (FIELDS_LABELED_BY_HEADER.includes(field)) return header;
  const foldedHeader = foldText(header);
  return LABELS_BY_WORD.find(([pattern]) => pattern.test(foldedHeader))?.[1] ?? '';
}
