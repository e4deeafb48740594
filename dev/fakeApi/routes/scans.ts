import type { Scan, Schemas } from '../../../src/types/api';
import { FakeHttpError, type FakeRequest, type FakeRoutes } from '../route';
import { createScan } from '../samples';
import type { FakeState } from '../state';

function getScan(state: FakeState, scanId: string): Scan {
  const scan = state.scans.find(({ id }) => id === scanId);
  if (!scan) {
    throw new FakeHttpError(404, 'not_found');
  }
  return scan;
}

export const scanRoutes: FakeRoutes = {
  'POST /scans': ({ state, body }: FakeRequest<Pick<Map<string, string>, 'get'>>): Scan => {
    if (state.usage.scansLeft === 0) {
      throw new FakeHttpError(429, 'scan_limit');
    }
    const scan = createScan({ id: body.get('id'), ...state.scanOutcome });
    state.scans = [scan, ...state.scans.filter(({ id }) => id !== scan.id)];
    return { ...scan, status: 'pending' };
  },
  'GET /scans': ({ state, query }): Schemas['Page_ScanResponse_'] => {
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + Number(query.limit ?? 20);
    const nextCursor = endIndex < state.scans.length ? String(endIndex) : null;
    return { items: state.scans.slice(startIndex, endIndex), nextCursor };
  },
  'GET /scans/ids': ({ state, query }): Schemas['ScanIdsResponse'] | undefined => {
    const scans = state.scans.filter(({ status }) => status === 'done');
    const ids = scans.map(({ id }) => id);
    const analysisVersions = scans.map(({ analysisVersion }) => analysisVersion ?? 0);
    const digest = [...ids, ...analysisVersions].join();
    return digest === query.digest ? undefined : { ids, analysisVersions, digest };
  },
  'GET /scans/{scan_id}': ({ state, id }): Scan => getScan(state, id),
  'POST /scans/{scan_id}/cancel': ({ state, id }): Scan => {
    const scan = getScan(state, id);
    return scan.status === 'done' ? scan : Object.assign(scan, { status: 'failed' });
  },
  'DELETE /scans/{scan_id}': ({ state, id }): void => {
    state.scans.splice(state.scans.indexOf(getScan(state, id)), 1);
  },
};
