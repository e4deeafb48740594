import type { Unsubscribe } from '../device/types';
import { watchAppLock } from './appLock/thunks';
import { watchBilling } from './billing/watchBilling';
import { watchEnvironment } from './environment/thunks';
import { watchErrors } from './errorLog/thunks';
import { watchPlanInputs } from './planChanges/watchPlanInputs';
import { watchReminders } from './reminders/watchReminders';
import { watchScans } from './scans/watchScans';
import { restoreSession } from './session/thunks';
import { watchSession } from './session/watchSession';
import { watchEvents } from './sync/watchEvents';
import { watchSync } from './sync/watchSync';
import type { AppThunk } from './types';

/** Starts the background work and opens the stored session. Returns a function that stops it. */
export function startApp(): AppThunk<Unsubscribe> {
  return (dispatch) => {
    const subscriptions = [
      dispatch(watchErrors()),
      dispatch(watchEnvironment()),
      dispatch(watchAppLock()),
      dispatch(watchSync()),
      dispatch(watchPlanInputs()),
      dispatch(watchScans()),
      dispatch(watchReminders()),
      dispatch(watchSession()),
      dispatch(watchEvents()),
      dispatch(watchBilling()),
    ];
    void dispatch(restoreSession());
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
