import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

interface SheetFormActionsProps {
  onSave: () => void;
  deleteLabel: string;
  /** Omit it for a record that does not exist yet. */
  onDelete?: () => void;
}

/** The last row of a form in a `Sheet`. */
export function SheetFormActions({
  onSave,
  deleteLabel,
  onDelete,
}: SheetFormActionsProps): ReactElement {
  return (
    <View style={styles.row}>
      {onDelete && (
        <IconButton icon={Trash} label={deleteLabel} color="danger" isOutlined onPress={onDelete} />
      )}
      <Button title="Save" onPress={onSave} style={styles.save} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  save: { flex: 1 },
});
