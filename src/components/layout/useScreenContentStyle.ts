import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/metrics';

/** Returns the `contentContainerStyle` that keeps scrolled content off the screen's edges. */
export function useScreenContentStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({ paddingHorizontal: spacing.screen, paddingBottom: bottom + spacing.xl }),
    [bottom],
  );
}
