import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { IntervalPicker } from '../../components/IntervalPicker';
import { Sheet } from '../../components/overlays/Sheet';
import { useSheetCloseGuard } from '../../components/overlays/sheetContext';
import { Text } from '../../components/Text';
import { getContactIntervalError } from '../../domain/contact/getContactIntervalError';
import { formatContactInterval } from '../../domain/formatting/durations';
import { updateSettings } from '../../store/actions/settings';
import { useStore, useStoreState } from '../../store/storeContext';
import { SettingsLinkRow } from './SettingsLinkRow';

const TITLE = 'Default contact interval';

export function DefaultIntervalRow(): ReactElement {
  const store = useStore();
  const savedDays = useStoreState(({ data }) => data.settings.defaultContactIntervalDays);
  const [isOpen, setIsOpen] = useState(false);

  function saveInterval(defaultContactIntervalDays: number): void {
    updateSettings(store, { defaultContactIntervalDays });
    setIsOpen(false);
  }

  return (
    <>
      <SettingsLinkRow
        icon={Clock}
        tint="yellow"
        title={TITLE}
        subtitle={formatContactInterval(savedDays)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={TITLE} onClose={() => setIsOpen(false)}>
        <IntervalForm savedDays={savedDays} onSave={saveInterval} />
      </Sheet>
    </>
  );
}

interface IntervalFormProps {
  savedDays: number;
  onSave: (days: number) => void;
}

function IntervalForm({ savedDays, onSave }: IntervalFormProps): ReactElement {
  const [days, setDays] = useState(savedDays);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const error = getContactIntervalError(days);
  useSheetCloseGuard(days !== savedDays);

  return (
    <>
      <Text variant="secondary">
        How often you’d like to be in touch, unless a person or one of their circles has its own
        interval.
      </Text>
      <IntervalPicker
        value={{ contactIntervalDays: days, isContactReminderDisabled: false }}
        onChange={({ contactIntervalDays }) => setDays(contactIntervalDays ?? savedDays)}
        canDisable={false}
        error={isSubmitted && error ? error : undefined}
      />
      <Button title="Save" onPress={() => (error ? setIsSubmitted(true) : onSave(days))} />
    </>
  );
}
