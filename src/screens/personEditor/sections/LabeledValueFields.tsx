import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInputInstance, View } from 'react-native';

import { TextField, type TextFieldProps } from '../../../components/fields/TextField';
import type { LabeledValue } from '../../../domain/people/person';
import { PERSON_LIMITS } from '../../../domain/people/personLimits';
import { suggestValues } from '../../../domain/personForm/suggestValues';
import { spacing } from '../../../theme/metrics';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { SuggestionChips } from './SuggestionChips';

interface LabeledValueFieldsProps {
  row: LabeledValue;
  /** Names the row for screen readers, such as "Size 2". */
  rowName: string;
  labelOptions: readonly string[];
  labelError?: string;
  valueProps: Partial<TextFieldProps>;
  /** Focuses the label while it is empty, and otherwise the value. */
  autoFocus: boolean;
  onChange: (values: Partial<LabeledValue>) => void;
}

export function LabeledValueFields({
  row,
  rowName,
  labelOptions,
  labelError,
  valueProps,
  autoFocus,
  onChange,
}: LabeledValueFieldsProps): ReactElement {
  const isStacked = useIsNarrowLayout();
  const valueInputRef = useRef<TextInputInstance>(null);
  const [isChoosingLabel, setIsChoosingLabel] = useState(false);
  // A complete label is not a search: it shows the alternatives.
  const typedText = labelOptions.includes(row.label) ? '' : row.label;

  return (
    <>
      <View style={[styles.fields, !isStacked && styles.sideBySide]}>
        <TextField
          label={`${rowName} label`}
          isLabelHidden
          placeholder="Label"
          value={row.label}
          onChangeText={(label) => onChange({ label })}
          error={labelError}
          characterLimit={PERSON_LIMITS.labelLength}
          autoFocus={autoFocus && row.label === ''}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => valueInputRef.current?.focus()}
          onFocus={() => setIsChoosingLabel(true)}
          style={!isStacked && styles.label}
        />
        <TextField
          ref={valueInputRef}
          label={rowName}
          isLabelHidden
          value={row.value}
          onChangeText={(value) => onChange({ value })}
          autoFocus={autoFocus && row.label !== ''}
          autoCorrect={false}
          enterKeyHint="done"
          onFocus={() => setIsChoosingLabel(false)}
          style={!isStacked && styles.value}
          {...valueProps}
        />
      </View>
      {(isChoosingLabel || (row.label === '' && row.value === '')) && (
        <SuggestionChips
          suggestions={suggestValues(labelOptions, typedText, [row.label])}
          onSelect={(label) => {
            onChange({ label });
            valueInputRef.current?.focus();
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  label: { width: 100 },
  value: { flex: 1 },
});
