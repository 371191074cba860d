import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { BADGE_DIVIDER_INSET, IconBadge } from '../../components/IconBadge';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import type { ChangeCounts, RecordChanges } from '../../domain/backup/countRecordChanges';
import { formatCount } from '../../domain/formatting/formatCount';

const CHANGE_KINDS = [
  { countKey: 'addedCount', title: 'Added', icon: Plus, tint: 'green' },
  { countKey: 'updatedCount', title: 'Updated', icon: RefreshCw, tint: 'blue' },
  { countKey: 'removedCount', title: 'Removed', icon: Minus, tint: 'orange' },
] as const;

const COLLECTIONS = [
  { name: 'people', singular: 'person' },
  { name: 'moments', singular: 'moment' },
  { name: 'circles', singular: 'circle' },
  { name: 'trips', singular: 'trip' },
] as const;

export function ImportChanges({ changes }: { changes: RecordChanges }): ReactElement {
  if (CHANGE_KINDS.every(({ countKey }) => formatChanges(changes, countKey) === null)) {
    return (
      <ListGroup>
        <ListRow
          title="Nothing"
          subtitle="This phone is already up to date with this backup."
          leading={<IconBadge icon={Check} tint="green" />}
        />
      </ListGroup>
    );
  }

  return (
    <ListGroup dividerInset={BADGE_DIVIDER_INSET}>
      {CHANGE_KINDS.map(({ countKey, title, icon, tint }) => {
        const description = formatChanges(changes, countKey);
        return (
          <ListRow
            key={countKey}
            title={title}
            subtitle={description ?? 'Nothing'}
            subtitleColor={description && countKey === 'removedCount' ? 'danger' : undefined}
            leading={<IconBadge icon={icon} tint={description ? tint : undefined} />}
          />
        );
      })}
    </ListGroup>
  );
}

/** Example: "2 people, 14 moments". Returns `null` when every count is 0. */
export function formatChanges(changes: RecordChanges, countKey: keyof ChangeCounts): string | null {
  const parts = COLLECTIONS.filter(({ name }) => changes[name][countKey] > 0).map(
    ({ name, singular }) => formatCount(changes[name][countKey], singular, name),
  );
  if (countKey === 'updatedCount' && changes.areSettingsChanged) parts.push('your settings');
  return parts.length > 0 ? parts.join(', ') : null;
}
