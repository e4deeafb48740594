import { TaskAbortError, type ListenerEffectAPI } from '@reduxjs/toolkit';

import type { Unsubscribe } from '../../device/types';
import { ApiError } from '../../utils/ApiError';
import { getBackoffMs } from '../../utils/backoff';
import { reportError } from '../../utils/reportError';
import { SYNC_THUNKS } from '../features';
import { addAppListener, startListeners } from '../listeners';
import { changeQueued } from '../outbox/slice';
import { pushOutbox } from '../outbox/thunks';
import { selectMemberDate } from '../plans/clock';
import type { AppDispatch, AppThunk, RootState } from '../types';
import { syncRequested, syncStepFailed, syncStepSucceeded } from './slice';

const PUSH_DEBOUNCE_MS = 250;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

type ListenerApi = ListenerEffectAPI<RootState, AppDispatch>;

function canSync({ session, environment }: RootState): boolean {
  return session.status === 'signedIn' && environment.isOnline;
}

function shouldStartSync(state: RootState, previousState: RootState): boolean {
  const { environment } = state;
  const previous = previousState.environment;
  return (
    canSync(state) &&
    (!canSync(previousState) ||
      (environment.isInForeground && !previous.isInForeground) ||
      environment.today !== previous.today ||
      selectMemberDate(state) !== selectMemberDate(previousState) ||
      environment.timeZone !== previous.timeZone)
  );
}

/**
 * Retries a failed request until success, offline, sign-out or a newer sync. Any other error is a
 * fault on the phone that a retry would repeat, so its step waits for the next sync.
 */
async function retryWithBackoff(api: ListenerApi, createThunk: () => AppThunk): Promise<void> {
  const stepIndex = SYNC_THUNKS.indexOf(createThunk);
  for (let attempt = 0; canSync(api.getState()); attempt += 1) {
    try {
      await api.pause(api.dispatch(createThunk()));
      api.dispatch(syncStepSucceeded(stepIndex));
      return;
    } catch (error) {
      if (error instanceof TaskAbortError) {
        return;
      }
      reportError(error);
      api.dispatch(syncStepFailed(stepIndex));
      if (!(error instanceof ApiError)) {
        return;
      }
    }
    await api.delay(getBackoffMs(attempt, FIRST_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS));
  }
}

export function watchSync(): AppThunk<Unsubscribe> {
  return startListeners(
    addAppListener({
      predicate: (action, state, previousState) =>
        syncRequested.match(action) || shouldStartSync(state, previousState),
      async effect(_action, api) {
        api.cancelActiveListeners();
        await Promise.all(SYNC_THUNKS.map((createThunk) => retryWithBackoff(api, createThunk)));
      },
    }),
    addAppListener({
      actionCreator: changeQueued,
      async effect(_action, api) {
        api.cancelActiveListeners();
        await api.delay(PUSH_DEBOUNCE_MS);
        await retryWithBackoff(api, pushOutbox);
      },
    }),
  );
}
