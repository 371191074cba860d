import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { BottomBar } from '../../components/layout/BottomBar';
import { LargeTitle } from '../../components/layout/LargeTitle';
import { createListSection, SectionedList } from '../../components/lists/SectionedList';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { CsvColumn, CsvMapping } from '../../domain/contactImport/csvColumn';
import { spacing } from '../../theme/metrics';
import { ColumnFieldSheet } from './ColumnFieldSheet';
import { ColumnRow } from './ColumnRow';
import { StepFrame } from './StepFrame';

interface ColumnMappingStepProps {
  columns: CsvColumn[];
  /** Why the file cannot be read with the current mapping. */
  message?: string;
  onBack: () => void;
  onApply: (mapping: CsvMapping) => void;
}

export function ColumnMappingStep(props: ColumnMappingStepProps): ReactElement {
  const { message, onBack, onApply } = props;
  const [columns, setColumns] = useState(props.columns);
  const [editedColumn, setEditedColumn] = useState<CsvColumn | null>(null);
  // An export from an address book has dozens of blank columns.
  const filledColumns = columns.filter(({ sampleValues }) => sampleValues.length > 0);
  const renderColumn = (column: CsvColumn): ReactElement => (
    <ColumnRow column={column} onPress={() => setEditedColumn(column)} />
  );
  useAnnouncement(message);

  return (
    <StepFrame title={null} onBack={onBack}>
      <SectionedList
        header={
          <View style={styles.header}>
            <LargeTitle title="Columns" subtitle="Tap a column to change what it’s imported as." />
            {message ? <Notice icon={Info} message={message} /> : null}
          </View>
        }
        sections={[createListSection(filledColumns, renderColumn, { dividerInset: spacing.lg })]}
      />
      <BottomBar>
        <Button title="Continue" onPress={() => onApply(columns.map(({ field }) => field))} />
      </BottomBar>
      <ColumnFieldSheet
        column={editedColumn}
        onClose={() => setEditedColumn(null)}
        onSelect={(field) => {
          setColumns(
            columns.map((column) => (column === editedColumn ? { ...column, field } : column)),
          );
          setEditedColumn(null);
        }}
      />
    </StepFrame>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg } });
