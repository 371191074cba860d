import type { ReactElement } from 'react';

import { PERSON_LIMITS } from '../../../domain/people/personLimits';
import { LabeledValueFields } from './LabeledValueFields';
import { RepeatedRows } from './RepeatedRows';
import type { SectionProps } from './sectionProps';

const LISTS = [
  {
    field: 'phones',
    itemName: 'phone number',
    title: 'Phone number',
    labels: ['Mobile', 'Home', 'Work'],
    maxCount: PERSON_LIMITS.phoneCount,
    inputProps: { inputMode: 'tel', characterLimit: PERSON_LIMITS.phoneLength },
  },
  {
    field: 'emails',
    itemName: 'email address',
    title: 'Email address',
    labels: ['Home', 'Work'],
    maxCount: PERSON_LIMITS.emailCount,
    inputProps: {
      inputMode: 'email',
      autoCapitalize: 'none',
      characterLimit: PERSON_LIMITS.emailLength,
    },
  },
] as const;

export function ContactDetailsSection({
  form,
  errors,
  onChange,
  autoFocus,
}: SectionProps): ReactElement[] {
  return LISTS.map(({ field, itemName, title, labels, maxCount, inputProps }) => (
    <RepeatedRows
      key={field}
      itemName={itemName}
      rows={form[field]}
      maxCount={maxCount}
      error={errors[field]}
      createRow={() => ({ label: labels[0], value: '' })}
      onChange={(rows) => onChange({ [field]: rows })}
      renderRow={(row, { index, isNew, updateRow }) => (
        <LabeledValueFields
          row={row}
          rowName={`${title} ${index + 1}`}
          labelOptions={labels}
          labelError={errors[`${field}.${index}.label`]}
          valueProps={{
            ...inputProps,
            placeholder: title,
            error: errors[`${field}.${index}.value`],
          }}
          autoFocus={isNew || (autoFocus && row.value === '')}
          onChange={updateRow}
        />
      )}
    />
  ));
}
