import type { DeviceAdapters } from '../../device/types';
import { readAccountValue } from '../../services/accountStorage';
import { readDocument } from '../../services/database/documents';
import { eraseLocalSession, openLocalSession, saveLocalSession } from '../../services/localSession';
import type { Session, User } from '../../types/api';
import { reportError } from '../../utils/reportError';
import { ageRefused } from '../environment/slice';
import { LOAD_THUNKS } from '../features';
import type { AppThunk } from '../types';
import { sessionEnded, sessionStarted, startFailed, type SessionEndReason } from './slice';

function enterSession(user: User): AppThunk {
  return async (dispatch) => {
    await Promise.all(LOAD_THUNKS.map((load) => dispatch(load())));
    dispatch(sessionStarted(user));
  };
}

/** Resolves to why the phone has no session at launch. Only expiry leaves a stored user behind. */
async function readEndReason(device: DeviceAdapters): Promise<SessionEndReason> {
  if (await readDocument(device.database, 'user')) {
    return 'expired';
  }
  const hasAccepted = await readAccountValue(device.keyValueStorage, 'disclaimerAccepted');
  return hasAccepted ? 'returningGuest' : 'neverSignedIn';
}

/** Opens the stored session. It never waits for the network. */
export function restoreSession(): AppThunk {
  return async (dispatch, _getState, services) => {
    try {
      const [user, refusedUntilYear] = await Promise.all([
        openLocalSession(services),
        readAccountValue(services.device.keyValueStorage, 'ageRefusedUntilYear'),
      ]);
      if (refusedUntilYear !== null) {
        dispatch(ageRefused(refusedUntilYear));
      }
      if (user) {
        await dispatch(enterSession(user));
      } else {
        dispatch(sessionEnded(await readEndReason(services.device)));
      }
    } catch (error) {
      reportError(error);
      dispatch(startFailed());
    }
  };
}

/** Starts the session that a sign-in or sign-up returned. */
export function startSession(session: Session): AppThunk {
  return async (dispatch, _getState, services) => {
    await saveLocalSession(services, session);
    await dispatch(enterSession(session.user));
  };
}

/** Wipes the phone. `watchSession` then revokes the session, as soon as the server is in reach. */
export function signOut(reason: 'signedOut' | 'deleted' = 'signedOut'): AppThunk {
  return async (dispatch, _getState, services) => {
    if (reason === 'signedOut') {
      services.tokens.queueRevocation();
    }
    try {
      await eraseLocalSession(services);
    } finally {
      dispatch(sessionEnded(reason));
    }
  };
}
