import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

interface SearchFieldProps extends Pick<TextFieldProps, 'label' | 'value' | 'placeholder'> {
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      placeholder={props.label}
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
