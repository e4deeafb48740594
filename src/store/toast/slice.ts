import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Toast {
  message: string;
  tone: 'success' | 'error';
  hasConfetti?: boolean;
}

const initialState: { current: Toast | null } = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: (_state, action: PayloadAction<Toast>) => ({ current: action.payload }),
    toastDismissed: () => initialState,
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
