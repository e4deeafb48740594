import LIMITS from '../../config/accountLimits.generated.json';
import { writeAccountValue } from '../../services/accountStorage';
import { fetchProfile } from '../../services/api/profile';
import { reportError } from '../../utils/reportError';
import { ageRefused, selectCurrentYear, selectIsAgeRefused } from '../environment/slice';
import { deleteAccount } from '../privacy/thunks';
import { selectIsInSetup } from '../session/slice';
import type { AppThunk } from '../types';

/** From now on this phone sets up no account, until the child may be old enough. */
export function refuseAge(birthYear: number): AppThunk {
  return async (dispatch, getState, { device }) => {
    const untilYear = Math.max(birthYear + LIMITS.minAge, selectCurrentYear(getState()) + 1);
    await writeAccountValue(device.keyValueStorage, 'ageRefusedUntilYear', untilYear).catch(
      reportError,
    );
    dispatch(ageRefused(untilYear));
  };
}

/** `watchSession` runs this after a refusal, and again until the server has answered. */
export function deleteRefusedAccount(): AppThunk {
  return async (dispatch, getState, { http }) => {
    if (!selectIsAgeRefused(getState()) || !selectIsInSetup(getState())) {
      return;
    }
    // An account that was set up on another phone meanwhile is somebody's, and stays.
    if ((await fetchProfile(http)).birthYear === null) {
      await dispatch(deleteAccount());
    }
  };
}
