// STUB
import type { ScreenProps } from '../routes';

export function PersonEditorScreen(_props: ScreenProps<'PersonEditor'>): null {
  return null;
}
