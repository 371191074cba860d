import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '../../components/Button';
import { LargeTitle } from '../../components/layout/LargeTitle';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TopBar } from '../../components/layout/TopBar';
import { Notice } from '../../components/Notice';
import { StatusView } from '../../components/StatusView';
import { MAX_DAILY_SNAPSHOT_COUNT } from '../../store/snapshots/pruneSnapshots';
import type { Snapshot } from '../../store/snapshots/snapshot';
import { useTheme } from '../../theme/theme';
import type { ScreenProps } from '../routes';
import { RestoreSnapshotDialog } from './RestoreSnapshotDialog';
import { SnapshotList } from './SnapshotList';
import { useSnapshots } from './useSnapshots';

export function SnapshotsScreen({ navigation }: ScreenProps<'Snapshots'>): ReactElement {
  const { colors } = useTheme();
  const { status, snapshots, reloadSnapshots } = useSnapshots();
  const [selectedSnapshot, setSelectedSnapshot] = useState<Snapshot | null>(null);

  function closeDialog(): void {
    setSelectedSnapshot(null);
    reloadSnapshots();
  }

  return (
    <Screen>
      <TopBar onBack={navigation.goBack} />
      <ScrollContent>
        <LargeTitle
          title="Snapshots"
          subtitle={`Saved automatically on your last ${MAX_DAILY_SNAPSHOT_COUNT} days with changes, and before each import.`}
        />
        {status === 'loading' && (
          <ActivityIndicator aria-label="Loading snapshots" color={colors.accent} />
        )}
        {status === 'failed' && (
          <StatusView
            icon={TriangleAlert}
            tint="yellow"
            title="Could not read your snapshots"
            message="Your people and moments aren’t affected."
          >
            <Button title="Try again" onPress={reloadSnapshots} />
          </StatusView>
        )}
        {status === 'ready' && snapshots.length === 0 && (
          <StatusView
            icon={History}
            tint="green"
            title="No snapshots yet"
            message="Keeper saves the first one shortly after you add or change something."
          />
        )}
        {snapshots.length > 0 && (
          <>
            <SnapshotList snapshots={snapshots} onSelect={setSelectedSnapshot} />
            <Notice
              icon={Smartphone}
              title="Only on this phone"
              tint="teal"
              message="In case you lose it, keep a backup somewhere else too."
              action={{
                title: 'Export backup',
                onPress: () => navigation.navigate('BackupExport'),
              }}
            />
          </>
        )}
      </ScrollContent>
      <RestoreSnapshotDialog
        snapshot={selectedSnapshot}
        consequence="It replaces what’s here now, which is first saved as a new snapshot."
        onClose={closeDialog}
      />
    </Screen>
  );
}
