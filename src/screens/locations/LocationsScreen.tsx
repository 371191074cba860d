// STUB
export function LocationsScreen(): null {
  return null;
}
