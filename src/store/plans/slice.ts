import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getTickState, type StoredPlans } from '../../services/database/plans';
import type { Schemas } from '../../types/api';
import type { DayTotal } from '../../utils/dayTotals';

const initialState: StoredPlans = {
  current: null,
  previous: [],
  ticksByTaskId: {},
  storedDays: [],
};

export const plansSlice = createSlice({
  name: 'plans',
  initialState,
  reducers: {
    plansLoaded: (_state, action: PayloadAction<StoredPlans>) => action.payload,
    storedDaysLoaded(state, action: PayloadAction<DayTotal[]>) {
      state.storedDays = action.payload;
    },
    taskStatesConfirmed(state, action: PayloadAction<Schemas['TaskState'][]>) {
      for (const task of action.payload) {
        state.ticksByTaskId[task.id] = getTickState(task);
      }
    },
  },
});

export const { plansLoaded, storedDaysLoaded, taskStatesConfirmed } = plansSlice.actions;
