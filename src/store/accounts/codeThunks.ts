import LIMITS from '../../config/accountLimits.generated.json';
import {
  readAccountValue,
  writeAccountValue,
  type CodePurpose,
  type CodeRequest,
} from '../../services/accountStorage';
import { requestResetCode } from '../../services/api/auth';
import { postEmailCode, requestEmailCode } from '../../services/api/profile';
import { normaliseEmail } from '../../utils/accountRules';
import { reportError } from '../../utils/reportError';
import { storeUserFrom } from '../session/profileThunks';
import type { AppThunk } from '../types';

const CODE_LIFETIME_MS = LIMITS.codeLifetimeMinutes * 60_000;

/** Lets the member return to the code after Back or a restart, without using another one. */
export function rememberCodeRequest(
  purpose: CodePurpose,
  email: string,
): AppThunk<Promise<CodeRequest>> {
  return async (_dispatch, _getState, { device }) => {
    const request = { purpose, email: normaliseEmail(email), sentAt: Date.now() };
    await writeAccountValue(device.keyValueStorage, 'lastCodeRequest', request).catch(reportError);
    return request;
  };
}

export function forgetCodeRequest(): AppThunk {
  return (_dispatch, _getState, { device }) =>
    writeAccountValue(device.keyValueStorage, 'lastCodeRequest', null).catch(reportError);
}

/** Resolves to the last request for `purpose`, while its code can still be valid. */
export function getOpenCodeRequest(purpose: CodePurpose): AppThunk<Promise<CodeRequest | null>> {
  return async (_dispatch, _getState, { device }) => {
    const request = await readAccountValue(device.keyValueStorage, 'lastCodeRequest');
    const isOpen = request?.purpose === purpose && Date.now() < request.sentAt + CODE_LIFETIME_MS;
    return isOpen ? request : null;
  };
}

export function requestNewCode(
  purpose: CodePurpose,
  email: string,
): AppThunk<Promise<CodeRequest>> {
  return async (dispatch, _getState, { http, publicHttp }) => {
    if (purpose === 'resetPassword') {
      await requestResetCode(publicHttp, email);
    } else {
      await requestEmailCode(http, email);
    }
    return dispatch(rememberCodeRequest(purpose, email));
  };
}

/** Requests a code, unless this phone has an open request for the same address. */
export function ensureCodeRequested(
  purpose: CodePurpose,
  email: string,
): AppThunk<Promise<CodeRequest>> {
  return async (dispatch) => {
    const request = await dispatch(getOpenCodeRequest(purpose));
    return request?.email === normaliseEmail(email)
      ? request
      : dispatch(requestNewCode(purpose, email));
  };
}

/** Makes `email` the account's confirmed address. */
export function confirmEmail(email: string, code: string): AppThunk {
  return async (dispatch, _getState, { http }) => {
    await dispatch(storeUserFrom(() => postEmailCode(http, { email, code })));
    await dispatch(forgetCodeRequest());
  };
}
