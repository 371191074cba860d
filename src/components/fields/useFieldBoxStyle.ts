import { use } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { SheetContext } from '../overlays/sheetContext';

/** Returns the style of the rounded box that every kind of input shares. */
export function useFieldBoxStyle(isFocused: boolean, hasError: boolean): StyleProp<ViewStyle> {
  const styles = useStyles();
  const isInSheet = use(SheetContext) !== null;
  return [
    styles.box,
    isInSheet && styles.onSurface,
    isFocused && styles.focused,
    hasError && styles.invalid,
  ];
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  onSurface: { backgroundColor: colors.background },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
