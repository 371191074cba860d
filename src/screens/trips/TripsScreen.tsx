// STUB
import type { ScreenProps } from '../routes';

export function TripsScreen(_props: ScreenProps<'Trips'>): null {
  return null;
}
