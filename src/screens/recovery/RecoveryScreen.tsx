import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { Notice } from '../../components/Notice';
import { StatusView } from '../../components/StatusView';
import type { Snapshot } from '../../store/snapshots/snapshot';
import { useStoreState } from '../../store/storeContext';
import { RestoreSnapshotDialog } from '../snapshots/RestoreSnapshotDialog';
import { SnapshotList } from '../snapshots/SnapshotList';
import { useSnapshots } from '../snapshots/useSnapshots';
import { RetryLoadButton } from './RetryLoadButton';
import { StartEmptyButton } from './StartEmptyButton';

/** Shown instead of the navigator when the data did not load. It writes nothing unasked. */
export function RecoveryScreen(): ReactElement {
  const loadStatus = useStoreState((state) => state.loadStatus);
  return (
    <Screen>
      <ScrollContent>
        {loadStatus === 'newerVersion' ? (
          <StatusView
            icon={CircleArrowUp}
            tint="blue"
            title="Update Keeper to continue"
            message="Your data was saved by a newer version of Keeper. It’s untouched, and will open once you update the app."
          />
        ) : (
          <RecoveryOptions hasUnreadableData={loadStatus === 'failed'} />
        )}
      </ScrollContent>
    </Screen>
  );
}

function RecoveryOptions({ hasUnreadableData }: { hasUnreadableData: boolean }): ReactElement {
  const { status, snapshots, reloadSnapshots } = useSnapshots();
  const [selectedSnapshot, setSelectedSnapshot] = useState<Snapshot | null>(null);
  const [newestSnapshot] = snapshots;

  return (
    <>
      {hasUnreadableData ? (
        <StatusView
          icon={LifeBuoy}
          title="Keeper couldn’t open your data"
          message="This is often temporary, and nothing has been changed or deleted."
        >
          <RetryLoadButton />
        </StatusView>
      ) : (
        <StatusView
          icon={History}
          tint="green"
          title="Let’s bring your people back"
          message="Keeper’s storage on this phone is empty, but your snapshots are safe."
        >
          {newestSnapshot && (
            <Button
              title="Restore the latest"
              onPress={() => setSelectedSnapshot(newestSnapshot)}
            />
          )}
        </StatusView>
      )}
      {newestSnapshot && (
        <Section title="Restore a snapshot">
          <SnapshotList snapshots={snapshots} onSelect={setSelectedSnapshot} />
        </Section>
      )}
      {status === 'ready' && !newestSnapshot && (
        <Notice
          icon={History}
          tint="teal"
          title="No snapshots on this phone"
          message="If you have a backup file, you can start empty and then import it in Settings."
        />
      )}
      {status === 'failed' && (
        <Notice
          icon={TriangleAlert}
          message="Could not read your snapshots."
          action={{ title: 'Look again', onPress: reloadSnapshots }}
        />
      )}
      {status !== 'loading' && <StartEmptyButton hasUnreadableData={hasUnreadableData} />}
      <RestoreSnapshotDialog
        snapshot={selectedSnapshot}
        consequence={
          hasUnreadableData
            ? 'It replaces the data that couldn’t be read, so any later changes are lost.'
            : 'Your other snapshots stay in Settings.'
        }
        onClose={() => setSelectedSnapshot(null)}
      />
    </>
  );
}
