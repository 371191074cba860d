import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';
import { Text } from './Text';

interface TagProps {
  title: string;
  tint?: TintName;
}

/** A read-only pill, such as a circle or an interest. */
export function Tag({ title, tint }: TagProps): ReactElement {
  const { colors, tints } = useTheme();
  const { background, foreground } = tint
    ? tints[tint]
    : { background: colors.surfaceMuted, foreground: colors.text };
  return (
    <View style={[styles.tag, { backgroundColor: background }]}>
      <Text variant="secondaryStrong" style={{ color: foreground }}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
});
