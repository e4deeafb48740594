import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '../../types/api';
import { foregroundChanged } from '../environment/slice';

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
  /** The time zone that the server has had from this phone since it came to the foreground. */
  reportedTimeZone?: string;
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
    premiumExpired(state) {
      if (state.user) {
        state.user.isPremium = false;
      }
    },
    timeZoneReported(state, action: PayloadAction<string>) {
      state.reportedTimeZone = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(foregroundChanged, (state) => {
      delete state.reportedTimeZone;
    }),
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectSessionEndReason: (state) => state.endReason,
    selectNeedsWelcome: ({ endReason }) => endReason === 'neverSignedIn' || endReason === 'deleted',
    selectUser: (state) => state.user,
    selectIsPremium: (state) => state.user?.isPremium ?? false,
    selectAreScoresHidden: (state) => state.user?.hideScores ?? false,
    selectHasProfile: (state) => typeof state.user?.birthYear === 'number',
    selectIsInSetup: (state) => state.user?.birthYear === null,
  },
});

export const {
  startFailed,
  sessionStarted,
  sessionEnded,
  userUpdated,
  premiumExpired,
  timeZoneReported,
} = sessionSlice.actions;
export const {
  selectSessionStatus,
  selectSessionEndReason,
  selectNeedsWelcome,
  selectUser,
  selectIsPremium,
  selectAreScoresHidden,
  selectHasProfile,
  selectIsInSetup,
} = sessionSlice.selectors;
