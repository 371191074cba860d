// STUB
import type { ScreenProps } from '../routes';

export function BackupExportScreen(_props: ScreenProps<'BackupExport'>): null {
  return null;
}
