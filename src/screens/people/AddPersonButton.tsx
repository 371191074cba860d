import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useStoreState } from '../../store/storeContext';
import { MOTION_DURATION_MS, radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

const BUTTON_SIZE = 56;
const TOAST_CLEARANCE = 64;

/** The space that a list leaves below its last row. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.lg;

export function AddPersonButton({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const hasToast = useStoreState((state) => state.toasts.length > 0);
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        styles.container,
        {
          transform: [{ translateY: hasToast ? -TOAST_CLEARANCE : 0 }],
          transitionProperty: 'transform',
          transitionDuration: isMotionReduced ? 0 : MOTION_DURATION_MS,
        },
      ]}
    >
      <Touchable label="Add person" onPress={onPress} style={styles.button}>
        <Icon icon={Plus} size={26} color="onAccent" />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { position: 'absolute', right: spacing.screen, bottom: spacing.lg },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.accent,
    boxShadow: '0 6px 18px #B8431F47',
  },
}));
