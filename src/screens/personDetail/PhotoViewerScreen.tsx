// STUB
import type { ScreenProps } from '../routes';

export function PhotoViewerScreen(_props: ScreenProps<'PhotoViewer'>): null {
  return null;
}
