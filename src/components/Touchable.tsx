import type { ReactElement, ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createStylesHook } from '../theme/theme';
import { isRepeatedTap, startDoubleTapGuard } from './doubleTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** What a screen reader says. */
  label: string;
  /** `highlight` suits full-width rows. `fade` suits everything else. */
  feedback?: 'fade' | 'highlight';
  /** For a control that commits an action: no control receives the second half of a double tap. */
  ignoresDoubleTap?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it requires a label and shows that it is pressed. */
export function Touchable({
  label,
  feedback = 'fade',
  role = 'button',
  ignoresDoubleTap = false,
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const styles = useStyles();

  function handlePress(event: GestureResponderEvent): void {
    if (isRepeatedTap(event)) return;
    if (ignoresDoubleTap) startDoubleTapGuard(event);
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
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
