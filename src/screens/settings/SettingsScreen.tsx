// STUB
export function SettingsScreen(): null {
  return null;
}
