import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createStylesHook } from '../theme/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  /** `highlight` suits full-width rows. `fade` suits everything else. */
  feedback?: 'fade' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it requires a label and shows that it is pressed. */
export function Touchable({
  label,
  feedback = 'fade',
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      // iOS has no trait for this role, so VoiceOver would read a tab as plain text.
      aria-valuetext={role === 'tab' && Platform.OS === 'ios' ? 'tab' : undefined}
      style={({ pressed }) => [
        style,
        pressed && styles[feedback],
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fade: { opacity: 0.65 },
  highlight: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: 0.45 },
}));
