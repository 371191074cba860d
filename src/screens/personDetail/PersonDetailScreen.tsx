// STUB
import type { ScreenProps } from '../routes';

export function PersonDetailScreen(_props: ScreenProps<'PersonDetail'>): null {
  return null;
}
