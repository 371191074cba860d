import type { ReactElement } from 'react';

import { TextField } from '../../../components/fields/TextField';
import { PERSON_LIMITS } from '../../../domain/people/personLimits';
import type { SectionProps } from './sectionProps';

export function HowMetSection({ form, errors, onChange, autoFocus }: SectionProps): ReactElement {
  return (
    <TextField
      label="How we met"
      isLabelHidden
      placeholder="Where, when, and who introduced you"
      multiline
      value={form.howMet}
      onChangeText={(howMet) => onChange({ howMet })}
      autoFocus={autoFocus}
      error={errors.howMet}
      characterLimit={PERSON_LIMITS.howMetLength}
    />
  );
}
