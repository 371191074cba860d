import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { IntervalForm } from '../../components/fields/IntervalForm';
import type { IntervalValue } from '../../components/fields/IntervalPicker';
import { LinkRow } from '../../components/lists/LinkRow';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { formatContactInterval } from '../../domain/formatting/durations';
import { updateSettings } from '../../store/actions/settings';
import { useStore, useStoreState } from '../../store/storeContext';

const TITLE = 'Default contact interval';

export function DefaultIntervalRow(): ReactElement {
  const store = useStore();
  const savedDays = useStoreState(({ data }) => data.settings.defaultContactIntervalDays);
  const [isOpen, setIsOpen] = useState(false);

  function saveInterval({ contactIntervalDays }: IntervalValue): void {
    updateSettings(store, { defaultContactIntervalDays: contactIntervalDays ?? savedDays });
    setIsOpen(false);
  }

  return (
    <>
      <LinkRow
        icon={Clock}
        tint="yellow"
        title={TITLE}
        subtitle={formatContactInterval(savedDays)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={TITLE} onClose={() => setIsOpen(false)}>
        <Text variant="secondary">
          How often you’d like to be in touch, unless a person or one of their circles has its own
          interval.
        </Text>
        <IntervalForm
          initialValue={{ contactIntervalDays: savedDays, isContactReminderDisabled: false }}
          canDisable={false}
          onSave={saveInterval}
        />
      </Sheet>
    </>
  );
}
