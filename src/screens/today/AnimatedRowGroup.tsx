import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { AVATAR_DIVIDER_INSET } from '../../components/lists/ListGroupItem';
import { MOTION_DURATION_MS, radii } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { LAYOUT_TRANSITION } from './layoutTransition';

const ROW_EXIT = FadeOut.duration(MOTION_DURATION_MS);

/** A card of rows in which a removed row fades out while the others close the gap. */
export function AnimatedRowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Animated.View layout={LAYOUT_TRANSITION} style={styles.card}>
      {rows.map((row, index) => (
        <Animated.View key={row.key} layout={LAYOUT_TRANSITION} exiting={ROW_EXIT}>
          {row}
          {index > 0 && <View style={styles.divider} />}
        </Animated.View>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  divider: {
    position: 'absolute',
    top: 0,
    left: AVATAR_DIVIDER_INSET,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
}));
