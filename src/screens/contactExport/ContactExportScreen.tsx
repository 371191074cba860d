// STUB
import type { ScreenProps } from '../routes';

export function ContactExportScreen(_props: ScreenProps<'ContactExport'>): null {
  return null;
}
