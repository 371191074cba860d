import { useNavigation } from '@react-navigation/native';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '../../components/AvatarStack';
import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { useLocale } from '../../components/localeContext';
import { Text } from '../../components/Text';
import { formatPersonCount } from '../../domain/formatting/formatCount';
import { joinLabels } from '../../domain/formatting/joinLabels';
import { formatTripCountdown, formatTripDates } from '../../domain/trips/formatTripDates';
import type { Trip } from '../../domain/trips/trip';
import { useToday } from '../../store/storeContext';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { usePeopleToSee } from './usePeopleToSee';

/** Features a trip that has not ended. */
export function TripCard({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const { tints } = useTheme();
  const locale = useLocale();
  const today = useToday();
  const isNarrow = useIsNarrowLayout();
  const isLargeText = useIsLargeText();
  const people = usePeopleToSee(trip);
  const countdown = formatTripCountdown(trip, today);
  const details = [formatTripDates(trip, today, locale)];
  if (people.length > 0) details.push(`${formatPersonCount(people.length)} to see`);
  const summary = joinLabels(...details);

  return (
    <Card
      tint="teal"
      style={styles.card}
      action={{
        label: `${countdown}, ${trip.city}, ${summary}`,
        onPress: () => navigation.navigate('Trip', { tripId: trip.id }),
      }}
    >
      <CardLabel icon={Plane} title={countdown} tint="teal" />
      <View style={styles.row}>
        <Text variant="title" numberOfLines={2} style={styles.city}>
          {trip.city}
        </Text>
        {!isNarrow && <AvatarStack people={people} />}
      </View>
      <Text variant="secondary" style={{ color: tints.teal.foreground }}>
        {isLargeText ? details.join('\n') : summary}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  city: { flex: 1 },
});
