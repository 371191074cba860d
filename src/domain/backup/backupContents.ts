import type { AppData } from '../data/appData';
import { formatCount, formatPersonCount } from '../formatting/formatCount';

export interface BackupContents {
  personCount: number;
  photoCount: number;
  momentCount: number;
  circleCount: number;
  tripCount: number;
}

export function countBackupContents(data: AppData): BackupContents {
  const momentLists = [...data.momentsByPersonId.values()];
  return {
    personCount: data.people.size,
    photoCount: [...data.people.values()].filter(({ photoUri }) => photoUri !== null).length,
    momentCount: momentLists.reduce((count, moments) => count + moments.length, 0),
    circleCount: data.circles.length,
    tripCount: data.trips.length,
  };
}

/** Example: "128 people, 96 photos, 1,204 moments". */
export function formatBackupContents(contents: BackupContents): string {
  return [
    formatPersonCount(contents.personCount),
    formatCount(contents.photoCount, 'photo'),
    formatCount(contents.momentCount, 'moment'),
  ].join(', ');
}
