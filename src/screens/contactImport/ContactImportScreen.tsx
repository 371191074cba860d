// STUB
import type { ScreenProps } from '../routes';

export function ContactImportScreen(_props: ScreenProps<'ContactImport'>): null {
  return null;
}
