import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '../../types/api';

export type SessionEndReason =
  | 'neverSignedIn'
  | 'returningGuest'
  | 'signedOut'
  | 'expired'
  | 'deleted';

interface SessionState {
  status: 'starting' | 'startFailed' | 'signedOut' | 'signedIn';
  user: User | null;
  endReason: SessionEndReason | null;
}

const initialState: SessionState = { status: 'starting', user: null, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startFailed(state) {
      state.status = 'startFailed';
    },
    sessionStarted: (_state, action: PayloadAction<User>): SessionState => ({
      status: 'signedIn',
      user: action.payload,
      endReason: null,
    }),
    sessionEnded: (_state, action: PayloadAction<SessionEndReason>): SessionState => ({
      status: 'signedOut',
      user: null,
      endReason: action.payload,
    }),
    userUpdated(state, action: PayloadAction<User>) {
      if (state.user?.id === action.payload.id) {
        state.user = action.payload;
      }
    },
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectSessionEndReason: (state) => state.endReason,
    selectNeedsWelcome: ({ endReason }) => endReason === 'neverSignedIn' || endReason === 'deleted',
    selectUser: (state) => state.user,
    selectIsPremium: (state) => state.user?.isPremium ?? false,
    selectAreScoresHidden: (state) => state.user?.hideScores ?? false,
    selectHasProfile: (state) => typeof state.user?.birthYear === 'number',
  },
});

export const { startFailed, sessionStarted, sessionEnded, userUpdated } = sessionSlice.actions;
export const {
  selectSessionStatus,
  selectSessionEndReason,
  selectNeedsWelcome,
  selectUser,
  selectIsPremium,
  selectAreScoresHidden,
  selectHasProfile,
} = sessionSlice.selectors;
