import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Text } from '../Text';
import { LargeTitle } from './LargeTitle';

interface TabTitleProps extends ComponentProps<typeof LargeTitle> {
  /** A line above the title. Its height is always reserved, so that all tabs' titles align. */
  overline?: string;
}

/** The title at the top of a tab. */
export function TabTitle({ overline, ...titleProps }: TabTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.overline}>
        {overline ? <Text variant="secondary">{overline}</Text> : null}
      </View>
      <LargeTitle {...titleProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm },
  overline: { minHeight: 20 },
});
