import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/metrics';
import { fonts } from '../../theme/typography';
import type { PersonLocalTime } from '../timeZones/usePersonLocalTime';

/** Hidden from screen readers, so include the time in the row's label. */
export function LocalTimeCaption({ localTime }: { localTime: PersonLocalTime }): ReactElement {
  return (
    <View aria-hidden style={styles.caption}>
      {localTime.isNight && <Icon icon={Moon} size={12} color="textSecondary" />}
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {`${localTime.timeText} there`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, pointerEvents: 'none' },
  text: { fontFamily: fonts.regular },
});
