// STUB
import type { ScreenProps } from '../routes';

export function TripEditorScreen(_props: ScreenProps<'TripEditor'>): null {
  return null;
}
