import type { ReactElement } from 'react';

import { ChoiceRow } from '../../components/lists/ChoiceRow';
import { Sheet } from '../../components/overlays/Sheet';
import { SheetList } from '../../components/overlays/SheetList';
import {
  CSV_FIELD_LABELS,
  type CsvColumn,
  type CsvField,
} from '../../domain/contactImport/csvColumn';
import { getFieldLabel } from './ColumnRow';

const FIELD_OPTIONS = [null, ...(Object.keys(CSV_FIELD_LABELS) as CsvField[])].map((field) => ({
  field,
}));

interface ColumnFieldSheetProps {
  /** `null` closes the sheet. */
  column: CsvColumn | null;
  onClose: () => void;
  onSelect: (field: CsvField | null) => void;
}

export function ColumnFieldSheet({
  column,
  onClose,
  onSelect,
}: ColumnFieldSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={column !== null}
      title={`Import “${column?.header}” as`}
      isTall
      onClose={onClose}
    >
      <SheetList
        data={FIELD_OPTIONS}
        renderItem={({ item: { field } }) => (
          <ChoiceRow
            isSelected={field === column?.field}
            title={getFieldLabel(field)}
            onPress={() => onSelect(field)}
          />
        )}
      />
    </Sheet>
  );
}
