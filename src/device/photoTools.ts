import ImageResizer from '@bam.tech/react-native-image-resizer';
import { moveFile, stat } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { createImageFaceDetector } from 'react-native-vision-camera-face-detector';

import { getFilePath, getFileUri, prepareTemporaryPath, removeIfPresent } from './directories';
import type { PhotoTools } from './types';

const MAX_SIDE_PIXELS = 1024;
// The resizer's scale is 0 to 100.
const JPEG_QUALITY = 80;
// The resizer applies the EXIF orientation itself; this would rotate the photo further.
const ROTATION_DEGREES = 0;
const KEEP_METADATA = false;
const PICKER_DISMISSAL_MS = 500;

// The library never releases a detector's native memory, so there is only one.
let faceDetector: ReturnType<typeof createImageFaceDetector> | undefined;

/** iOS reports the pick while the picker is still closing, and drops a sheet opened meanwhile. */
async function waitForPickerDismissal(): Promise<void> {
  if (Platform.OS === 'ios') {
    await new Promise<void>((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
  }
}

export const photoTools: PhotoTools = {
  /** Blur removes detail, so among photos of one scene the sharpest is the largest JPEG. */
  async keepSharpest(uris) {
    const sizes = await Promise.all(uris.map(async (uri) => (await stat(getFilePath(uri))).size));
    const sharpestUri = uris[sizes.indexOf(Math.max(...sizes))] as string;
    const otherPaths = uris.filter((uri) => uri !== sharpestUri).map(getFilePath);
    await Promise.all(otherPaths.map(removeIfPresent));
    return sharpestUri;
  },

  /** The system picker needs no permission, and returns a copy of the photo. */
  async pickFromGallery() {
    const { didCancel, assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      // iOS converts HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return null;
    }
    await waitForPickerDismissal();
    const uri = assets?.[0]?.uri;
    if (!uri) {
      throw new Error(`The photo picker failed with ${errorCode}: ${errorMessage}`);
    }
    return uri;
  },

  async resizeForUpload(uri) {
    try {
      const resized = await ImageResizer.createResizedImage(
        uri,
        MAX_SIDE_PIXELS,
        MAX_SIDE_PIXELS,
        'JPEG',
        JPEG_QUALITY,
        ROTATION_DEGREES,
        null,
        KEEP_METADATA,
        { mode: 'contain', onlyScaleDown: true },
      );
      const path = await prepareTemporaryPath(resized.name);
      await moveFile(resized.path, path);
      return getFileUri(path);
    } finally {
      // The full-size copy still has its metadata, such as the location.
      await removeIfPresent(getFilePath(uri));
    }
  },

  async detectFaceWidths(uri) {
    faceDetector ??= createImageFaceDetector({ performanceMode: 'accurate' });
    const faces = faceDetector.detectFaces(uri);
    return faces.map((face) => face.bounds.width / face.frameWidth);
  },
};
