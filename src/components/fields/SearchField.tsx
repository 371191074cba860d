import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { TextField, type TextFieldProps } from './TextField';

/** A placeholder cannot wrap, so a long one is cut off well before `useIsLargeText` applies. */
const MAX_LONG_PLACEHOLDER_FONT_SCALE = 1.15;

interface SearchFieldProps extends Pick<TextFieldProps, 'label' | 'value' | 'placeholder'> {
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, ...props }: SearchFieldProps): ReactElement {
  const needsShortPlaceholder = useWindowDimensions().fontScale > MAX_LONG_PLACEHOLDER_FONT_SCALE;
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      placeholder={needsShortPlaceholder ? 'Search' : (placeholder ?? props.label)}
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
