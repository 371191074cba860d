import type { AppRecords } from '../data/appData';
import { formatCount, formatPersonCount } from '../formatting/formatCount';

export interface BackupContents {
  personCount: number;
  photoCount: number;
  momentCount: number;
  circleCount: number;
  tripCount: number;
}

export function countBackupContents(records: AppRecords): BackupContents {
  return {
    personCount: records.people.length,
    photoCount: records.people.filter(({ photoUri }) => photoUri !== null).length,
    momentCount: records.moments.length,
    circleCount: records.circles.length,
    tripCount: records.trips.length,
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
