import { type ReactElement, useState } from 'react';
import * as v from 'valibot';

import { Button } from '../../../components/Button';
import { IntervalPicker, type IntervalValue } from '../../../components/IntervalPicker';
import { personSchema } from '../../../domain/people/person';
import { setPeopleInterval } from '../../../store/actions/bulkEdits';
import { useStore } from '../../../store/storeContext';
import type { BulkEditProps } from './bulkEditProps';

const intervalSchema = v.pick(personSchema, ['contactIntervalDays', 'isContactReminderDisabled']);

export function BulkIntervalForm({ personIds, onDone }: BulkEditProps): ReactElement {
  const store = useStore();
  const [value, setValue] = useState<IntervalValue>({
    contactIntervalDays: 30,
    isContactReminderDisabled: false,
  });
  const [isValidating, setIsValidating] = useState(false);
  const result = v.safeParse(intervalSchema, value);

  function saveInterval(): void {
    setIsValidating(true);
    if (!result.success) return;
    setPeopleInterval(store, personIds, result.output);
    onDone();
  }

  return (
    <>
      <IntervalPicker
        value={value}
        onChange={setValue}
        inheritTitle="Circle or default"
        error={isValidating ? result.issues?.[0].message : undefined}
      />
      <Button title="Set interval" onPress={saveInterval} />
    </>
  );
}
