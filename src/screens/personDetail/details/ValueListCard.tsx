import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import type { LabeledValue } from '../../../domain/people/person';
import { spacing } from '../../../theme/metrics';
import type { PersonEditorSection } from '../../routes';
import { DetailCard } from './DetailCard';

interface ValueListCardProps {
  personId: string;
  section: PersonEditorSection;
  entries: readonly LabeledValue[];
}

/** A card of labels with their values, such as sizes. A long value wraps under its label. */
export function ValueListCard({ personId, section, entries }: ValueListCardProps): ReactElement {
  const summary = entries.map(({ label, value }) => `${label} ${value}`);
  return (
    <DetailCard personId={personId} section={section} summary={summary}>
      {entries.map(({ label, value }, index) => (
        <View key={index} style={styles.row}>
          <Text color="textSecondary" style={styles.text}>
            {label}
          </Text>
          <Text style={styles.text}>{value}</Text>
        </View>
      ))}
    </DetailCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { maxWidth: '100%' },
});
