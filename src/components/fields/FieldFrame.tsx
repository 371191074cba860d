import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '../Text';
import { FieldError } from './FieldError';

export interface FieldFrameProps {
  label?: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  /** For a narrow field whose parent shows a `FieldError` across the full width. */
  isErrorHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above an input, and its error below. */
export function FieldFrame({
  label,
  isLabelHidden,
  error,
  isErrorHidden,
  children,
  style,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      {label && !isLabelHidden ? (
        <Text variant="secondaryStrong" color="textSecondary">
          {label}
        </Text>
      ) : null}
      {children}
      {!isErrorHidden && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
