import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  type LayoutChangeEvent,
  type StyleProp,
  TextInput,
  View,
  type ViewInstance,
  type ViewStyle,
} from 'react-native';

import { spacing } from '../../theme/metrics';

interface SheetScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the focused field visible when the keyboard leaves a sheet less height than it needs. */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<ViewInstance>(null);

  function revealFocusedField({ nativeEvent: { layout: viewport } }: LayoutChangeEvent): void {
    const field = TextInput.State.currentlyFocusedInput();
    if (!field || !contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + spacing.lg - viewport.height;
      if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
