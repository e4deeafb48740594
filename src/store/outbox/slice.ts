import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  countChanges,
  EMPTY_OUTBOX,
  type Outbox,
  type OutboxChanges,
  type OutboxCollection,
} from '../../services/sync/outboxStorage';

export interface QueuedChange<Name extends OutboxCollection = OutboxCollection> {
  collection: Name;
  key: string;
  change: OutboxChanges[Name];
}

interface ConfirmedKeys {
  collection: OutboxCollection;
  keys: string[];
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: EMPTY_OUTBOX,
  reducers: {
    outboxLoaded: (_state, action: PayloadAction<Outbox>) => action.payload,
    changeQueued(state, { payload }: PayloadAction<QueuedChange>) {
      state[payload.collection][payload.key] = payload.change;
    },
    changesConfirmed(state, { payload }: PayloadAction<ConfirmedKeys>) {
      payload.keys.forEach((key) => delete state[payload.collection][key]);
    },
  },
  selectors: {
    selectUnsyncedChangeCount: countChanges,
  },
});

export const { outboxLoaded, changeQueued, changesConfirmed } = outboxSlice.actions;
export const { selectUnsyncedChangeCount } = outboxSlice.selectors;
