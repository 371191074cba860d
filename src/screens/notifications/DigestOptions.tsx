import { type ReactElement, useState } from 'react';

import { Section } from '../../components/layout/Section';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useLocale } from '../../components/localeContext';
import { Sheet } from '../../components/overlays/Sheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/formatting/formatCount';
import { parseDigestTime } from '../../domain/notifications/digestTime';
import { ADVANCE_NOTICE_OPTIONS } from '../../domain/settings/settings';
import { updateSettings } from '../../store/actions/settings';
import { useStore, useStoreState } from '../../store/storeContext';
import { DigestTimeForm } from './DigestTimeForm';
import { HideNamesRow } from './HideNamesRow';

const ADVANCE_NOTICE_CHOICES = ADVANCE_NOTICE_OPTIONS.map((value) => ({
  value,
  title: value === 0 ? 'None' : formatCount(value, 'day'),
}));

export function DigestOptions(): ReactElement {
  const store = useStore();
  const { formatTime } = useLocale();
  const settings = useStoreState(({ data }) => data.settings);
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  const { hour, minute } = parseDigestTime(settings.digestTime);
  const timeText = formatTime(hour, minute);

  function saveTime(digestTime: string): void {
    updateSettings(store, { digestTime });
    setIsTimeSheetOpen(false);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title="Time"
          label={`Time, ${timeText}`}
          trailing={<Text color="textSecondary">{timeText}</Text>}
          hasChevron
          onPress={() => setIsTimeSheetOpen(true)}
        />
        <HideNamesRow />
      </ListGroup>
      <Section title="Advance notice">
        <SegmentedControl
          label="Advance notice"
          options={ADVANCE_NOTICE_CHOICES}
          value={settings.advanceNoticeDays}
          onChange={(advanceNoticeDays) => updateSettings(store, { advanceNoticeDays })}
        />
        <Text variant="secondary">
          An extra mention before birthdays and important dates, in time for a card or a gift.
        </Text>
      </Section>
      <Sheet
        isOpen={isTimeSheetOpen}
        title="Remind me at"
        onClose={() => setIsTimeSheetOpen(false)}
      >
        <DigestTimeForm initialTime={settings.digestTime} onSave={saveTime} />
      </Sheet>
    </>
  );
}
