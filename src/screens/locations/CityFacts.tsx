import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Route from 'lucide-react-native/icons/route';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { useLocale } from '../../components/localeContext';
import { Text } from '../../components/Text';
import { formatDistance, getDistanceKm } from '../../domain/locations/distance';
import { type LocationText, resolveLocation } from '../../domain/locations/resolveLocation';
import { formatTimeDifference } from '../../domain/timeZones/formatTimeDifference';
import { resolveTimeZone } from '../../domain/timeZones/resolveTimeZone';
import { useStoreState } from '../../store/storeContext';
import { spacing } from '../../theme/metrics';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { useLocalTime } from '../timeZones/useLocalTime';
import { useHomeCity } from './homeCity/useHomeCity';

/** The local time and the distance from home, each when it is known and differs from the user's. */
export function CityFacts({ location }: { location: LocationText }): ReactElement | null {
  const { formatTime, distanceUnit } = useLocale();
  const isNarrow = useIsNarrowLayout();
  const localTime = useLocalTime(resolveTimeZone(location));
  const home = useHomeCity();
  const homeName = useStoreState(({ data }) => data.settings.homeCity);
  const { city } = resolveLocation(location);
  const distanceKm = home && city && city !== home ? getDistanceKm(home, city) : null;
  if (localTime === null && distanceKm === null) return null;

  return (
    <View style={[styles.facts, !isNarrow && styles.row]}>
      {localTime && (
        <FactCard
          icon={localTime.isNight ? Moon : Sun}
          title={localTime.isNight ? 'Night there' : 'Local time'}
          value={formatTime(localTime.hour, localTime.minute)}
          detail={formatTimeDifference(localTime.differenceMinutes)}
        />
      )}
      {distanceKm !== null && (
        <FactCard
          icon={Route}
          title="Distance"
          value={formatDistance(distanceKm, distanceUnit)}
          detail={`from ${homeName}`}
        />
      )}
    </View>
  );
}

interface FactCardProps {
  icon: LucideIcon;
  title: string;
  value: string;
  detail: string;
}

function FactCard({ icon, title, value, detail }: FactCardProps): ReactElement {
  return (
    <Card style={!useIsNarrowLayout() && styles.cardInRow}>
      <CardLabel icon={icon} title={title} />
      <View>
        <Text variant="heading">{value}</Text>
        <Text variant="secondary">{detail}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.md },
  row: { flexDirection: 'row' },
  cardInRow: { flex: 1 },
});
