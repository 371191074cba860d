import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useFieldBoxStyle } from './useFieldBoxStyle';

export interface PickerFieldProps extends FieldFrameProps {
  label: string;
  /** `null` shows `placeholder`. */
  valueText: string | null;
  placeholder: string;
  onPress: () => void;
  icon?: LucideIcon;
}

/** A button that looks like a text field, for a value that is chosen in a sheet. */
export function PickerField({
  valueText,
  placeholder,
  onPress,
  icon = ChevronDown,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const { label, error } = frameProps;
  const boxStyle = useFieldBoxStyle(false, Boolean(error));
  return (
    <FieldFrame {...frameProps}>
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
