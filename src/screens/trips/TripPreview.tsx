import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '../../components/AvatarStack';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import type { LocationText } from '../../domain/locations/resolveLocation';
import { spacing } from '../../theme/metrics';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { usePeopleToSee } from './usePeopleToSee';

/** Shows who is within reach of the destination being typed, if anyone is. */
export function TripPreview({ destination }: { destination: LocationText }): ReactElement | null {
  const people = usePeopleToSee(destination);
  const isNarrow = useIsNarrowLayout();
  if (people.length === 0) return null;
  return (
    <Card tint="teal" style={styles.card}>
      <View style={styles.text}>
        <Text variant="bodyStrong">{formatPersonCount(people.length)} to see</Text>
        <Text variant="secondary" color="text">
          In and around {destination.city?.trim()}
        </Text>
      </View>
      {!isNarrow && <AvatarStack people={people} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
