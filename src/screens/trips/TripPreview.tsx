import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AvatarStack } from '../../components/AvatarStack';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import type { LocationText } from '../../domain/locations/resolveLocation';
import { spacing } from '../../theme/metrics';
import { usePeopleToSee } from './usePeopleToSee';

/** Shows who is within reach of the destination being typed, if anyone is. */
export function TripPreview({ destination }: { destination: LocationText }): ReactElement | null {
  const people = usePeopleToSee(destination) ?? [];
  if (people.length === 0) return null;
  return (
    <Card tint="teal" style={styles.card}>
      <AvatarStack people={people} />
      <Text variant="bodyStrong" style={styles.text}>
        {formatPersonCount(people.length)} to see in and around {destination.city?.trim()}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
