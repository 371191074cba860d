import { type ReactElement, useEffect, useRef } from 'react';
import {
  AccessibilityInfo,
  type StyleProp,
  TextInput,
  View,
  type ViewInstance,
  type ViewStyle,
} from 'react-native';

import { MOTION_DURATION_MS } from '../../theme/metrics';
import { Text } from '../Text';

/** A screen reader cannot focus a view that is still outside the window. */
export const TITLE_FOCUS_DELAY_MS = 2 * MOTION_DURATION_MS;

interface OverlayTitleProps {
  title: string;
  style?: StyleProp<ViewStyle>;
}

/** Takes the screen reader's focus from the covered screen, unless a text field has done so. */
export function OverlayTitle({ title, style }: OverlayTitleProps): ReactElement {
  const titleRef = useRef<ViewInstance>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (!titleRef.current || TextInput.State.currentlyFocusedInput()) return;
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }, TITLE_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View ref={titleRef} accessible role="heading" style={style}>
      <Text variant="heading">{title}</Text>
    </View>
  );
}
