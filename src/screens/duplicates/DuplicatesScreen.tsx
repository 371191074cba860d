// STUB
import type { ScreenProps } from '../routes';

export function DuplicatesScreen(_props: ScreenProps<'Duplicates'>): null {
  return null;
}
