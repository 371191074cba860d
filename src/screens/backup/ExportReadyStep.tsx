import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ScrollContent } from '../../components/ScrollContent';
import { StatusView } from '../../components/StatusView';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatByteCount } from '../../domain/backup/formatByteCount';
import { saveBackup, shareBackup } from '../../store/backup/deliverBackup';
import type { ExportedBackup } from '../../store/backup/exportBackup';
import { useStore } from '../../store/storeContext';
import { BackupFileCard } from './BackupFileCard';
import { BackupWarnings } from './BackupWarnings';

const STATUS_VIEWS = {
  ready: {
    icon: ShieldCheck,
    tint: 'green',
    title: 'Your backup is ready',
    message: 'Keeper read the file back and checked it. Now put a copy somewhere off this phone.',
  },
  saved: {
    icon: Check,
    tint: 'green',
    title: 'Backup saved',
    message: 'It’s in the folder you chose. A copy off this phone is the safest kind.',
  },
  shared: {
    icon: Share,
    tint: 'blue',
    title: 'Check that it arrived',
    message: 'Keeper can’t see what happens to a shared file, so make sure it’s where you sent it.',
  },
  saveFailed: {
    icon: CircleAlert,
    tint: 'orange',
    title: 'Could not save the backup',
    message: 'That folder may be full or read-only. Choose another one, or share the file.',
  },
  shareFailed: {
    icon: CircleAlert,
    tint: 'orange',
    title: 'Could not share the backup',
    message: 'Try again, or save the file to a folder.',
  },
} as const;

type DeliveryStatus = keyof typeof STATUS_VIEWS;

interface ExportReadyStepProps {
  backup: ExportedBackup;
  onDone: () => void;
}

export function ExportReadyStep({ backup, onDone }: ExportReadyStepProps): ReactElement {
  const store = useStore();
  const [status, setStatus] = useState<DeliveryStatus>('ready');
  const [isBusy, setIsBusy] = useState(false);
  useAnnouncement(STATUS_VIEWS[status].title);

  async function saveFile(): Promise<void> {
    setIsBusy(true);
    try {
      if ((await saveBackup(store, backup)) === 'saved') setStatus('saved');
    } catch {
      setStatus('saveFailed');
    }
    setIsBusy(false);
  }

  async function shareFile(): Promise<void> {
    setIsBusy(true);
    try {
      await shareBackup(store, backup);
      setStatus('shared');
    } catch {
      setStatus('shareFailed');
    }
    setIsBusy(false);
  }

  const isDelivered = status === 'saved' || status === 'shared';
  return (
    <>
      <ScrollContent>
        <StatusView {...STATUS_VIEWS[status]} />
        <BackupWarnings warnings={backup.warnings} />
        <BackupFileCard
          fileName={backup.file.name}
          contents={backup.contents}
          detail={formatByteCount(backup.byteCount)}
        />
      </ScrollContent>
      <BottomBar>
        <Button
          title="Save to…"
          icon={FolderDown}
          variant={isDelivered ? 'secondary' : 'primary'}
          isDisabled={isBusy}
          onPress={() => void saveFile()}
        />
        <Button
          title="Share"
          icon={Share}
          variant="secondary"
          isDisabled={isBusy}
          onPress={() => void shareFile()}
        />
        {isDelivered && <Button title="Done" isDisabled={isBusy} onPress={onDone} />}
      </BottomBar>
    </>
  );
}
