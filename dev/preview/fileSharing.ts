import type { FileSharing } from '../../src/device/types';

const EMPTY_ZIP = `PK\x05\x06${'\x00'.repeat(18)}`;

async function fetchFile(url: string, headers: Record<string, string>): Promise<Blob> {
  // The fake API has no origin, and no files.
  if (url.startsWith('/')) {
    return new Blob([EMPTY_ZIP]);
  }
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`The download answered ${response.status}`);
  }
  return response.blob();
}

/** Saves the file as a browser download, in place of the share sheet. */
export const fileSharing: FileSharing = {
  shareText: (text) => navigator.clipboard.writeText(text),

  async shareDownload(url, headers, fileName) {
    const href = URL.createObjectURL(await fetchFile(url, headers));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};
