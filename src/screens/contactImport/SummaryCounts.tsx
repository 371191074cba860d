import Check from 'lucide-react-native/icons/check';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import ImageIcon from 'lucide-react-native/icons/image';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserPen from 'lucide-react-native/icons/user-pen';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { BADGE_DIVIDER_INSET, IconBadge } from '../../components/IconBadge';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { formatCount } from '../../domain/formatting/formatCount';
import type { ImportSummary } from '../../store/contactImport/importContacts';

const COUNT_ROWS = [
  {
    key: 'updatedCount',
    icon: UserPen,
    tint: 'orange',
    one: 'person has new details',
    many: 'people have new details',
  },
  {
    key: 'unchangedCount',
    icon: Check,
    tint: 'green',
    one: 'person was up to date',
    many: 'people were up to date',
  },
  {
    key: 'repeatedCardCount',
    icon: CopyCheck,
    tint: 'yellow',
    one: 'repeated contact combined',
    many: 'repeated contacts combined',
  },
  { key: 'photoCount', icon: ImageIcon, tint: 'purple', one: 'photo', many: 'photos' },
  { key: 'momentCount', icon: NotebookPen, tint: 'blue', one: 'moment', many: 'moments' },
  { key: 'circleCount', icon: Users, tint: 'green', one: 'new circle', many: 'new circles' },
] as const;

export function SummaryCounts({ summary }: { summary: ImportSummary }): ReactElement | null {
  const rows = COUNT_ROWS.filter(({ key }) => summary[key] > 0);
  if (rows.length === 0) return null;
  return (
    <ListGroup dividerInset={BADGE_DIVIDER_INSET}>
      {rows.map(({ key, icon, tint, one, many }) => (
        <ListRow
          key={key}
          title={formatCount(summary[key], one, many)}
          leading={<IconBadge icon={icon} tint={tint} />}
        />
      ))}
    </ListGroup>
  );
}
