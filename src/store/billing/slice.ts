import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredBilling } from '../../services/database/documents';
import { premiumExpired, userUpdated } from '../session/slice';

interface BillingState {
  stored: StoredBilling;
  /** True while only the phone's clock says that premium has ended. */
  isExpiryUnconfirmed: boolean;
}

const initialState: BillingState = {
  stored: { pendingPurchase: null, dismissedPremiumEnd: null },
  isExpiryUnconfirmed: false,
};

export const billingSlice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    billingChanged(state, action: PayloadAction<Partial<StoredBilling>>) {
      Object.assign(state.stored, action.payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(premiumExpired, (state) => {
        state.isExpiryUnconfirmed = true;
      })
      .addCase(userUpdated, (state) => {
        state.isExpiryUnconfirmed = false;
      }),
});

export const { billingChanged } = billingSlice.actions;
