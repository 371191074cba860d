import fc from 'fast-check';

import { createFakeJpeg } from '../../../test/fakes/fakePhotos';
import { appRecordsArbitrary } from '../../../test/fixtures/backupArbitraries';
import { stageContent } from '../../../test/support/stageContent';
import { createTestStore } from '../../../test/support/testStore';
import { toAppRecords } from '../../domain/data/appData';
import { exportBackup } from './exportBackup';
import { importBackup } from './importBackup';

/** Returns the store's records, with each photo's bytes instead of its file name. */
function getContent({ state, services }) {
  const records = toAppRecords(state.data);
  const people = records.people.map(({ photoUri, ...fields }) => ({
    ...fields,
    photo: photoUri && services.fileStorage.files.get(`photos/${photoUri}`),
  }));
  return { ...records, people };
}

test('an export followed by an import on another device restores every field', async () => {
  const property = fc.asyncProperty(appRecordsArbitrary, async (records) => {
    const source = await createTestStore(records);
    for (const { photoUri } of records.people) {
      if (photoUri) {
        source.services.fileStorage.files.set(`photos/${photoUri}`, createFakeJpeg(photoUri));
      }
    }
    const { file } = await exportBackup(source);

    const target = await createTestStore();
    const backup = await stageContent(target, await source.services.fileStorage.readBytes(file));
    await importBackup(target, backup, 'replace');

    expect(getContent(target)).toEqual(getContent(source));
  });
  await fc.assert(property, { numRuns: 50 });
});
