import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { CIRCLE_COLORS } from '../../domain/circles/circle';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { getTintNameForColor, TINT_NAMES } from '../../theme/tints';

const SWATCH_SIZE = 40;

interface CircleColorPickerProps {
  color: string;
  onChange: (color: string) => void;
}

export function CircleColorPicker({ color, onChange }: CircleColorPickerProps): ReactElement {
  const { tints } = useTheme();
  const selectedName = getTintNameForColor(color);

  return (
    <View role="radiogroup" aria-label="Colour" style={styles.row}>
      {TINT_NAMES.map((name) => {
        const { background, foreground } = tints[name];
        const isSelected = name === selectedName;
        return (
          <Touchable
            key={name}
            label={name}
            role="radio"
            aria-checked={isSelected}
            hitSlop={(MIN_TOUCH_SIZE - SWATCH_SIZE) / 2}
            onPress={() => onChange(CIRCLE_COLORS[name])}
            style={[
              styles.swatch,
              { backgroundColor: background, borderColor: isSelected ? foreground : background },
            ]}
          >
            {isSelected ? (
              <Icon icon={Check} tint={name} />
            ) : (
              <View style={[styles.dot, { backgroundColor: foreground }]} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
  },
  dot: { width: 14, height: 14, borderRadius: radii.full },
});
