import { downloadFile, writeFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { getFileUri, prepareTemporaryPath, removeIfPresent } from './directories';
import type { FileSharing } from './types';

// The server builds an export before it sends the first byte.
const READ_TIMEOUT_MS = 120_000;

async function shareTemporaryFile(path: string): Promise<void> {
  await Share.open({ url: getFileUri(path), failOnCancel: false });
  // Android resolves before the chosen app has read the file, so there it stays until the next
  // temporary file or sign-out.
  if (Platform.OS === 'ios') {
    await removeIfPresent(path);
  }
}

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
      return statusCode;
    }
    await shareTemporaryFile(path);
    return statusCode;
  },

  async sharePicture(view, fileName) {
    const path = await prepareTemporaryPath(fileName);
    await writeFile(path, await captureRef(view, { result: 'base64' }), 'base64');
    await shareTemporaryFile(path);
  },
};
