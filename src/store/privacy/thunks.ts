import { Linking } from 'react-native';

import { deleteProfile } from '../../services/api/profile';
import { ApiError, getCodeOfStatus } from '../../utils/ApiError';
import { reportError } from '../../utils/reportError';
import { selectToday } from '../environment/slice';
import { pushOutbox } from '../outbox/thunks';
import { signOut } from '../session/thunks';
import { toastShown } from '../toast/slice';
import type { AppThunk } from '../types';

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

/** The server builds the file, so the unsent changes go first. If they cannot, it rejects. */
export function exportData(): AppThunk {
  return async (dispatch, getState, { connection, device, tokens }) => {
    await dispatch(pushOutbox());
    // The native download bypasses the interceptor that would renew an expired token.
    await tokens.refresh();
    const status = await device.fileSharing.shareDownload(
      `${connection.baseUrl}/me/export`,
      { Authorization: `Bearer ${tokens.getAccessToken()}` },
      `aglow-export-${selectToday(getState())}.zip`,
    );
    if (status !== 200) {
      throw new ApiError(getCodeOfStatus(status), `The export answered ${status}`, status);
    }
  };
}

/** Deletes the account on the server, then signs out and wipes the phone. */
export function deleteAccount(): AppThunk {
  return async (dispatch, _getState, { http, tokens }) => {
    try {
      await deleteProfile(http);
    } catch (error) {
      // If only the response was lost, this finds the session revoked, and `watchSession` wipes.
      tokens.refresh().catch(reportError);
      throw error;
    }
    await dispatch(signOut('deleted'));
  };
}
