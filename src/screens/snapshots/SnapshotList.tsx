import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { BADGE_DIVIDER_INSET, IconBadge } from '../../components/IconBadge';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useLocale } from '../../components/localeContext';
import { Text } from '../../components/Text';
import { joinWithCommas } from '../../domain/formatting/joinLabels';
import type { Snapshot } from '../../store/snapshots/snapshot';
import { useToday } from '../../store/storeContext';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { formatSnapshotCounts, formatSnapshotTime } from './formatSnapshot';

const REASON_STYLES = {
  daily: { icon: CalendarCheck, tint: 'green', note: null },
  beforeImport: { icon: Download, tint: 'blue', note: 'Before an import' },
  beforeRestore: { icon: ArchiveRestore, tint: 'purple', note: 'Before a restore' },
} as const;

interface SnapshotListProps {
  snapshots: readonly Snapshot[];
  onSelect: (snapshot: Snapshot) => void;
}

export function SnapshotList({ snapshots, onSelect }: SnapshotListProps): ReactElement {
  const locale = useLocale();
  const today = useToday();
  const hasBadges = !useIsNarrowLayout();
  return (
    <ListGroup dividerInset={hasBadges ? BADGE_DIVIDER_INSET : undefined}>
      {snapshots.map((snapshot) => {
        const { icon, tint, note } = REASON_STYLES[snapshot.reason];
        const title = formatSnapshotTime(snapshot, today, locale);
        const counts = formatSnapshotCounts(snapshot);
        return (
          <ListRow
            key={snapshot.id}
            title={title}
            subtitle={counts}
            label={joinWithCommas(title, counts, note)}
            leading={hasBadges && <IconBadge icon={icon} tint={tint} />}
            hasChevron
            onPress={() => onSelect(snapshot)}
          >
            {note && <Text variant="secondary">{note}</Text>}
          </ListRow>
        );
      })}
    </ListGroup>
  );
}
