// STUB
import type { ScreenProps } from '../routes';

export function MergePeopleScreen(_props: ScreenProps<'MergePeople'>): null {
  return null;
}
