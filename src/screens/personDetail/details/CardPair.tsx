import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/metrics';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';

/** Up to two cards side by side, or stacked in a narrow layout. */
export function CardPair({ children }: { children: ReactNode }): ReactElement | null {
  const isStacked = useIsNarrowLayout();
  const cards = Children.toArray(children);
  if (cards.length === 0) return null;
  return (
    <View style={[styles.pair, !isStacked && styles.row]}>
      {Children.map(cards, (card, index) => (
        <View style={!isStacked && (index === 0 ? styles.firstColumn : styles.secondColumn)}>
          {card}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.md },
  row: { flexDirection: 'row' },
  firstColumn: { flex: 6 },
  // Wider, so that "overdue 24 days" fits on one line.
  secondColumn: { flex: 7 },
});
