import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/metrics';

/** A virtualised list of `ListRow` that fills the rest of a tall `Sheet`. */
export function SheetList<Item>(props: FlashListProps<Item>): ReactElement {
  const ScrollComponent = useBottomSheetScrollableCreator();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.container}>
      <FlashList
        renderScrollComponent={ScrollComponent}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottom + spacing.lg }}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the rows' own padding, so that their content aligns with the sheet's title.
  container: { flex: 1, marginHorizontal: -spacing.lg },
});
