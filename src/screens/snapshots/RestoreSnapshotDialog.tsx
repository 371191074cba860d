import type { ReactElement } from 'react';

import { useLocale } from '../../components/localeContext';
import { TaskDialog } from '../../components/overlays/TaskDialog';
import { restoreSnapshot } from '../../store/snapshots/restoreSnapshot';
import type { Snapshot } from '../../store/snapshots/snapshot';
import { useStore } from '../../store/storeContext';
import { showToast } from '../../store/toasts';
import { formatSnapshotCounts } from './formatSnapshot';

interface RestoreSnapshotDialogProps {
  /** `null` closes the dialog. */
  snapshot: Snapshot | null;
  /** A sentence that says what happens to the current data. */
  consequence: string;
  onClose: () => void;
}

export function RestoreSnapshotDialog({
  snapshot,
  consequence,
  onClose,
}: RestoreSnapshotDialogProps): ReactElement {
  const store = useStore();
  const { formatTimestamp } = useLocale();

  async function restoreSelectedSnapshot(): Promise<void> {
    if (!snapshot) return;
    await restoreSnapshot(store, snapshot);
    if (!store.state.hasWriteFailed) showToast(store, 'Snapshot restored');
  }

  const summary =
    snapshot && `From ${formatTimestamp(snapshot.createdAt)}\n${formatSnapshotCounts(snapshot)}`;
  return (
    <TaskDialog
      isOpen={snapshot !== null}
      title="Restore this snapshot?"
      message={summary ? `${summary}\n\n${consequence}` : undefined}
      confirmTitle="Restore"
      runningTitle="Restoring…"
      failureMessage="Could not restore it, and nothing was changed. Free up some space and try again, or choose another snapshot."
      runTask={restoreSelectedSnapshot}
      onClose={onClose}
    />
  );
}
