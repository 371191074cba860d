import type { ReactElement } from 'react';

import { Text, type TextProps } from '../../components/Text';
import { splitByMatches } from '../../domain/search/splitByMatches';
import { createStylesHook } from '../../theme/theme';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** Folded search words. */
  terms: readonly string[];
  /** Precedes `text`, and is never highlighted. */
  prefix?: string;
}

export function HighlightedText({
  text,
  terms,
  prefix = '',
  ...textProps
}: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  if (terms.length === 0) return <Text {...textProps}>{prefix + text}</Text>;
  return (
    <Text {...textProps}>
      {prefix}
      {splitByMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} variant={textProps.variant} color="accent" style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  match: { backgroundColor: colors.accentMuted },
}));
