import { CachesDirectoryPath, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';

/** Holds the latest resized photo or export. Neither platform backs up the cache. */
export const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary`;

export function getFileUri(path: string): string {
  return `file://${path}`;
}

export function getFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** Removes a file, or a directory with its contents. `unlink` alone rejects on a missing path. */
export async function removeIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Deletes the previous temporary file, and resolves to a free path for the next. */
export async function prepareTemporaryPath(fileName: string): Promise<string> {
  await removeIfPresent(TEMPORARY_DIRECTORY);
  await mkdir(TEMPORARY_DIRECTORY);
  return `${TEMPORARY_DIRECTORY}/${fileName}`;
}
