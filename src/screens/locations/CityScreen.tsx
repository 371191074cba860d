// STUB
import type { ScreenProps } from '../routes';

export function CityScreen(_props: ScreenProps<'City'>): null {
  return null;
}
