import {
  deleteScanIfPresent,
  fetchDoneScanVersions,
  fetchScanPage,
} from '../../services/api/scans';
import { readDocument, writeDocument } from '../../services/database/documents';
import {
  deleteScanRows,
  getScanSummary,
  readScanDetails,
  readScanSummaries,
  readScanVersions,
  writeScans,
} from '../../services/database/scans';
import type { Scan, ScanDetails } from '../../types/api';
import type { AppThunk } from '../types';
import { getPhotoFileName } from './photoThunks';
import { scansAdded, scansRemoved, selectSubmission, submissionReplaced } from './slice';

/** The number of scans that the first screen waits for; `loadAllScans` follows. */
export const STARTUP_SCAN_COUNT = 20;
const MIN_PAGE_SIZE = 10;
const MAX_PAGE_SIZE = 100;

export function loadScans(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    const [summaries, scanId, rejection] = await Promise.all([
      readScanSummaries(device.database, STARTUP_SCAN_COUNT),
      readDocument(device.database, 'submittedScanId'),
      readDocument(device.database, 'lastRejection'),
    ]);
    if (scanId) {
      const outcome =
        rejection?.scanId === scanId
          ? ({ status: 'rejected', errorCode: rejection.reason } as const)
          : ({ status: 'failed', errorCode: null } as const);
      dispatch(submissionReplaced({ scanId, ...outcome, wasInterrupted: false }));
    }
    dispatch(scansAdded(summaries));
  };
}

export function loadAllScans(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(scansAdded(await readScanSummaries(device.database)));
  };
}

export function getScanDetails(scanId: string): AppThunk<Promise<ScanDetails | null>> {
  return (_dispatch, _getState, { device }) => readScanDetails(device.database, scanId);
}

export function storeDoneScans(scans: Scan[]): AppThunk {
  return async (dispatch, getState, { device }) => {
    await writeScans(device.database, scans);
    if (scans.some((scan) => scan.id === selectSubmission(getState())?.scanId)) {
      await writeDocument(device.database, 'submittedScanId', null);
    }
    dispatch(scansAdded(scans.map(getScanSummary)));
  };
}

function removeLocalScans(scanIds: string[]): AppThunk {
  return async (dispatch, _getState, { device }) => {
    // Photos go first: a row that outlives a crash is removed by the next sync.
    await Promise.all(scanIds.map((scanId) => device.photoFiles.remove(getPhotoFileName(scanId))));
    await deleteScanRows(device.database, scanIds);
    dispatch(scansRemoved(scanIds));
  };
}

/** Pages from the newest scan until each of `scanIds` is stored. */
function downloadScans(scanIds: string[]): AppThunk {
  return async (dispatch, _getState, { http }) => {
    const missingIds = new Set(scanIds);
    const pageSize = Math.min(Math.max(scanIds.length, MIN_PAGE_SIZE), MAX_PAGE_SIZE);
    let cursor: string | null = null;
    do {
      const page = await fetchScanPage(http, cursor, pageSize);
      const scans = page.items.filter((scan) => missingIds.has(scan.id));
      await dispatch(storeDoneScans(scans));
      scans.forEach((scan) => missingIds.delete(scan.id));
      cursor = page.nextCursor;
    } while (cursor !== null && missingIds.size > 0);
  };
}

/** A done scan changes only with its analysis version, so ids and versions show every difference. */
export function pullScans(): AppThunk {
  return async (dispatch, _getState, { device, http }) => {
    // In this order, a scan that finishes in between is not mistaken for a deleted one.
    const localVersions = await readScanVersions(device.database);
    const serverVersions = await fetchDoneScanVersions(http);
    const deletedIds = [...localVersions.keys()].filter((scanId) => !serverVersions.has(scanId));
    const changedIds = [...serverVersions.keys()].filter(
      (scanId) => localVersions.get(scanId) !== serverVersions.get(scanId),
    );
    if (deletedIds.length > 0) {
      await dispatch(removeLocalScans(deletedIds));
    }
    if (changedIds.length > 0) {
      await dispatch(downloadScans(changedIds));
    }
  };
}

/** Deletes the scan and its photo on the server, then on this phone. Needs the network. */
export function deleteScan(scanId: string): AppThunk {
  return async (dispatch, _getState, { http }) => {
    await deleteScanIfPresent(http, scanId);
    await dispatch(removeLocalScans([scanId]));
  };
}
