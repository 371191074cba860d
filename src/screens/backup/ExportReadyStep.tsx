import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { FileCard } from '../../components/tasks/FileCard';
import { FileDeliveryStep } from '../../components/tasks/FileDeliveryStep';
import { formatBackupContents } from '../../domain/backup/backupContents';
import { formatByteCount } from '../../domain/backup/formatByteCount';
import { saveBackup, shareBackup } from '../../store/backup/deliverBackup';
import type { ExportedBackup } from '../../store/backup/exportBackup';
import { useStore } from '../../store/storeContext';
import { BackupWarnings } from './BackupWarnings';

const READY_STATUS = {
  icon: ShieldCheck,
  tint: 'green',
  title: 'Your backup is ready',
  message: 'Keeper has checked the file. Now put a copy somewhere off this phone.',
} as const;

interface ExportReadyStepProps {
  backup: ExportedBackup;
  onDone: () => void;
}

export function ExportReadyStep({ backup, onDone }: ExportReadyStepProps): ReactElement {
  const store = useStore();
  return (
    <FileDeliveryStep
      noun="backup"
      readyStatus={READY_STATUS}
      savedMessage="It’s in the folder you chose. A copy off this phone is the safest kind."
      onSave={() => saveBackup(store, backup)}
      onShare={() => shareBackup(store, backup)}
      onDone={onDone}
    >
      <FileCard
        fileName={backup.file.name}
        summary={formatBackupContents(backup.contents)}
        detail={formatByteCount(backup.byteCount)}
      />
      <BackupWarnings warnings={backup.warnings} />
    </FileDeliveryStep>
  );
}
