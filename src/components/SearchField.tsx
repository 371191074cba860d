import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

/** A placeholder cannot wrap, so a long one is cut off above this text size. */
const MAX_LONG_PLACEHOLDER_FONT_SCALE = 1.15;

interface SearchFieldProps extends Pick<TextFieldProps, 'label' | 'value' | 'placeholder'> {
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, ...props }: SearchFieldProps): ReactElement {
  const hasLargeText = useWindowDimensions().fontScale > MAX_LONG_PLACEHOLDER_FONT_SCALE;
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      placeholder={hasLargeText ? 'Search' : (placeholder ?? props.label)}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="textSecondary" />}
      trailing={
        props.value !== '' && (
          <Touchable label="Clear search" hitSlop={14} onPress={() => props.onChangeText('')}>
            <Icon icon={X} color="textSecondary" />
          </Touchable>
        )
      }
      {...props}
    />
  );
}
