import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

/** Pins a pushed screen's main buttons below its scrolling body, clear of the home indicator. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.bar, { paddingBottom: bottom + spacing.md }]}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
