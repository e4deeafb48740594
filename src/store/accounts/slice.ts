import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { IdentityCredential } from '../../device/types';
import type { RetainedAccount } from '../../services/localSession';
import type { Schemas, Session } from '../../types/api';
import { sessionStarted } from '../session/slice';

export type ProviderName = Schemas['IdentityProvider'];

/** An Apple or Google account whose email belongs to an account that never confirmed it. */
export interface UnprovenIdentity {
  provider: ProviderName;
  credential: IdentityCredential;
}

/** A sign-in that would erase another account's unsent changes, and so waits for consent. */
export interface AccountSwitch {
  session: Session;
  previousAccount: RetainedAccount;
}

interface AccountsState {
  isSigningIn: boolean;
  unprovenIdentity: UnprovenIdentity | null;
  accountSwitch: AccountSwitch | null;
}

const initialState: AccountsState = {
  isSigningIn: false,
  unprovenIdentity: null,
  accountSwitch: null,
};

export const accountsSlice = createSlice({
  name: 'accounts',
  initialState,
  reducers: {
    signingInChanged(state, action: PayloadAction<boolean>) {
      state.isSigningIn = action.payload;
    },
    unprovenIdentityChanged(state, action: PayloadAction<UnprovenIdentity | null>) {
      state.unprovenIdentity = action.payload;
    },
    accountSwitchChanged(state, action: PayloadAction<AccountSwitch | null>) {
      state.accountSwitch = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionStarted, () => initialState),
  selectors: {
    selectIsSigningIn: (state) => state.isSigningIn,
    selectUnprovenIdentity: (state) => state.unprovenIdentity,
    selectAccountSwitch: (state) => state.accountSwitch,
  },
});

export const { signingInChanged, unprovenIdentityChanged, accountSwitchChanged } =
  accountsSlice.actions;
export const { selectIsSigningIn, selectUnprovenIdentity, selectAccountSwitch } =
  accountsSlice.selectors;
