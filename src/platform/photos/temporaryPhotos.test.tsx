import { createCacheFile, resetFileSystem } from '../../../test/native/mockFileSystem';
import { deleteLeftoverPhotos } from './temporaryPhotos';

beforeEach(resetFileSystem);

test('deleteLeftoverPhotos deletes the thumbnails of an earlier contact import', () => {
  const thumbnail = createCacheFile('Contacts/1-thumb.png', 'photo');
  deleteLeftoverPhotos();
  expect(thumbnail.exists).toBe(false);
});

test('deleteLeftoverPhotos keeps a camera result that is still pending', () => {
  const photo = createCacheFile('ImagePicker/pending.jpg', 'photo');
  deleteLeftoverPhotos();
  expect(photo.exists).toBe(true);
});
