import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

/** Aligns a divider with the text of a row whose leading element is 44 points wide. */
export const AVATAR_DIVIDER_INSET = 72;

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  dividerInset?: number;
  children: ReactNode;
}

/** One slice of a card of rows. Use it directly as a FlashList item, and otherwise `ListGroup`. */
export function ListGroupItem({
  isFirst,
  isLast,
  dividerInset = spacing.lg,
  children,
}: ListGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst ? styles.first : styles.overlap, isLast && styles.last]}>
      {children}
      {!isFirst && <View style={[styles.divider, { left: dividerInset }]} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  item: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  // Overlaps the previous row, so that a fractional row offset leaves no seam between the two.
  overlap: { marginTop: -1, paddingTop: 1 },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { position: 'absolute', top: 1, right: 0, height: 1, backgroundColor: colors.border },
}));
