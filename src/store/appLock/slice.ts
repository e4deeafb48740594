import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState: { isEnabled: false, isLocked: false },
  reducers: {
    appLockLoaded: (_state, { payload: isEnabled }: PayloadAction<boolean>) => ({
      isEnabled,
      isLocked: isEnabled,
    }),
    appLockSwitched: (_state, { payload: isEnabled }: PayloadAction<boolean>) => ({
      isEnabled,
      isLocked: false,
    }),
    appBackgrounded(state) {
      state.isLocked = state.isEnabled;
    },
    appUnlocked(state) {
      state.isLocked = false;
    },
  },
  selectors: {
    selectIsAppLockEnabled: (state) => state.isEnabled,
    selectIsAppLocked: (state) => state.isLocked,
  },
});

export const { appLockLoaded, appLockSwitched, appBackgrounded, appUnlocked } =
  appLockSlice.actions;
export const { selectIsAppLockEnabled, selectIsAppLocked } = appLockSlice.selectors;
