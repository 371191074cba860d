import type { ReactElement } from 'react';

import { PERSON_LIMITS } from '../../../domain/people/personLimits';
import { listKnownSizeLabels } from '../../../domain/personForm/suggestValues';
import { useStoreState } from '../../../store/storeContext';
import { LabeledValueFields } from './LabeledValueFields';
import { RepeatedRows } from './RepeatedRows';
import type { SectionProps } from './sectionProps';

const COMMON_LABELS = ['Shoe', 'Top', 'Trousers', 'Ring'];

export function SizesSection({ form, errors, onChange, autoFocus }: SectionProps): ReactElement {
  const knownLabels = useStoreState(({ data }) => listKnownSizeLabels(data.people));
  return (
    <RepeatedRows
      itemName="size"
      rows={form.sizes}
      maxCount={PERSON_LIMITS.sizeCount}
      error={errors.sizes}
      createRow={() => ({ label: '', value: '' })}
      onChange={(sizes) => onChange({ sizes })}
      renderRow={(row, { index, isNew, updateRow }) => (
        <LabeledValueFields
          row={row}
          rowName={`Size ${index + 1}`}
          labelOptions={[...knownLabels, ...COMMON_LABELS]}
          labelError={errors[`sizes.${index}.label`]}
          valueProps={{
            placeholder: 'EU 42',
            characterLimit: PERSON_LIMITS.sizeValueLength,
            error: errors[`sizes.${index}.value`],
          }}
          autoFocus={isNew || (autoFocus && row.value === '')}
          onChange={updateRow}
        />
      )}
    />
  );
}
