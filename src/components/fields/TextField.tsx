import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, type Ref, use, useState } from 'react';
import {
  Platform,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  View,
} from 'react-native';

import { countCharacters } from '../../domain/text/countCharacters';
import { createStylesHook, useTheme } from '../../theme/theme';
import { fonts, MAX_FONT_SCALES, typography } from '../../theme/typography';
import { SheetContext } from '../overlays/sheetContext';
import { Text } from '../Text';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useFieldBoxStyle } from './useFieldBoxStyle';

/** The character count appears from this fraction of the limit. */
const COUNT_THRESHOLD = 0.85;

// It takes the same props as `TextInput`, but its published types predate those of React Native.
const SheetTextInput = BottomSheetTextInput as unknown as typeof TextInput;

export interface TextFieldProps
  extends Omit<TextInputProps, 'style' | 'maxLength'>, FieldFrameProps {
  label: string;
  value: string;
  /** Shows a count near the limit. It never truncates: validation reports the excess. */
  characterLimit?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  isErrorHidden,
  characterLimit = Infinity,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle(isFocused, Boolean(error));
  const Input = use(SheetContext) ? SheetTextInput : TextInput;
  const characterCount = countCharacters(inputProps.value.trim());

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      error={error}
      isErrorHidden={isErrorHidden}
      style={style}
    >
      <View style={boxStyle}>
        {leading}
        <Input
          aria-label={label}
          accessibilityHint={error}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          // It colors the cursor on iOS. Android would paint it opaque behind the selected text.
          selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALES.body}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      {characterCount >= characterLimit * COUNT_THRESHOLD && (
        <Text
          variant="secondary"
          color={characterCount > characterLimit ? 'danger' : 'textSecondary'}
          style={styles.count}
        >
          {characterCount} / {characterLimit}
        </Text>
      )}
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // No `lineHeight`: iOS misplaces the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 12,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 88, maxHeight: 240, textAlignVertical: 'top' },
  count: { textAlign: 'right' },
}));
