import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../../theme/metrics';
import { useScreenContentStyle } from './useScreenContentStyle';

/** Leaves room under the focused field for its error or a row of suggestions. */
const KEYBOARD_CLEARANCE = 96;

/**
 * The scrolling body of a `Screen` with text fields. It keeps the focused field above the keyboard.
 * Put Save in the `TopBar`, where the keyboard cannot cover it.
 */
export function FormContent(props: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[useScreenContentStyle(), styles.content]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingTop: spacing.xs } });
