import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { IntervalPicker, type IntervalValue } from '../../components/IntervalPicker';
import { useSheetCloseGuard } from '../../components/overlays/sheetContext';
import { Text } from '../../components/Text';
import { getContactIntervalError } from '../../domain/contact/getContactIntervalError';

export const INHERITED_INTERVAL_TITLE = 'Circle or default';

interface BatchIntervalFormProps {
  savedInterval: IntervalValue;
  onSave: (interval: IntervalValue) => void;
}

export function BatchIntervalForm({ savedInterval, onSave }: BatchIntervalFormProps): ReactElement {
  const [interval, setIntervalValue] = useState(savedInterval);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const days = interval.contactIntervalDays;
  const error = getContactIntervalError(days);
  useSheetCloseGuard(days !== savedInterval.contactIntervalDays);

  return (
    <>
      <Text variant="secondary">
        How often Keeper suggests reaching out to the new people. Their birthdays show either way.
      </Text>
      <IntervalPicker
        value={interval}
        onChange={setIntervalValue}
        inheritTitle={INHERITED_INTERVAL_TITLE}
        error={isSubmitted && error ? error : undefined}
      />
      <Button title="Save" onPress={() => (error ? setIsSubmitted(true) : onSave(interval))} />
    </>
  );
}
