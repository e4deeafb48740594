import { fetchScan } from '../../services/api/scans';
import type { AppThunk } from '../types';

export function getPhotoFileName(scanId: string): string {
  return `${scanId}.jpg`;
}

/** Resolves to the photo on this phone, else to a fresh signed URL. */
export function getScanPhotoUri(scanId: string): AppThunk<Promise<string | null>> {
  return async (_dispatch, _getState, { connection, device, http }) => {
    const localUri = await device.photoFiles.getUri(getPhotoFileName(scanId));
    if (localUri) {
      return localUri;
    }
    const { photoUrl } = await fetchScan(http, scanId);
    return photoUrl?.startsWith('/') ? connection.baseUrl + photoUrl : photoUrl;
  };
}
