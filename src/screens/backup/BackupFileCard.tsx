import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';

import { IconBadge } from '../../components/IconBadge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { type BackupContents, formatBackupContents } from '../../domain/backup/backupContents';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';

interface BackupFileCardProps {
  fileName: string;
  contents: BackupContents;
  detail: string;
}

export function BackupFileCard({ fileName, contents, detail }: BackupFileCardProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <ListGroup>
      <ListRow
        title={fileName}
        subtitle={formatBackupContents(contents)}
        leading={!isNarrow && <IconBadge icon={FileCheck} tint="teal" size={44} />}
      >
        <Text variant="secondary">{detail}</Text>
      </ListRow>
    </ListGroup>
  );
}
