import { MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';

/** Gives the rows of two cards in a `CardPair` the same height, so that their dividers align. */
export const useCardRowStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.sm,
  },
  divider: { borderTopWidth: 1, borderColor: colors.border },
}));
