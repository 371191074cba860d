import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { undoToastChange } from '../../store/changes';
import { useStore, useStoreState } from '../../store/storeContext';
import {
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  radii,
  spacing,
  TAB_BAR_HEIGHT,
} from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

/** Shows the newest toast. Undoing it reveals the previous one, if that has not expired. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const store = useStore();
  const { bottom } = useSafeAreaInsets();
  const toast = useStoreState((state) => state.toasts.at(-1));
  useAnnouncement(toast?.change ? `${toast.message}. Undo is available.` : toast?.message);
  if (!toast) return null;

  return (
    <View style={[styles.container, { bottom: bottom + TAB_BAR_HEIGHT + spacing.md }]}>
      <Animated.View
        key={toast.id}
        role="status"
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        style={styles.toast}
      >
        <Text
          variant="secondaryStrong"
          color="inverseText"
          numberOfLines={3}
          style={styles.message}
        >
          {toast.message}
        </Text>
        {toast.change && (
          <Touchable label="Undo" onPress={() => undoToastChange(store, toast)} style={styles.undo}>
            <Text variant="bodyStrong" color="inverseAccent">
              Undo
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.inverseSurface,
    boxShadow: '0 6px 20px #00000033',
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  undo: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
