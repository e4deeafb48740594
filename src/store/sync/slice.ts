import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Sends unsent changes, then downloads whatever changed. Retries with backoff. */
export const syncRequested = createAction('sync/requested');

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { hasRestored: false, hasFailed: false },
  reducers: {
    restoreStateChanged(state, action: PayloadAction<boolean>) {
      state.hasRestored = action.payload;
    },
    syncFailed(state) {
      state.hasFailed = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(syncRequested, (state) => {
      state.hasFailed = false;
    }),
  selectors: {
    /** False until the member's history has been downloaded to this phone once. */
    selectHasRestored: (state) => state.hasRestored,
    selectHasSyncFailed: (state) => state.hasFailed,
  },
});

export const { restoreStateChanged, syncFailed } = syncSlice.actions;
export const { selectHasRestored, selectHasSyncFailed } = syncSlice.selectors;
