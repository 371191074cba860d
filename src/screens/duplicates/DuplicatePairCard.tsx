import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Merge from 'lucide-react-native/icons/merge';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { Icon } from '../../components/Icon';
import type { DuplicatePair } from '../../domain/duplicates/findDuplicates';
import { spacing } from '../../theme/metrics';
import { PersonSummary } from './PersonSummary';

interface DuplicatePairCardProps {
  pair: DuplicatePair;
  onPress: (pair: DuplicatePair) => void;
}

export const DuplicatePairCard = memo(function DuplicatePairCard({
  pair,
  onPress,
}: DuplicatePairCardProps): ReactElement {
  const { first, second, reason } = pair;
  const action = {
    label: `${first.name} and ${second.name}, ${reason}`,
    hint: 'Compare them before merging',
    onPress: () => onPress(pair),
  };
  return (
    <Card action={action} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.reason}>
          <CardLabel icon={Merge} title={reason} />
        </View>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </View>
      <PersonSummary person={first} />
      <PersonSummary person={second} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reason: { flex: 1 },
});
