import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Usage } from '../../types/api';

const initialState: { current: Usage | null } = { current: null };

export const usageSlice = createSlice({
  name: 'usage',
  initialState,
  reducers: {
    usageUpdated: (_state, action: PayloadAction<Usage | null>) => ({ current: action.payload }),
  },
  selectors: {
    selectUsage: (state) => state.current,
  },
});

export const { usageUpdated } = usageSlice.actions;
export const { selectUsage } = usageSlice.selectors;
