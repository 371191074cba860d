import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { MAX_FONT_SCALES, type TextVariant, typography } from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the `secondary` variant, and to `text` otherwise. */
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'secondary' ? 'textSecondary' : 'text',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        variantStyles[variant],
        isCentered ? styles.centered : styles.leading,
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  // Explicit, so that a right-to-left name stays beside its avatar.
  leading: { textAlign: 'left' },
  centered: { textAlign: 'center' },
});
