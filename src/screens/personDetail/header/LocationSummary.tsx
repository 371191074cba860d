import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { joinLabels, joinWithCommas } from '../../../domain/formatting/joinLabels';
import type { Person } from '../../../domain/people/person';
import { spacing } from '../../../theme/metrics';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { useDistanceLabel } from '../../locations/homeCity/useDistanceLabel';
import { usePersonLocalTime } from '../../timeZones/usePersonLocalTime';

interface LocationSummaryProps {
  person: Person;
  onPress: () => void;
}

/** Where the person lives, how far away that is, and their time when it differs. */
export function LocationSummary({ person, onPress }: LocationSummaryProps): ReactElement | null {
  const localTime = usePersonLocalTime(person);
  const distanceLabel = useDistanceLabel(person);
  const isLargeText = useIsLargeText();
  const locationName = joinWithCommas(person.city, person.country);
  const distanceText = distanceLabel && `${distanceLabel} away`;
  const locationText =
    isLargeText && distanceText
      ? `${locationName}\n${distanceText}`
      : joinLabels(locationName, distanceText);
  const timeText = localTime
    ? `${localTime.timeText} there${localTime.isNight ? ' · probably asleep' : ''}`
    : '';
  if (!locationText && !timeText) return null;

  return (
    <Touchable
      label={joinWithCommas(locationText, timeText)}
      accessibilityHint="Edits the location"
      hitSlop={15}
      onPress={onPress}
      style={styles.summary}
    >
      {locationText !== '' && (
        <Text variant="secondary" isCentered>
          {locationText}
        </Text>
      )}
      {timeText !== '' && (
        <View style={styles.time}>
          {localTime?.isNight && <Icon icon={Moon} size={14} color="textSecondary" />}
          <Text variant="secondary" isCentered style={styles.timeText}>
            {timeText}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { maxWidth: '100%', alignItems: 'center', gap: 2 },
  time: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  timeText: { flexShrink: 1 },
});
