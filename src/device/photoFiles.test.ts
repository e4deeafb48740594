import { files, mkdir } from '../../dev/testing/fakeFileSystem';
import { prepareTemporaryPath } from './directories';
import { photoFiles } from './photoFiles';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../dev/testing/fakeFileSystem'));

async function savePhoto(fileName: string, contents = 'photo') {
  files.set('/cache/new photo.jpg', contents);
  await photoFiles.save('file:///cache/new%20photo.jpg', fileName);
}

test('saving leaves no temporary copy', async () => {
  await savePhoto('a.jpg');
  expect([...files.keys()]).toEqual(['/documents/photos/a.jpg']);
});

test('a saved photo is found by its file name', async () => {
  await savePhoto('a.jpg');
  expect(await photoFiles.getUri('a.jpg')).toBe('file:///documents/photos/a.jpg');
});

test('a missing photo has no URI', async () => {
  expect(await photoFiles.getUri('a.jpg')).toBeNull();
});

test('saving under a used name replaces the photo', async () => {
  await savePhoto('a.jpg', 'old');
  await savePhoto('a.jpg', 'new');
  expect(files.get('/documents/photos/a.jpg')).toBe('new');
});

test('the photo directory is excluded from backups', async () => {
  await savePhoto('a.jpg');
  expect(mkdir).toHaveBeenCalledWith('/documents/photos', { NSURLIsExcludedFromBackupKey: true });
});

test('the form part has the name and type that Android requires', async () => {
  const append = jest.fn();
  await photoFiles.appendToForm({ append } as unknown as FormData, 'photo', 'a.jpg');
  expect(append).toHaveBeenCalledWith('photo', {
    uri: 'file:///documents/photos/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test('removing a missing photo succeeds', async () => {
  await expect(photoFiles.remove('a.jpg')).resolves.toBeUndefined();
});

test('removeAll deletes saved and temporary files', async () => {
  await savePhoto('a.jpg');
  files.set(await prepareTemporaryPath('export.zip'), 'export');
  await photoFiles.removeAll();
  expect(files.size).toBe(0);
});

test("removeAll deletes the photos in Android's image cache", async () => {
  await mkdir('/cache/image_cache');
  files.set('/cache/image_cache/entry', 'photo');
  await photoFiles.removeAll();
  expect(files.size).toBe(0);
});
