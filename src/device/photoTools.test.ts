import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchImageLibrary } from 'react-native-image-picker';
import { createImageFaceDetector } from 'react-native-vision-camera-face-detector';

import { files } from '../../dev/testing/fakeFileSystem';
import { describeOn } from '../../dev/testing/platformTests';
import { photoTools } from './photoTools';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../dev/testing/fakeFileSystem'));
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-vision-camera-face-detector', () => ({
  createImageFaceDetector: jest.fn(),
}));

describe('pickFromGallery', () => {
  test('resolves to the picked photo', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: 'file:///picked.jpg' }] });
    expect(await photoTools.pickFromGallery()).toBe('file:///picked.jpg');
  });

  test('asks iOS to convert HEIC', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
    await photoTools.pickFromGallery();
    expect(launchImageLibrary).toHaveBeenLastCalledWith(
      expect.objectContaining({ assetRepresentationMode: 'compatible' }),
    );
  });

  describeOn('ios', () => {
    afterEach(() => jest.useRealTimers());

    test('resolves only after the picker has closed', async () => {
      jest.useFakeTimers();
      jest
        .mocked(launchImageLibrary)
        .mockResolvedValue({ assets: [{ uri: 'file:///picked.jpg' }] });
      const onPicked = jest.fn();
      void photoTools.pickFromGallery().then(onPicked);
      await jest.advanceTimersByTimeAsync(400);
      expect(onPicked).not.toHaveBeenCalled();
    });
  });

  test('resolves to null when cancelled', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
    expect(await photoTools.pickFromGallery()).toBeNull();
  });

  test('rejects when the picker resolves with an error', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });
    await expect(photoTools.pickFromGallery()).rejects.toThrow('others');
  });
});

describe('resizeForUpload', () => {
  const SOURCE_URI = 'file:///tmp/source.jpg';

  function resizePhoto(name: string) {
    const path = `/cache/${name}`;
    files.set('/tmp/source.jpg', 'source').set(path, 'resized');
    jest
      .mocked(ImageResizer.createResizedImage)
      .mockResolvedValue({ name, path, uri: `file://${path}`, size: 1, width: 768, height: 1024 });
    return photoTools.resizeForUpload(SOURCE_URI);
  }

  test('scales down only, to 1024 px at quality 80, without rotation or metadata', async () => {
    await resizePhoto('a.jpg');
    expect(ImageResizer.createResizedImage).toHaveBeenLastCalledWith(
      ...[SOURCE_URI, 1024, 1024, 'JPEG', 80, 0, null, false],
      { mode: 'contain', onlyScaleDown: true },
    );
  });

  test('leaves only the latest resized photo on the phone', async () => {
    await resizePhoto('rejected.jpg');
    const uri = await resizePhoto('latest.jpg');
    expect([...files.keys()].map((path) => `file://${path}`)).toEqual([uri]);
  });

  test('deletes a source that cannot be decoded', async () => {
    files.set('/tmp/source.jpg', 'source');
    jest.mocked(ImageResizer.createResizedImage).mockRejectedValue(new Error('Unable to load'));
    await expect(photoTools.resizeForUpload(SOURCE_URI)).rejects.toThrow('Unable to load');
    expect(files.size).toBe(0);
  });
});

test("detectFaceWidths gives fractions of the photo's width", async () => {
  const faces = [384, 96].map((width) => ({ bounds: { width }, frameWidth: 768 }));
  (createImageFaceDetector as jest.Mock).mockReturnValue({ detectFaces: () => faces });
  expect(await photoTools.detectFaceWidths('file:///a.jpg')).toEqual([0.5, 0.125]);
});

test('keepSharpest keeps only the photo with the most detail', async () => {
  files.set('/cache/a.jpg', 'soft').set('/cache/b.jpg', 'most detail').set('/cache/c.jpg', 'blur');

  const uri = await photoTools.keepSharpest(
    ['a', 'b', 'c'].map((name) => `file:///cache/${name}.jpg`),
  );

  expect(uri).toBe('file:///cache/b.jpg');
  expect([...files.keys()]).toEqual(['/cache/b.jpg']);
});
