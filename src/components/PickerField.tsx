import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { spacing } from '../theme/metrics';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFieldBoxStyle } from './useFieldBoxStyle';

export interface PickerFieldProps {
  label: string;
  /** `null` shows `placeholder`. */
  valueText: string | null;
  placeholder: string;
  onPress: () => void;
  icon?: LucideIcon;
  isLabelHidden?: boolean;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A button that looks like a text field, for a value that is chosen in a sheet. */
export function PickerField({
  label,
  valueText,
  placeholder,
  onPress,
  icon = ChevronDown,
  isLabelHidden = false,
  error,
  style,
}: PickerFieldProps): ReactElement {
  const boxStyle = useFieldBoxStyle(false, Boolean(error));
  return (
    <FieldFrame label={isLabelHidden ? undefined : label} error={error} style={style}>
      <Touchable
        label={valueText === null ? label : `${label}, ${valueText}`}
        accessibilityHint={error}
        onPress={onPress}
        style={boxStyle}
      >
        <Text color={valueText === null ? 'textSecondary' : 'text'} style={styles.value}>
          {valueText ?? placeholder}
        </Text>
        <Icon icon={icon} size={18} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: spacing.sm } });
