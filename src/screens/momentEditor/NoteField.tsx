import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactElement, useState } from 'react';

import { PickerField } from '../../components/fields/PickerField';
import { TextField } from '../../components/fields/TextField';
import { MAX_MOMENT_NOTE_LENGTH } from '../../domain/moments/moment';

const PLACEHOLDER = 'Note (optional)';

interface NoteFieldProps {
  value: string;
  onChange: (text: string) => void;
  error?: string;
}

/** An empty note takes one line until it is tapped, which keeps Save above the keyboard. */
export function NoteField({ value, onChange, error }: NoteFieldProps): ReactElement {
  const [wasInitiallyEmpty] = useState(value === '');
  const [isExpanded, setIsExpanded] = useState(!wasInitiallyEmpty);

  if (!isExpanded) {
    return (
      <PickerField
        label={PLACEHOLDER}
        isLabelHidden
        valueText={null}
        placeholder={PLACEHOLDER}
        icon={PenLine}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <TextField
      label="Note"
      isLabelHidden
      placeholder={PLACEHOLDER}
      value={value}
      onChangeText={onChange}
      error={error}
      characterLimit={MAX_MOMENT_NOTE_LENGTH}
      autoFocus={wasInitiallyEmpty}
      multiline
    />
  );
}
