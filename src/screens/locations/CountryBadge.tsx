import Globe from 'lucide-react-native/icons/globe';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { getFlagEmoji } from '../../domain/locations/countries';
import { type CountryGroup, NO_LOCATION_KEY } from '../../domain/locations/groupPeopleByLocation';
import { radii } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

const BADGE_SIZE = 44;

/** The country's flag, or an icon for a group without one. */
export function CountryBadge({ group }: { group: CountryGroup }): ReactElement {
  const styles = useStyles();
  if (!group.country) {
    return <IconBadge icon={group.key === NO_LOCATION_KEY ? MapPinOff : Globe} size={BADGE_SIZE} />;
  }
  return (
    <View aria-hidden style={styles.badge}>
      <Text allowFontScaling={false} style={styles.flag}>
        {getFlagEmoji(group.country)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  flag: { fontSize: 22, lineHeight: 28 },
}));
