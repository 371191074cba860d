import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStoreState } from '../../store/storeContext';
import { spacing, TAB_BAR_HEIGHT } from '../../theme/metrics';
import { ToastView } from './ToastView';

/**
 * Shows the newest toast with Undo, which reveals the previous one once it is undone. A later plain
 * message appears above it. Both stay clear of the tab bar and of a screen's bottom buttons.
 */
export function ToastHost(): ReactElement | null {
  const { bottom } = useSafeAreaInsets();
  const toasts = useStoreState((state) => state.toasts);
  const newestToast = toasts.at(-1);
  const undoToast = toasts.filter(({ change }) => change).at(-1);
  if (!newestToast) return null;

  return (
    <View style={[styles.container, { bottom: bottom + TAB_BAR_HEIGHT + spacing.md }]}>
      {newestToast !== undoToast && <ToastView key={newestToast.id} toast={newestToast} />}
      {undoToast && <ToastView key={undoToast.id} toast={undoToast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
