import { fetchProfile, patchProfile } from '../../services/api/profile';
import { writeDocument } from '../../services/database/documents';
import type { Schemas, User } from '../../types/api';
import { selectTimeZone } from '../environment/slice';
import type { AppThunk } from '../types';
import { timeZoneReported, userUpdated } from './slice';

/** Stores the user that `request` resolves to, in order with other profile requests. */
export function storeUserFrom(request: () => Promise<User>): AppThunk<Promise<User>> {
  return (dispatch, _getState, { device, locks }) =>
    locks.profile(async () => {
      const user = await request();
      await writeDocument(device.database, 'user', user);
      dispatch(userUpdated(user));
      return user;
    });
}

export function updateProfile(changes: Schemas['ProfileUpdate']): AppThunk<Promise<User>> {
  return (dispatch, _getState, { http }) =>
    dispatch(storeUserFrom(() => patchProfile(http, changes)));
}

/** Downloads the profile, and tells the server the phone's time zone when it differs. */
export function pullProfile(): AppThunk {
  return async (dispatch, getState, { http }) => {
    const user = await dispatch(storeUserFrom(() => fetchProfile(http)));
    const timeZone = selectTimeZone(getState());
    // Only once, or two open phones in different zones would overwrite each other without end.
    if (user.timeZone !== timeZone && getState().session.reportedTimeZone !== timeZone) {
      await dispatch(updateProfile({ timeZone }));
    }
    dispatch(timeZoneReported(timeZone));
  };
}
