import type { AppData } from '../../domain/data/appData';

/** Returns the name of each photo file that `data` references, once. */
export function listPhotoNames(data: AppData): string[] {
  const names = new Set<string>();
  for (const { photoUri } of data.people.values()) if (photoUri) names.add(photoUri);
  return [...names];
}
