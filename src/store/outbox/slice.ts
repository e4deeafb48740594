import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_OUTBOX, type Outbox } from '../../services/sync/outboxStorage';
import type { ExerciseLog, Task, Tick } from '../../types/api';

interface TickConfirmation {
  sentTicks: Tick[];
  tasks: Pick<Task, 'id' | 'done'>[];
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: EMPTY_OUTBOX,
  reducers: {
    outboxLoaded: (_state, action: PayloadAction<Outbox>) => action.payload,
    tickQueued(state, action: PayloadAction<Tick>) {
      state.ticksByTaskId[action.payload.taskId] = action.payload;
    },
    ticksConfirmed(state, action: PayloadAction<TickConfirmation>) {
      for (const { taskId, changeId } of action.payload.sentTicks) {
        // A change made during the request has another changeId, and stays queued.
        if (state.ticksByTaskId[taskId]?.changeId === changeId) {
          delete state.ticksByTaskId[taskId];
        }
      }
    },
    exerciseLogQueued(state, action: PayloadAction<ExerciseLog>) {
      state.exerciseLogs.push(action.payload);
    },
    exerciseLogsConfirmed(state, action: PayloadAction<string[]>) {
      state.exerciseLogs = state.exerciseLogs.filter((log) => !action.payload.includes(log.id));
    },
  },
  selectors: {
    selectUnsyncedChangeCount: (state) =>
      Object.keys(state.ticksByTaskId).length + state.exerciseLogs.length,
  },
});

export const {
  outboxLoaded,
  tickQueued,
  ticksConfirmed,
  exerciseLogQueued,
  exerciseLogsConfirmed,
} = outboxSlice.actions;
export const { selectUnsyncedChangeCount } = outboxSlice.selectors;
