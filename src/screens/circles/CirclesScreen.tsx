// STUB
import type { ScreenProps } from '../routes';

export function CirclesScreen(_props: ScreenProps<'Circles'>): null {
  return null;
}
