import { addListener, type UnknownAction, type UnsubscribeListener } from '@reduxjs/toolkit';

import type { Unsubscribe } from '../device/types';
import type { Services } from '../services';
import type { AppDispatch, AppThunk, RootState } from './types';

export const addAppListener = addListener.withTypes<RootState, AppDispatch, Services>();

/** Dispatches `addAppListener` actions. The result removes the listeners and cancels their work. */
export function startListeners(...additions: UnknownAction[]): AppThunk<Unsubscribe> {
  return (dispatch) => {
    // The listener middleware answers such an action with its unsubscribe function.
    const removers = additions.map(
      (addition) => dispatch(addition) as unknown as UnsubscribeListener,
    );
    return () => removers.forEach((remove) => remove({ cancelActive: true }));
  };
}
