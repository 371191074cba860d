import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme/metrics';

/** A wrapping row of `Chip` or `Tag`. Pass `role="radiogroup"` and `aria-label` for one choice. */
export function ChipGroup({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.group, style]} {...props} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
