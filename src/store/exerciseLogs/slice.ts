import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredExerciseLogs } from '../../services/database/exerciseLogs';

const initialState: StoredExerciseLogs = { totalCount: 0, totalPractisedSeconds: 0, recent: [] };

export const exerciseLogsSlice = createSlice({
  name: 'exerciseLogs',
  initialState,
  reducers: {
    exerciseLogsLoaded: (_state, action: PayloadAction<StoredExerciseLogs>) => action.payload,
  },
});

export const { exerciseLogsLoaded } = exerciseLogsSlice.actions;
