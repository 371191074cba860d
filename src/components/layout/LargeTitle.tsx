import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Text } from '../Text';

interface LargeTitleProps {
  title: string;
  subtitle?: string;
  /** A plain button or a short text at the end of the title's line. */
  trailing?: ReactNode;
}

export function LargeTitle({ title, subtitle, trailing }: LargeTitleProps): ReactElement {
  return (
    <View>
      <View style={styles.row}>
        <Text variant="largeTitle" role="heading" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      {subtitle ? (
        <Text variant="secondary" style={styles.subtitle}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
  subtitle: { marginTop: spacing.xs },
});
