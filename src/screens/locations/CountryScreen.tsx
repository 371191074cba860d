// STUB
import type { ScreenProps } from '../routes';

export function CountryScreen(_props: ScreenProps<'Country'>): null {
  return null;
}
