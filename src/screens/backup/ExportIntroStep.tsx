import Image from 'lucide-react-native/icons/image';
import KeyRound from 'lucide-react-native/icons/key-round';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plane from 'lucide-react-native/icons/plane';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useMemo } from 'react';

import { Button } from '../../components/Button';
import { BADGE_DIVIDER_INSET, IconBadge } from '../../components/IconBadge';
import { BottomBar } from '../../components/layout/BottomBar';
import { LargeTitle } from '../../components/layout/LargeTitle';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Notice } from '../../components/Notice';
import { countBackupContents } from '../../domain/backup/backupContents';
import { toAppRecords } from '../../domain/data/appData';
import { formatCount, formatPersonCount } from '../../domain/formatting/formatCount';
import { useAppData } from '../../store/storeContext';

export function ExportIntroStep({ onStart }: { onStart: () => void }): ReactElement {
  const data = useAppData();
  const contents = useMemo(() => countBackupContents(toAppRecords(data)), [data]);
  const rows = [
    { icon: UserRound, tint: 'orange', title: formatPersonCount(contents.personCount) },
    { icon: Image, tint: 'purple', title: formatCount(contents.photoCount, 'photo') },
    { icon: NotebookPen, tint: 'blue', title: formatCount(contents.momentCount, 'moment') },
    { icon: Users, tint: 'green', title: formatCount(contents.circleCount, 'circle') },
    { icon: Plane, tint: 'teal', title: formatCount(contents.tripCount, 'trip') },
  ] as const;

  return (
    <>
      <ScrollContent>
        <LargeTitle
          title="Export backup"
          subtitle="Everything in one file, settings included, to restore this phone or move to a new one."
        />
        <ListGroup dividerInset={BADGE_DIVIDER_INSET}>
          {rows.map(({ title, ...badge }) => (
            <ListRow key={badge.tint} title={title} leading={<IconBadge {...badge} />} />
          ))}
        </ListGroup>
        <Notice
          icon={KeyRound}
          title="Keep it somewhere private"
          message="The file has no password, so anyone who has it can read it."
        />
      </ScrollContent>
      <BottomBar>
        <Button title="Create backup" onPress={onStart} />
      </BottomBar>
    </>
  );
}
