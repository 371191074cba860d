import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../../theme/metrics';

interface SheetRowsProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Cancels the padding of each `ListRow`, so that its content aligns with the sheet's title. */
export function SheetRows({ children, style }: SheetRowsProps): ReactElement {
  return <View style={[styles.rows, style]}>{children}</View>;
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });
