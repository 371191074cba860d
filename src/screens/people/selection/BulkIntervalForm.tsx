import type { ReactElement } from 'react';

import { IntervalForm } from '../../../components/fields/IntervalForm';
import type { IntervalValue } from '../../../components/fields/IntervalPicker';
import { INHERITED_INTERVAL_TITLE } from '../../../domain/formatting/formatOwnInterval';
import { setPeopleInterval } from '../../../store/actions/bulkEdits';
import { useStore } from '../../../store/storeContext';
import type { BulkEditProps } from './bulkEditProps';

const INITIAL_INTERVAL = { contactIntervalDays: 30, isContactReminderDisabled: false };

export function BulkIntervalForm({ personIds, onDone }: BulkEditProps): ReactElement {
  const store = useStore();

  function saveInterval(interval: IntervalValue): void {
    setPeopleInterval(store, personIds, interval);
    onDone();
  }

  return (
    <IntervalForm
      initialValue={INITIAL_INTERVAL}
      inheritTitle={INHERITED_INTERVAL_TITLE}
      saveTitle="Set interval"
      onSave={saveInterval}
    />
  );
}
