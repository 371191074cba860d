import type { CalendarDate } from '../../src/domain/dates/calendarDate';
import { DEFAULT_DEVICE_STATE } from '../../src/domain/settings/deviceState';
import type { Services } from '../../src/services/services';
import { writeAppData } from '../../src/store/persistence/writeAppData';
import { getPhotoLocation } from '../../src/store/photos/savePhoto';
import { createLargeDataset } from '../datasets/createLargeDataset';
import { createSampleDataset } from '../datasets/createSampleDataset';
import { drawPortrait, PORTRAIT_FILE_NAMES } from './drawPortrait';

export async function seedDataset(
  { keyValueStorage, fileStorage }: Services,
  dataset: 'sample' | 'large',
  today: CalendarDate,
): Promise<void> {
  const data =
    dataset === 'sample'
      ? createSampleDataset(today)
      : createLargeDataset({ personCount: 5000, momentCount: 50_000, seed: 1, today });
  await writeAppData(keyValueStorage, data, {
    ...DEFAULT_DEVICE_STATE,
    hasOfferedNotifications: true,
  });
  for (const fileName of PORTRAIT_FILE_NAMES) {
    await fileStorage.writeBytes(getPhotoLocation(fileName), await drawPortrait(fileName));
  }
}
