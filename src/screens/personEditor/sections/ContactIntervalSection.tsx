import type { ReactElement } from 'react';

import { DateField } from '../../../components/calendar/DateField';
import { IntervalPicker } from '../../../components/fields/IntervalPicker';
import { getContactInterval } from '../../../domain/contact/contactInterval';
import { formatContactInterval } from '../../../domain/formatting/durations';
import { useAppData, useToday } from '../../../store/storeContext';
import type { SectionProps } from './sectionProps';

export function ContactIntervalSection({ form, errors, onChange }: SectionProps): ReactElement {
  const today = useToday();
  const { days, source } = getContactInterval(
    { circleIds: form.circleIds, contactIntervalDays: null, isContactReminderDisabled: false },
    useAppData(),
  );
  const sourceName = typeof source === 'string' ? 'Default' : `As ${source.name}`;

  return (
    <>
      <IntervalPicker
        value={form}
        onChange={onChange}
        inheritTitle={`${sourceName} (${formatContactInterval(days).toLowerCase()})`}
        error={errors.contactIntervalDays}
      />
      <DateField
        label="Last talked"
        value={form.lastContactAt}
        today={today}
        maxDate={today}
        onChange={(lastContactAt) => onChange({ lastContactAt })}
        onClear={() => onChange({ lastContactAt: null })}
        error={errors.lastContactAt}
      />
    </>
  );
}
