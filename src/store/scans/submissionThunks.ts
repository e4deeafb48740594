import { v4 as createUuid } from 'uuid';

import type { Services } from '../../services';
import { isScanFinished, waitUntilScanFinishes } from '../../services/api/scanCompletion';
import { cancelScanIfPresent, fetchScanIfPresent, postScan } from '../../services/api/scans';
import { writeDocument } from '../../services/database/documents';
import type { Scan } from '../../types/api';
import { ApiError, getErrorCode } from '../../utils/ApiError';
import { reportError } from '../../utils/reportError';
import type { AppThunk } from '../types';
import { pullUsage } from '../usage/thunks';
import { getPhotoFileName } from './photoThunks';
import { selectSubmission, submissionReplaced, submissionUpdated } from './slice';
import { storeDoneScans } from './thunks';

const SCAN_TIMEOUT_MS = 30_000;

async function uploadPhoto({ device, http }: Services, scanId: string): Promise<Scan> {
  const fileName = getPhotoFileName(scanId);
  if (!(await device.photoFiles.getUri(fileName))) {
    throw new ApiError('photo_missing', `The file ${fileName} does not exist`);
  }
  const form = new FormData();
  form.append('id', scanId);
  await device.photoFiles.appendToForm(form, 'photo', fileName);
  return postScan(http, form, SCAN_TIMEOUT_MS);
}

function deleteSubmittedPhoto(scanId: string): AppThunk {
  return (_dispatch, _getState, { device }) => device.photoFiles.remove(getPhotoFileName(scanId));
}

function storeOutcome(scan: Scan): AppThunk {
  return async (dispatch, _getState, { device }) => {
    const { id: scanId, errorReason: errorCode } = scan;
    if (scan.status === 'done') {
      await dispatch(storeDoneScans([scan]));
    } else if (scan.status === 'rejected') {
      await writeDocument(device.database, 'lastRejection', { scanId, reason: errorCode });
      await dispatch(deleteSubmittedPhoto(scanId));
      dispatch(submissionUpdated({ scanId, status: 'rejected', errorCode }));
    } else {
      dispatch(submissionUpdated({ scanId, status: 'failed', errorCode }));
    }
  };
}

/** Runs whether or not a screen shows it, and reports through the store. It never rejects. */
function runAttempt(scanId: string, startScan: () => Promise<Scan>): AppThunk {
  return async (dispatch, getState, services) => {
    const { isOnline, isInForeground } = getState().environment;
    const wasInterrupted = !isOnline || !isInForeground;
    const deadline = Date.now() + SCAN_TIMEOUT_MS;
    dispatch(submissionReplaced({ scanId, status: 'uploading', errorCode: null, wasInterrupted }));
    try {
      let scan = await startScan();
      if (!isScanFinished(scan)) {
        dispatch(submissionUpdated({ scanId, status: 'analysing', errorCode: null }));
        scan = await waitUntilScanFinishes(services, scanId, deadline);
      }
      await dispatch(storeOutcome(scan));
    } catch (error) {
      reportError(error);
      dispatch(submissionUpdated({ scanId, status: 'failed', errorCode: getErrorCode(error) }));
    }
    // The next sync corrects the quota if this request fails.
    await dispatch(pullUsage()).catch(reportError);
  };
}

/**
 * Drops the submission at no cost to the quota, which for an unrejected one needs the network.
 * Resolves to false when the server had finished it: its result is then stored instead.
 */
export function discardSubmission(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { device, http }) => {
    const submission = selectSubmission(getState());
    if (!submission) {
      return true;
    }
    const { scanId, status } = submission;
    if (status !== 'rejected') {
      const scan = await cancelScanIfPresent(http, scanId);
      await dispatch(pullUsage());
      if (scan?.status === 'done') {
        await dispatch(storeDoneScans([scan]));
        return false;
      }
    }
    await dispatch(deleteSubmittedPhoto(scanId));
    await writeDocument(device.database, 'submittedScanId', null);
    dispatch(submissionReplaced(null));
    return true;
  };
}

/** Fetches the outcome of a submission that the phone stopped waiting for. */
export function pullSubmission(): AppThunk {
  return async (dispatch, getState, { http }) => {
    const submission = selectSubmission(getState());
    if (submission?.status === 'failed') {
      const scan = await fetchScanIfPresent(http, submission.scanId);
      if (scan?.status === 'done' || scan?.status === 'rejected') {
        await dispatch(storeOutcome(scan));
      }
    }
  };
}

/** Keeps the resized photo at `uri` on the phone, starts its upload and resolves to the scan id. */
export function submitPhoto(uri: string): AppThunk<Promise<string>> {
  return async (dispatch, _getState, services) => {
    const scanId = createUuid();
    await dispatch(discardSubmission());
    await writeDocument(services.device.database, 'submittedScanId', scanId);
    await services.device.photoFiles.save(uri, getPhotoFileName(scanId));
    void dispatch(runAttempt(scanId, () => uploadPhoto(services, scanId)));
    return scanId;
  };
}

/** Uploads a failed submission again, unless the server turns out to have it in hand. */
export function retrySubmission(): AppThunk {
  return async (dispatch, getState, services) => {
    const submission = selectSubmission(getState());
    if (submission?.status !== 'failed') {
      return;
    }
    const { scanId } = submission;
    await dispatch(
      runAttempt(scanId, async () => {
        const scan = await fetchScanIfPresent(services.http, scanId);
        return scan && scan.status !== 'failed' ? scan : uploadPhoto(services, scanId);
      }),
    );
  };
}
