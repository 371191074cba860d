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
      {Children.map(cards, (card) => (
        <View style={!isStacked && styles.column}>{card}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
