import type { AxiosInstance } from 'axios';

import type { Scan, Schemas } from '../../types/api';
import { getErrorCode } from '../../utils/ApiError';

export async function postScan(
  http: AxiosInstance,
  form: FormData,
  timeoutMs: number,
): Promise<Scan> {
  // Android sends a form only when the content type is set.
  const headers = { 'Content-Type': 'multipart/form-data' };
  return (await http.post<Scan>('/scans', form, { headers, timeout: timeoutMs })).data;
}

export async function fetchScan(http: AxiosInstance, scanId: string): Promise<Scan> {
  return (await http.get<Scan>(`/scans/${scanId}`)).data;
}

function ignoreNotFound(error: unknown): null {
  if (getErrorCode(error) !== 'not_found') {
    throw error;
  }
  return null;
}

export function fetchScanIfPresent(http: AxiosInstance, scanId: string): Promise<Scan | null> {
  return fetchScan(http, scanId).catch(ignoreNotFound);
}

/** Resolves to the scan as the cancellation left it, or to null if it was never uploaded. */
export async function cancelScanIfPresent(
  http: AxiosInstance,
  scanId: string,
): Promise<Scan | null> {
  const response = await http.post<Scan>(`/scans/${scanId}/cancel`).catch(ignoreNotFound);
  return response?.data ?? null;
}

export async function deleteScanIfPresent(http: AxiosInstance, scanId: string): Promise<void> {
  await http.delete(`/scans/${scanId}`).catch(ignoreNotFound);
}

// The latest response of each client. The server omits the ids while they have the same digest.
const latestScanIds = new WeakMap<AxiosInstance, Schemas['ScanIdsResponse']>();

/** Maps each done scan's id to its analysis version. */
export async function fetchDoneScanVersions(http: AxiosInstance): Promise<Map<string, number>> {
  const latest = latestScanIds.get(http);
  const response = await http.get<Schemas['ScanIdsResponse']>('/scans/ids', {
    params: { digest: latest?.digest },
  });
  const data = latest && response.status === 204 ? latest : response.data;
  latestScanIds.set(http, data);
  return new Map(data.ids.map((id, index) => [id, data.analysisVersions[index] ?? 0]));
}

export async function fetchScanPage(
  http: AxiosInstance,
  cursor: string | null,
  limit: number,
): Promise<Schemas['Page_ScanResponse_']> {
  return (await http.get('/scans', { params: { cursor, limit } })).data;
}
