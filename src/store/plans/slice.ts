import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredPlans } from '../../services/database/plans';
import type { Task } from '../../types/api';

const initialState: StoredPlans = { current: null, doneByTaskId: {}, earlierDays: [] };

export const plansSlice = createSlice({
  name: 'plans',
  initialState,
  reducers: {
    plansLoaded: (_state, action: PayloadAction<StoredPlans>) => action.payload,
    taskStatesConfirmed(state, action: PayloadAction<Pick<Task, 'id' | 'done'>[]>) {
      for (const task of action.payload) {
        state.doneByTaskId[task.id] = task.done;
      }
    },
  },
});

export const { plansLoaded, taskStatesConfirmed } = plansSlice.actions;
