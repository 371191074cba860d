import Bell from 'lucide-react-native/icons/bell';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { IntervalForm } from '../../components/fields/IntervalForm';
import { BADGE_DIVIDER_INSET } from '../../components/IconBadge';
import { LinkRow } from '../../components/lists/LinkRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import type { CsvColumn } from '../../domain/contactImport/csvColumn';
import type { ImportBatch } from '../../domain/contactMatching/importBatch';
import {
  formatOwnInterval,
  INHERITED_INTERVAL_TITLE,
} from '../../domain/formatting/formatOwnInterval';
import { useStoreState } from '../../store/storeContext';
import { BatchCircleForm } from './BatchCircleForm';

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
        <LinkRow
          icon={Users}
          tint="purple"
          title="Add to a circle"
          subtitle={batch.circleName ?? 'Optional'}
          onPress={() => setOpenSheet('circle')}
        />
        <LinkRow
          icon={Bell}
          tint="yellow"
          title="Keep in touch"
          subtitle={formatOwnInterval(batch.interval)}
          onPress={() => setOpenSheet('interval')}
        />
        {columns && (
          <LinkRow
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
        <Text variant="secondary">
          How often Keeper suggests reaching out to the new people. Their birthdays show either way.
        </Text>
        <IntervalForm
          initialValue={batch.interval}
          inheritTitle={INHERITED_INTERVAL_TITLE}
          onSave={(interval) => saveFields({ interval })}
        />
      </Sheet>
    </>
  );
}

function describeColumns(columns: readonly CsvColumn[]): string {
  const filledColumns = columns.filter(({ sampleValues }) => sampleValues.length > 0);
  const mappedCount = filledColumns.filter(({ field }) => field !== null).length;
  return `${mappedCount} of ${filledColumns.length} imported`;
}
