import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import type { LabeledValue } from '../../../domain/people/person';
import { spacing } from '../../../theme/metrics';
import type { PersonEditorSection } from '../../routes';
import { DetailCard } from './DetailCard';
import { useCardRowStyles } from './useCardRowStyles';

interface ValueListCardProps {
  personId: string;
  section: PersonEditorSection;
  entries: readonly LabeledValue[];
}

/** A card of labels with their values, such as sizes. A long value wraps under its label. */
export function ValueListCard({ personId, section, entries }: ValueListCardProps): ReactElement {
  const rowStyles = useCardRowStyles();
  const summary = entries.map(({ label, value }) => `${label} ${value}`);
  return (
    <DetailCard personId={personId} section={section} summary={summary}>
      <View style={styles.rows}>
        {entries.map(({ label, value }, index) => (
          <View key={index} style={[rowStyles.row, index > 0 && rowStyles.divider, styles.row]}>
            <Text color="textSecondary" style={styles.text}>
              {label}
            </Text>
            <Text style={styles.text}>{value}</Text>
          </View>
        ))}
      </View>
    </DetailCard>
  );
}

const styles = StyleSheet.create({
  // The rows have their own padding, which replaces most of the card's.
  rows: { marginTop: -2, marginBottom: -spacing.md },
  row: { flexWrap: 'wrap', alignContent: 'center', columnGap: spacing.md },
  text: { maxWidth: '100%' },
});
