import { Linking } from 'react-native';

import type { Unsubscribe } from '../../device/types';
import { reportError } from '../../utils/reportError';
import { selectToday } from '../environment/slice';
import { signOut } from '../session/thunks';
import { syncRequested } from '../sync/slice';
import { toastShown } from '../toast/slice';
import type { AppThunk } from '../types';

const DELETION_MARKER_KEY = 'deletionRequested';

export function openLegalPage(page: 'privacy' | 'terms'): AppThunk {
  return async (dispatch, _getState, { connection }) => {
    try {
      await Linking.openURL(`${connection.baseUrl}/${page}`);
    } catch (error) {
      reportError(error);
      dispatch(toastShown({ message: "Couldn't open your browser.", tone: 'error' }));
    }
  };
}

export function exportData(): AppThunk {
  return async (_dispatch, getState, { connection, device, tokens }) => {
    // The native download bypasses the interceptor that would renew an expired token.
    await tokens.refresh();
    await device.fileSharing.shareDownload(
      `${connection.baseUrl}/me/export`,
      { Authorization: `Bearer ${tokens.getAccessToken()}` },
      `aglow-export-${selectToday(getState())}.zip`,
    );
  };
}

/** Deletes the account on the server, then signs out and wipes the phone. */
export function deleteAccount(): AppThunk {
  return async (dispatch, _getState, { device, http }) => {
    // A full disk must not prevent the deletion.
    await device.keyValueStorage.setItem(DELETION_MARKER_KEY, 'true').catch(reportError);
    try {
      await http.delete('/me');
    } catch (error) {
      // If only the response was lost, the sync finds the session revoked.
      dispatch(syncRequested());
      throw error;
    }
    await dispatch(signOut('deleted'));
    dispatch(toastShown({ message: 'Your account is deleted. Take care.', tone: 'success' }));
  };
}

/** An expired session normally keeps its local data, but not after a request for deletion. */
export function watchUnconfirmedDeletion(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { device, tokens }) =>
    tokens.subscribeToExpiry(async () => {
      if (await device.keyValueStorage.getItem(DELETION_MARKER_KEY)) {
        await dispatch(signOut());
        const message =
          'Your data is gone from this phone. If you can still sign in, delete it once more.';
        dispatch(toastShown({ message, tone: 'success' }));
      }
    });
}
