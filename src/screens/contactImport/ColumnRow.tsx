import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/lists/ListRow';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import {
  CSV_FIELD_LABELS,
  type CsvColumn,
  type CsvField,
} from '../../domain/contactImport/csvColumn';
import { joinLabels } from '../../domain/formatting/joinLabels';
import { spacing } from '../../theme/metrics';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';

export function getFieldLabel(field: CsvField | null): string {
  return field === null ? 'Not imported' : CSV_FIELD_LABELS[field];
}

interface ColumnRowProps {
  column: CsvColumn;
  onPress: () => void;
}

export function ColumnRow({ column, onPress }: ColumnRowProps): ReactElement {
  const { header, sampleValues, field } = column;
  const isStacked = useIsNarrowLayout();
  const tag = (
    <View style={isStacked ? styles.stackedTag : styles.trailingTag}>
      <Tag title={getFieldLabel(field)} tint={field === null ? undefined : 'green'} />
    </View>
  );
  return (
    <ListRow
      title={header}
      label={`${header}, ${getFieldLabel(field)}`}
      trailing={!isStacked && tag}
      hasChevron
      onPress={onPress}
    >
      <Text variant="secondary" numberOfLines={1}>
        {joinLabels(...sampleValues)}
      </Text>
      {isStacked && tag}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  trailingTag: { maxWidth: '45%' },
  stackedTag: { alignItems: 'flex-start', marginTop: spacing.xs },
});
