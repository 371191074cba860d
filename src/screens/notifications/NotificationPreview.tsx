import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useLocale } from '../../components/localeContext';
import { Text } from '../../components/Text';
import { parseDigestTime } from '../../domain/notifications/digestTime';
import { useStoreState } from '../../store/storeContext';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

const NAMED_EXAMPLE = { title: 'Sam turns 34 today', body: 'Time to catch up with Alex' };
const ANONYMOUS_EXAMPLE = { title: '1 birthday today', body: '1 person to catch up with' };

/** An example digest that follows the current settings. */
export function NotificationPreview(): ReactElement {
  const styles = useStyles();
  const { formatTime } = useLocale();
  const settings = useStoreState(({ data }) => data.settings);
  const { hour, minute } = parseDigestTime(settings.digestTime);
  const { title, body } = settings.areNotificationNamesHidden ? ANONYMOUS_EXAMPLE : NAMED_EXAMPLE;
  return (
    <Card tint="accent">
      <View style={styles.banner}>
        <View style={styles.appIcon}>
          <Icon icon={Heart} color="onAccent" />
        </View>
        <View style={styles.text}>
          <Text variant="caption" color="textSecondary">
            Example · {formatTime(hour, minute)}
          </Text>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary">{body}</Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  appIcon: { padding: 10, borderRadius: 10, backgroundColor: colors.accent },
  text: { flex: 1 },
}));
