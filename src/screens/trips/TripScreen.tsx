// STUB
import type { ScreenProps } from '../routes';

export function TripScreen(_props: ScreenProps<'Trip'>): null {
  return null;
}
