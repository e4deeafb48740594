import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Sends unsent changes, then downloads whatever changed. Retries with backoff. */
export const syncRequested = createAction('sync/requested');

/** The server said that the account changed elsewhere. */
export const remoteChangeAnnounced = createAction('sync/remoteChangeAnnounced');

interface SyncState {
  hasRestored: boolean;
  /** Indices into SYNC_THUNKS whose last attempt failed. */
  failedStepIndices: number[];
}

const initialState: SyncState = { hasRestored: false, failedStepIndices: [] };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    restoreStateChanged(state, action: PayloadAction<boolean>) {
      state.hasRestored = action.payload;
    },
    syncStepFailed(state, { payload: stepIndex }: PayloadAction<number>) {
      if (!state.failedStepIndices.includes(stepIndex)) {
        state.failedStepIndices.push(stepIndex);
      }
    },
    syncStepSucceeded(state, { payload: stepIndex }: PayloadAction<number>) {
      state.failedStepIndices = state.failedStepIndices.filter((index) => index !== stepIndex);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(syncRequested, (state) => {
      state.failedStepIndices = [];
    }),
  selectors: {
    /** False until the member's history has been downloaded to this phone once. */
    selectHasRestored: (state) => state.hasRestored,
    selectHasSyncFailed: (state) => state.failedStepIndices.length > 0,
  },
});

export const { restoreStateChanged, syncStepFailed, syncStepSucceeded } = syncSlice.actions;
export const { selectHasRestored, selectHasSyncFailed } = syncSlice.selectors;
