import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export const TOP_BAR_HEIGHT = 52;
/** Equal sides keep the title centered, unless the actions need more room. */
const MIN_SIDE_WIDTH = 72;

const BACK_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  cancel: { icon: X, label: 'Cancel' },
  close: { icon: X, label: 'Close' },
};

interface TopBarProps {
  onBack: () => void;
  backButton?: keyof typeof BACK_BUTTONS;
  /** Omit it on a screen whose content starts with a `LargeTitle`. */
  title?: ReactNode;
  /** Buttons at the end of the bar. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function TopBar({
  onBack,
  backButton = 'back',
  title,
  children,
}: TopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <View style={styles.back}>
          <IconButton {...BACK_BUTTONS[backButton]} onPress={onBack} />
        </View>
      </View>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text
            variant="bodyStrong"
            role="heading"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={[styles.side, styles.endSide]}>
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TOP_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  side: { flexGrow: 1, flexDirection: 'row' },
  endSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, paddingHorizontal: spacing.sm },
  back: { minWidth: MIN_SIDE_WIDTH, paddingLeft: spacing.xs },
  actions: {
    minWidth: MIN_SIDE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: spacing.md,
  },
});
