import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { ScanSummary } from '../../types/api';
import { connectivityChanged, foregroundChanged } from '../environment/slice';

export type SubmissionStatus = 'uploading' | 'analysing' | 'failed' | 'rejected';

/** The photo that is on its way to a result. */
export interface Submission {
  scanId: string;
  status: SubmissionStatus;
  /** The rejection reason or the error code. */
  errorCode: string | null;
  /** The app left the foreground or the network during this attempt. */
  wasInterrupted: boolean;
}

interface ScansState {
  items: ScanSummary[];
  submission: Submission | null;
  /** A submitted scan whose result the member has not opened. */
  unseenScanId: string | null;
}

const initialState: ScansState = { items: [], submission: null, unseenScanId: null };

function mergeScans(scans: ScanSummary[]): ScanSummary[] {
  return [...new Map(scans.map((scan) => [scan.id, scan])).values()]
    .map((scan) => ({ scan, timestamp: Date.parse(scan.createdAt) }))
    .sort((first, second) => second.timestamp - first.timestamp)
    .map(({ scan }) => scan);
}

export const scansSlice = createSlice({
  name: 'scans',
  initialState,
  reducers: {
    scansAdded(state, { payload }: PayloadAction<ScanSummary[]>) {
      state.items = mergeScans([...state.items, ...payload]);
      const submittedScan = payload.find((scan) => scan.id === state.submission?.scanId);
      if (submittedScan) {
        state.submission = null;
        state.unseenScanId = submittedScan.id;
      }
    },
    scanOpened(state, { payload: scanId }: PayloadAction<string>) {
      if (state.unseenScanId === scanId) {
        state.unseenScanId = null;
      }
    },
    scansRemoved(state, { payload }: PayloadAction<string[]>) {
      const removedIds = new Set(payload);
      state.items = state.items.filter((scan) => !removedIds.has(scan.id));
    },
    submissionReplaced(state, { payload }: PayloadAction<Submission | null>) {
      state.submission = payload;
    },
    submissionUpdated(state, { payload }: PayloadAction<Omit<Submission, 'wasInterrupted'>>) {
      if (state.submission?.scanId === payload.scanId) {
        Object.assign(state.submission, payload);
      }
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(foregroundChanged, connectivityChanged), (state, { payload }) => {
      if (!payload && state.submission && state.submission.status !== 'failed') {
        state.submission.wasInterrupted = true;
      }
    }),
  selectors: {
    /** Newest first. `useScanDetails` adds a scan's improvements and geometry. */
    selectDoneScans: (state) => state.items,
    selectLatestScan: (state) => state.items[0] ?? null,
    selectHasScan: (state, scanId: string) => state.items.some((scan) => scan.id === scanId),
    /** Undefined when the scan is not on this phone. */
    selectScanVersion: (state, scanId: string) =>
      state.items.find((scan) => scan.id === scanId)?.analysisVersion,
    selectSubmission: (state) => state.submission,
    selectUnseenScanId: (state) => state.unseenScanId,
  },
});

export const { scansAdded, scanOpened, scansRemoved, submissionReplaced, submissionUpdated } =
  scansSlice.actions;
export const {
  selectDoneScans,
  selectLatestScan,
  selectHasScan,
  selectScanVersion,
  selectSubmission,
  selectUnseenScanId,
} = scansSlice.selectors;
