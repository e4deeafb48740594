import html2canvas from 'html2canvas-pro';

import type { FileSharing } from '../../src/device/types';

const EMPTY_ZIP = `PK\x05\x06${'\x00'.repeat(18)}`;

async function fetchFile(url: string, headers: Record<string, string>): Promise<Response> {
  // The fake API has no origin, and no files.
  if (url.startsWith('/')) {
    return new Response(EMPTY_ZIP);
  }
  return fetch(url, { headers });
}

function saveDownload(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Saves the file as a browser download, in place of the share sheet. */
export const fileSharing: FileSharing = {
  shareText: (text) => navigator.clipboard.writeText(text),

  async shareDownload(url, headers, fileName) {
    const response = await fetchFile(url, headers);
    if (response.ok) {
      const href = URL.createObjectURL(await response.blob());
      saveDownload(href, fileName);
      URL.revokeObjectURL(href);
    }
    return response.status;
  },

  async sharePicture(view, fileName) {
    // In react-native-web, a View's ref is its element.
    const element = view.current as unknown as HTMLElement;
    const canvas = await html2canvas(element, {
      scale: 3,
      backgroundColor: null,
      useCORS: true,
      logging: false,
    });
    saveDownload(canvas.toDataURL(), fileName);
  },
};
