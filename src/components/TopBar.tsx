import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

export const TOP_BAR_HEIGHT = 52;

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
        <IconButton {...BACK_BUTTONS[backButton]} onPress={onBack} />
      </View>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text variant="bodyStrong" role="heading" isCentered numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={[styles.side, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  side: { minWidth: 64, flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
  actions: { justifyContent: 'flex-end' },
});
