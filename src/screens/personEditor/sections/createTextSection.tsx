import type { ComponentType, ReactElement } from 'react';

import { TextField, type TextFieldProps } from '../../../components/fields/TextField';
import type { SectionProps } from './sectionProps';

/** Returns a section that consists of one multiline field. */
export function createTextSection(
  fieldName: 'howMet' | 'notes',
  fieldProps: Pick<TextFieldProps, 'label' | 'placeholder' | 'characterLimit'>,
): ComponentType<SectionProps> {
  return function TextSection({ form, errors, onChange, autoFocus }: SectionProps): ReactElement {
    return (
      <TextField
        {...fieldProps}
        isLabelHidden
        multiline
        value={form[fieldName]}
        onChangeText={(text) => onChange({ [fieldName]: text })}
        autoFocus={autoFocus}
        error={errors[fieldName]}
      />
    );
  };
}
