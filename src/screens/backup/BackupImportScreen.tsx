// STUB
import type { ScreenProps } from '../routes';

export function BackupImportScreen(_props: ScreenProps<'BackupImport'>): null {
  return null;
}
