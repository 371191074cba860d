import { useCallback, useEffect, useState } from 'react';

import { listSnapshots } from '../../store/snapshots/listSnapshots';
import type { Snapshot } from '../../store/snapshots/snapshot';
import { useStore } from '../../store/storeContext';

interface SnapshotListing {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first. Empty unless `status` is `ready`. */
  snapshots: readonly Snapshot[];
}

export function useSnapshots(): SnapshotListing & { reloadSnapshots: () => void } {
  const store = useStore();
  const [listing, setListing] = useState<SnapshotListing>({ status: 'loading', snapshots: [] });

  const reloadSnapshots = useCallback(() => {
    listSnapshots(store).then(
      (snapshots) => setListing({ status: 'ready', snapshots }),
      () => setListing({ status: 'failed', snapshots: [] }),
    );
  }, [store]);
  useEffect(reloadSnapshots, [reloadSnapshots]);

  return { ...listing, reloadSnapshots };
}
