import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredPlans } from '../../services/database/plans';
import { ticksConfirmed } from '../outbox/slice';

const initialState: StoredPlans = { current: null, doneByTaskId: {}, earlierDays: [] };

export const plansSlice = createSlice({
  name: 'plans',
  initialState,
  reducers: {
    plansLoaded: (_state, action: PayloadAction<StoredPlans>) => action.payload,
  },
  extraReducers: (builder) =>
    builder.addCase(ticksConfirmed, (state, action) => {
      for (const task of action.payload.tasks) {
        state.doneByTaskId[task.id] = task.done;
      }
    }),
});

export const { plansLoaded } = plansSlice.actions;
