import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/metrics';

interface RowControls<Row> {
  index: number;
  /** Set on a row that the user has just added. */
  isNew: boolean;
  updateRow: (values: Partial<Row>) => void;
}

interface RepeatedRowsProps<Row> {
  /** In lower case, such as "phone number". */
  itemName: string;
  rows: Row[];
  maxCount: number;
  error?: string;
  createRow: () => Row;
  onChange: (rows: Row[]) => void;
  renderRow: (row: Row, controls: RowControls<Row>) => ReactNode;
}

/** A list of inputs with a button to remove each row and one to add another. */
export function RepeatedRows<Row>({
  itemName,
  rows,
  maxCount,
  error,
  createRow,
  onChange,
  renderRow,
}: RepeatedRowsProps<Row>): ReactElement {
  const [newRowIndex, setNewRowIndex] = useState<number | null>(null);

  function addRow(): void {
    setNewRowIndex(rows.length);
    onChange([...rows, createRow()]);
  }

  return (
    <FieldFrame error={error}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.inputs}>
            {renderRow(row, {
              index,
              isNew: index === newRowIndex,
              updateRow: (values) =>
                onChange(rows.map((other) => (other === row ? { ...row, ...values } : other))),
            })}
          </View>
          <IconButton
            icon={CircleMinus}
            label={`Remove ${itemName} ${index + 1}`}
            color="textSecondary"
            onPress={() => onChange(rows.filter((other) => other !== row))}
          />
        </View>
      ))}
      {rows.length < maxCount ? (
        <Button
          title={`Add ${itemName}`}
          icon={Plus}
          variant="tonal"
          isCompact
          onPress={addRow}
          style={styles.addButton}
        />
      ) : (
        <Text variant="secondary">That’s the most a profile can hold ({maxCount}).</Text>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -spacing.md, marginBottom: spacing.xs },
  inputs: { flex: 1, gap: spacing.sm },
  addButton: { alignSelf: 'flex-start' },
});
