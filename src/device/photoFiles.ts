import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';

import { getFilePath, getFileUri, removeIfPresent, TEMPORARY_DIRECTORY } from './directories';
import type { PhotoFiles } from './types';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;
// Android's Image keeps downloaded photos here, and React Native has no call that clears them.
const IMAGE_CACHE_DIRECTORY = `${CachesDirectoryPath}/image_cache`;

function getPhotoPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

export const photoFiles: PhotoFiles = {
  async save(sourceUri, fileName) {
    // Android's manifest turns backups off for the whole app.
    await mkdir(PHOTO_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await removeIfPresent(getPhotoPath(fileName));
    await moveFile(getFilePath(sourceUri), getPhotoPath(fileName));
  },

  async getUri(fileName) {
    const path = getPhotoPath(fileName);
    return (await exists(path)) ? getFileUri(path) : null;
  },

  async appendToForm(form, fieldName, fileName) {
    // Android refuses a file part that lacks `name` or `type`.
    const uri = getFileUri(getPhotoPath(fileName));
    form.append(fieldName, { uri, name: fileName, type: 'image/jpeg' });
  },

  remove: (fileName) => removeIfPresent(getPhotoPath(fileName)),

  async removeAll() {
    await Promise.all(
      [PHOTO_DIRECTORY, TEMPORARY_DIRECTORY, IMAGE_CACHE_DIRECTORY].map(removeIfPresent),
    );
  },
};
