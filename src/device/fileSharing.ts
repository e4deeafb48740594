import { downloadFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { getFileUri, prepareTemporaryPath, removeIfPresent } from './directories';
import type { FileSharing } from './types';

// The server builds an export before it sends the first byte.
const READ_TIMEOUT_MS = 120_000;

export const fileSharing: FileSharing = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  async shareDownload(url, headers, fileName) {
    const path = await prepareTemporaryPath(fileName);
    const { statusCode } = await downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      readTimeout: READ_TIMEOUT_MS,
    }).promise;
    if (statusCode !== 200) {
      throw new Error(`The download of ${fileName} failed with status ${statusCode}.`);
    }
    await Share.open({ url: getFileUri(path), failOnCancel: false });
    // Android resolves before the chosen app has read the file, so there it stays until the next
    // temporary file or sign-out.
    if (Platform.OS === 'ios') {
      await removeIfPresent(path);
    }
  },
};
