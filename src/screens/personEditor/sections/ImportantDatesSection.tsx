import type { ReactElement } from 'react';

import { DateField } from '../../../components/calendar/DateField';
import { TextField } from '../../../components/fields/TextField';
import { ListGroup } from '../../../components/lists/ListGroup';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import type { ImportantDate } from '../../../domain/people/person';
import { PERSON_LIMITS } from '../../../domain/people/personLimits';
import { useStore, useToday } from '../../../store/storeContext';
import { RepeatedRows } from './RepeatedRows';
import type { SectionProps } from './sectionProps';

export function createBlankImportantDate(id: string): ImportantDate {
  return { id, label: '', date: '', yearly: true };
}

export function ImportantDatesSection({
  form,
  errors,
  onChange,
  autoFocus,
}: SectionProps): ReactElement {
  const { idGenerator } = useStore().services;
  const today = useToday();
  return (
    <RepeatedRows
      itemName="important date"
      rows={form.importantDates}
      maxCount={PERSON_LIMITS.importantDateCount}
      error={errors.importantDates}
      createRow={() => createBlankImportantDate(idGenerator.createId())}
      onChange={(importantDates) => onChange({ importantDates })}
      renderRow={(row, { index, isNew, updateRow }) => (
        <>
          <TextField
            label={`Date ${index + 1} label`}
            isLabelHidden
            placeholder="Anniversary"
            value={row.label}
            onChangeText={(label) => updateRow({ label })}
            error={errors[`importantDates.${index}.label`]}
            characterLimit={PERSON_LIMITS.labelLength}
            autoFocus={isNew || (autoFocus && row.label === '')}
            enterKeyHint="done"
          />
          <DateField
            label={row.label.trim() ? `Date of ${row.label.trim()}` : 'Date'}
            isLabelHidden
            value={row.date || null}
            today={today}
            onChange={(date) => updateRow({ date })}
            error={errors[`importantDates.${index}.date`]}
          />
          <ListGroup>
            <SwitchRow
              title="Every year"
              isOn={row.yearly}
              onChange={(yearly) => updateRow({ yearly })}
            />
          </ListGroup>
        </>
      )}
    />
  );
}
