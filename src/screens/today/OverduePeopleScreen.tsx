// STUB
import type { ScreenProps } from '../routes';

export function OverduePeopleScreen(_props: ScreenProps<'OverduePeople'>): null {
  return null;
}
