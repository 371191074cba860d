import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { useScreenContentStyle } from './useScreenContentStyle';

interface ScrollContentProps {
  children: ReactNode;
  ref?: Ref<ScrollViewInstance>;
}

/** The scrolling body of a `Screen` without text fields. */
export function ScrollContent({ children, ref }: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useScreenContentStyle(), styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.lg } });
