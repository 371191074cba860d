import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { useIsLargeText } from '../theme/useIsLargeText';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches between views. `radio` sets a value. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const hasTwoColumns = useIsLargeText() && options.length > 3;
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.title}
            label={option.title}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            hitSlop={{ top: 6, bottom: 6 }}
            style={[
              styles.segment,
              hasTwoColumns && styles.halfWidth,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant="secondaryStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              isCentered
            >
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scheme }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.featuredCard,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.featuredCard - 3,
  },
  halfWidth: { flexBasis: '50%' },
  selected: {
    backgroundColor: scheme === 'dark' ? colors.background : colors.surface,
    boxShadow: '0 1px 2px #211C171A',
  },
}));
