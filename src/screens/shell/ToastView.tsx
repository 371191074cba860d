import type { ReactElement } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { undoToastChange } from '../../store/changes';
import type { Toast } from '../../store/store';
import { useStore } from '../../store/storeContext';
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS, radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

export function ToastView({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const store = useStore();
  useAnnouncement(toast.change ? `${toast.message}. Undo is available.` : toast.message);

  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      style={styles.toast}
    >
      <Text variant="secondaryStrong" color="inverseText" numberOfLines={3} style={styles.message}>
        {toast.message}
      </Text>
      {toast.change && (
        <Touchable
          label="Undo"
          ignoresDoubleTap
          onPress={() => undoToastChange(store, toast)}
          style={styles.undo}
        >
          <Text variant="bodyStrong" color="inverseAccent">
            Undo
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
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
