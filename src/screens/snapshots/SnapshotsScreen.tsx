// STUB
import type { ScreenProps } from '../routes';

export function SnapshotsScreen(_props: ScreenProps<'Snapshots'>): null {
  return null;
}
