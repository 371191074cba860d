// STUB
import type { ScreenProps } from '../routes';

export function NotificationSettingsScreen(_props: ScreenProps<'NotificationSettings'>): null {
  return null;
}
