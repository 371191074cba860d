import type { ReactElement } from 'react';

import { TextField } from '../../../components/fields/TextField';
import { PERSON_LIMITS } from '../../../domain/people/personLimits';
import type { SectionProps } from './sectionProps';

export function NotesSection({ form, errors, onChange, autoFocus }: SectionProps): ReactElement {
  return (
    <TextField
      label="Notes"
      isLabelHidden
      placeholder="Anything you don’t want to forget"
      multiline
      value={form.notes}
      onChangeText={(notes) => onChange({ notes })}
      autoFocus={autoFocus}
      error={errors.notes}
      characterLimit={PERSON_LIMITS.notesLength}
    />
  );
}
