import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { Icon } from './Icon';

/** Draws a checked state. The row around it carries the role and `aria-checked`. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} size={15} color="onAccent" />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
