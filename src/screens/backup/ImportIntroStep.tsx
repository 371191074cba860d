import FileSearch from 'lucide-react-native/icons/file-search';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { BADGE_DIVIDER_INSET, IconBadge } from '../../components/IconBadge';
import { BottomBar } from '../../components/layout/BottomBar';
import { LargeTitle } from '../../components/layout/LargeTitle';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/Text';
import { BACKUP_LIMITS } from '../../domain/backup/backupLimits';
import { formatByteCount } from '../../domain/backup/formatByteCount';
import { formatCount, formatPersonCount } from '../../domain/formatting/formatCount';

interface ImportIntroStepProps {
  /** The picker is open, or is copying the chosen file. */
  isPicking: boolean;
  onChooseFile: () => void;
}

export function ImportIntroStep({ isPicking, onChooseFile }: ImportIntroStepProps): ReactElement {
  const { fileByteCount, recordCounts } = BACKUP_LIMITS;
  return (
    <>
      <ScrollContent>
        <LargeTitle
          title="Import backup"
          subtitle="Restore a file from this phone or another one."
        />
        <ListGroup dividerInset={BADGE_DIVIDER_INSET}>
          <ListRow
            title="Checked first"
            subtitle="A damaged file changes nothing"
            leading={<IconBadge icon={FileSearch} tint="teal" />}
          />
          <ListRow
            title="Merge or replace"
            subtitle="See the changes, then choose"
            leading={<IconBadge icon={ListChecks} tint="purple" />}
          />
          <ListRow
            title="Easy to undo"
            subtitle="A snapshot keeps what’s here now"
            leading={<IconBadge icon={History} tint="green" />}
          />
        </ListGroup>
        <Text variant="secondary">
          A backup can be up to {formatByteCount(fileByteCount)}, with{' '}
          {formatPersonCount(recordCounts.people)} and {formatCount(recordCounts.moments, 'moment')}
          .
        </Text>
      </ScrollContent>
      <BottomBar>
        <Button
          title={isPicking ? 'Opening…' : 'Choose a file'}
          icon={FolderOpen}
          isDisabled={isPicking}
          onPress={onChooseFile}
        />
      </BottomBar>
    </>
  );
}
