import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Scan } from '../../types/api';

const initialState: { items: Scan[] } = { items: [] };

export const scansSlice = createSlice({
  name: 'scans',
  initialState,
  reducers: {
    scansLoaded: (_state, action: PayloadAction<Scan[]>) => ({ items: action.payload }),
  },
  selectors: {
    selectScans: (state) => state.items,
  },
});

export const { scansLoaded } = scansSlice.actions;

/** Newest first. */
export const selectDoneScans = createSelector(scansSlice.selectors.selectScans, (scans) =>
  scans.filter((scan) => scan.status === 'done'),
);

export const selectLatestScan = createSelector(selectDoneScans, (scans) => scans[0] ?? null);
