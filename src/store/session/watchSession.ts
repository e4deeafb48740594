import { isAnyOf } from '@reduxjs/toolkit';

import type { Unsubscribe } from '../../device/types';
import { fetchIsAccountDeleted } from '../../services/api/auth';
import { readDocument } from '../../services/database/documents';
import { reportError } from '../../utils/reportError';
import { deleteRefusedAccount } from '../accounts/ageThunks';
import { ageRefused } from '../environment/slice';
import { addAppListener, startListeners } from '../listeners';
import type { AppThunk, RootState } from '../types';
import { sessionEnded, sessionStarted } from './slice';
import { signOut } from './thunks';

const RETRY_DELAY_MS = 30_000;

const isSessionChange = isAnyOf(ageRefused, sessionEnded, sessionStarted);

/** An expired session keeps its local data, so the server is asked whether the account remains. */
function eraseIfAccountDeleted(): AppThunk {
  return async (dispatch, getState, { device, publicHttp }) => {
    const user = await readDocument(device.database, 'user');
    const isDeleted = user !== null && (await fetchIsAccountDeleted(publicHttp, user.id));
    const { session, accounts } = getState();
    if (isDeleted && session.endReason === 'expired' && !accounts.isSigningIn) {
      await dispatch(signOut('deleted'));
    }
  };
}

/** Makes the requests that an ended or refused session still needs. */
function settleSession(): AppThunk {
  return async (dispatch, getState, { tokens }) => {
    if (getState().session.endReason === 'expired') {
      await dispatch(eraseIfAccountDeleted());
    }
    await dispatch(deleteRefusedAccount());
    await tokens.sendRevocations();
  };
}

function canReachServer({ session, environment }: RootState): boolean {
  return session.status !== 'starting' && environment.isOnline && environment.isInForeground;
}

export function watchSession(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { tokens }) => {
    // Local data stays, so the same member signs back in with unsent changes intact.
    const unsubscribeFromExpiry = tokens.subscribeToExpiry(() => dispatch(sessionEnded('expired')));
    const stopListener = dispatch(
      startListeners(
        addAppListener({
          predicate: (action, state, previousState) =>
            canReachServer(state) && (isSessionChange(action) || !canReachServer(previousState)),
          async effect(_action, api) {
            api.cancelActiveListeners();
            while (canReachServer(api.getState())) {
              try {
                return await api.dispatch(settleSession());
              } catch (error) {
                reportError(error);
              }
              await api.delay(RETRY_DELAY_MS);
            }
          },
        }),
      ),
    );
    return () => {
      unsubscribeFromExpiry();
      stopListener();
    };
  };
}
