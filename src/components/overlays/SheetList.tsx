import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/metrics';
import { SheetRows } from './SheetRows';

/** A virtualised list of `ListRow` that fills the rest of a tall `Sheet`. */
export function SheetList<Item>(props: FlashListProps<Item>): ReactElement {
  const ScrollComponent = useBottomSheetScrollableCreator();
  const { bottom } = useSafeAreaInsets();
  return (
    <SheetRows style={styles.container}>
      <FlashList
        renderScrollComponent={ScrollComponent}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottom + spacing.lg }}
        {...props}
      />
    </SheetRows>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
