import {
  fetchIdentityProviders,
  requestCode,
  requestSession,
  type SessionRequests,
} from '../../services/api/auth';
import { writeDisclaimerAcceptance } from '../../services/disclaimerStorage';
import type { Schemas } from '../../types/api';
import { selectTimeZone } from '../environment/slice';
import { startSession } from '../session/thunks';
import type { AppThunk, RootState } from '../types';

export type ProviderName = Schemas['IdentityProvider'];
export type Credentials = Schemas['LoginRequest'];

/** Welcome requires the disclaimer, and the sign-in screen repeats it. */
function selectNewAccountFields(state: RootState): { disclaimerAccepted: true; timeZone: string } {
  return { disclaimerAccepted: true, timeZone: selectTimeZone(state) };
}

function signInAt<Path extends keyof SessionRequests>(
  path: Path,
  body: SessionRequests[Path],
): AppThunk {
  return async (dispatch, _getState, { publicHttp }) =>
    dispatch(startSession(await requestSession(publicHttp, path, body)));
}

export function acceptDisclaimer(): AppThunk {
  return (_dispatch, _getState, { device }) => writeDisclaimerAcceptance(device.keyValueStorage);
}

export function signUp(credentials: Credentials): AppThunk {
  return (dispatch, getState) =>
    dispatch(signInAt('/auth/signup', { ...credentials, ...selectNewAccountFields(getState()) }));
}

export function signIn(credentials: Credentials): AppThunk {
  return signInAt('/auth/login', credentials);
}

export function requestResetCode(email: string): AppThunk {
  return (_dispatch, _getState, { publicHttp }) => requestCode(publicHttp, email);
}

export function resetPassword(request: Schemas['CodeVerificationRequest']): AppThunk {
  return signInAt('/auth/code/verify', request);
}

/** Resolves to the providers that both this build and the server are configured for. */
export function listIdentityProviders(): AppThunk<Promise<ProviderName[]>> {
  return async (_dispatch, _getState, { device, publicHttp }) =>
    (await fetchIdentityProviders(publicHttp)).filter((name) => device.identityProviders[name]);
}

/** Resolves without signing in when the member cancels the provider's sheet. */
export function signInWithProvider(name: ProviderName): AppThunk {
  return async (dispatch, getState, { device }) => {
    const credential = await device.identityProviders[name]?.signIn();
    if (credential) {
      const body = { ...credential, ...selectNewAccountFields(getState()) };
      await dispatch(signInAt(`/auth/${name}`, body));
    }
  };
}
