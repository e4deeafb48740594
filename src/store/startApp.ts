import type { Unsubscribe } from '../device/types';
import { watchAppLock } from './appLock/thunks';
import { watchEnvironment } from './environment/thunks';
import { watchErrors } from './errorLog/thunks';
import { watchUnconfirmedDeletion } from './privacy/thunks';
import { watchReminders } from './reminders/watchReminders';
import { watchScans } from './scans/watchScans';
import { sessionEnded } from './session/slice';
import { restoreSession } from './session/thunks';
import { watchSync } from './sync/watchSync';
import type { AppThunk } from './types';

/** Starts the background work and opens the stored session. Returns a function that stops it. */
export function startApp(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { tokens }) => {
    const subscriptions = [
      dispatch(watchErrors()),
      dispatch(watchEnvironment()),
      dispatch(watchAppLock()),
      dispatch(watchSync()),
      dispatch(watchScans()),
      dispatch(watchReminders()),
      dispatch(watchUnconfirmedDeletion()),
      // Local data stays, so the same member signs back in with unsent changes intact.
      tokens.subscribeToExpiry(() => dispatch(sessionEnded('expired'))),
    ];
    void dispatch(restoreSession());
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
