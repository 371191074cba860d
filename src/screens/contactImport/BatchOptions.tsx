import Bell from 'lucide-react-native/icons/bell';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { BADGE_DIVIDER_INSET } from '../../components/IconBadge';
import { ListGroup } from '../../components/ListGroup';
import { Sheet } from '../../components/overlays/Sheet';
import type { CsvColumn } from '../../domain/contactImport/csvColumn';
import type { ImportBatch } from '../../domain/contactMatching/importBatch';
import { formatContactInterval } from '../../domain/formatting/durations';
import { useStoreState } from '../../store/storeContext';
import { SettingsLinkRow } from '../settings/SettingsLinkRow';
import { BatchCircleForm } from './BatchCircleForm';
import { BatchIntervalForm, INHERITED_INTERVAL_TITLE } from './BatchIntervalForm';

interface BatchOptionsProps {
  batch: ImportBatch;
  onChange: (batch: ImportBatch) => void;
  columns: CsvColumn[] | null;
  onEditColumns: () => void;
}

export function BatchOptions({
  batch,
  onChange,
  columns,
  onEditColumns,
}: BatchOptionsProps): ReactElement {
  const circles = useStoreState(({ data }) => data.circles);
  const [openSheet, setOpenSheet] = useState<'circle' | 'interval' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function saveFields(fields: Partial<ImportBatch>): void {
    onChange({ ...batch, ...fields });
    closeSheet();
  }

  return (
    <>
      <ListGroup dividerInset={BADGE_DIVIDER_INSET}>
        <SettingsLinkRow
          icon={Users}
          tint="purple"
          title="Add to a circle"
          subtitle={batch.circleName ?? 'Optional'}
          onPress={() => setOpenSheet('circle')}
        />
        <SettingsLinkRow
          icon={Bell}
          tint="yellow"
          title="Keep in touch"
          subtitle={describeInterval(batch.interval)}
          onPress={() => setOpenSheet('interval')}
        />
        {columns && (
          <SettingsLinkRow
            icon={Columns3}
            tint="teal"
            title="Columns"
            subtitle={describeColumns(columns)}
            onPress={onEditColumns}
          />
        )}
      </ListGroup>
      <Sheet isOpen={openSheet === 'circle'} title="Add to a circle" onClose={closeSheet}>
        <BatchCircleForm
          circles={circles}
          circleName={batch.circleName}
          onSave={(circleName) => saveFields({ circleName })}
        />
      </Sheet>
      <Sheet isOpen={openSheet === 'interval'} title="Keep in touch" onClose={closeSheet}>
        <BatchIntervalForm
          savedInterval={batch.interval}
          onSave={(interval) => saveFields({ interval })}
        />
      </Sheet>
    </>
  );
}

function describeInterval(interval: ImportBatch['interval']): string {
  const { contactIntervalDays: days, isContactReminderDisabled } = interval;
  if (days === null && !isContactReminderDisabled) return INHERITED_INTERVAL_TITLE;
  return formatContactInterval(days);
}

function describeColumns(columns: readonly CsvColumn[]): string {
  const filledColumns = columns.filter(({ sampleValues }) => sampleValues.length > 0);
  const mappedCount = filledColumns.filter(({ field }) => field !== null).length;
  return `${mappedCount} of ${filledColumns.length} imported`;
}
