import type { IdentityCredential } from '../../device/types';
import { readAccountValue, writeAccountValue } from '../../services/accountStorage';
import {
  fetchIdentityProviders,
  requestSession,
  type SessionRequests,
} from '../../services/api/auth';
import { readRetainedAccount, type RetainedAccount } from '../../services/localSession';
import type { AddressClaim, Schemas } from '../../types/api';
import { getErrorCode } from '../../utils/ApiError';
import { reportError } from '../../utils/reportError';
import { selectTimeZone } from '../environment/slice';
import { selectSessionStatus } from '../session/slice';
import { startSession } from '../session/thunks';
import type { AppThunk, RootState } from '../types';
import { forgetCodeRequest, rememberCodeRequest } from './codeThunks';
import {
  accountSwitchChanged,
  selectAccountSwitch,
  selectIsSigningIn,
  selectUnprovenIdentity,
  signingInChanged,
  unprovenIdentityChanged,
  type ProviderName,
} from './slice';

export type Credentials = Schemas['LoginRequest'];

export interface PasswordReset {
  email: string;
  code: string;
  newPassword: string;
}

/** Welcome requires the disclaimer, and the sign-in screen repeats it. */
function selectNewAccountFields(state: RootState): { disclaimerAccepted: true; timeZone: string } {
  return { disclaimerAccepted: true, timeZone: selectTimeZone(state) };
}

/** Every way to sign in runs through this, because two at once would mix two accounts' data. */
function runExclusively(signInThunk: AppThunk): AppThunk {
  return async (dispatch, getState) => {
    if (selectIsSigningIn(getState()) || selectSessionStatus(getState()) === 'signedIn') {
      return;
    }
    dispatch(signingInChanged(true));
    try {
      await dispatch(signInThunk);
    } finally {
      dispatch(signingInChanged(false));
    }
  };
}

function signInAt<Path extends keyof SessionRequests>(
  path: Path,
  body: SessionRequests[Path],
): AppThunk {
  return async (dispatch, _getState, { device, publicHttp }) => {
    const session = await requestSession(publicHttp, path, body);
    const previousAccount = await readRetainedAccount(device);
    if (previousAccount?.unsentCount && previousAccount.id !== session.user.id) {
      dispatch(accountSwitchChanged({ session, previousAccount }));
    } else {
      await dispatch(startSession(session));
    }
  };
}

export function confirmAccountSwitch(): AppThunk {
  return runExclusively(async (dispatch, getState) => {
    const accountSwitch = selectAccountSwitch(getState());
    if (accountSwitch) {
      await dispatch(startSession(accountSwitch.session));
    }
  });
}

export function cancelAccountSwitch(): AppThunk<void> {
  return (dispatch, getState, { tokens }) => {
    tokens.queueRevocation(selectAccountSwitch(getState())?.session ?? null);
    tokens.sendRevocations().catch(reportError);
    dispatch(accountSwitchChanged(null));
  };
}

/** Resolves to the account whose session expired on this phone, if any. */
export function getRetainedAccount(): AppThunk<Promise<RetainedAccount | null>> {
  return (_dispatch, _getState, { device }) => readRetainedAccount(device);
}

export function acceptDisclaimer(): AppThunk {
  return (_dispatch, _getState, { device }) =>
    writeAccountValue(device.keyValueStorage, 'disclaimerAccepted', true);
}

export function signUp(credentials: Credentials): AppThunk {
  return runExclusively(async (dispatch, getState) => {
    const body = { ...credentials, ...selectNewAccountFields(getState()) };
    await dispatch(signInAt('/auth/signup', body));
    await dispatch(rememberCodeRequest('confirmEmail', credentials.email));
  });
}

export function signIn(credentials: Credentials): AppThunk {
  return runExclusively(signInAt('/auth/login', credentials));
}

export function resetPassword(reset: PasswordReset, claim: AddressClaim = {}): AppThunk {
  return runExclusively(async (dispatch, getState) => {
    const body = { ...reset, ...claim, timeZone: selectTimeZone(getState()) };
    try {
      await dispatch(signInAt('/auth/code/verify', body));
    } catch (error) {
      if (getErrorCode(error) !== 'code_expired') {
        throw error;
      }
      // An earlier request may have spent the code and set the password, but lost its response.
      const credentials = { email: reset.email, password: reset.newPassword };
      await dispatch(signInAt('/auth/login', credentials)).catch((loginError: unknown) => {
        throw getErrorCode(loginError) === 'invalid_credentials' ? error : loginError;
      });
    }
    await dispatch(forgetCodeRequest());
  });
}

/** Resolves to the providers that both this build and the server are configured for. */
export function listIdentityProviders(): AppThunk<Promise<ProviderName[]>> {
  return async (_dispatch, _getState, { device, publicHttp }) =>
    (await fetchIdentityProviders(publicHttp)).filter((name) => device.identityProviders[name]);
}

/** Resolves to null when the member cancels the provider's sheet. */
function requestCredential(provider: ProviderName): AppThunk<Promise<IdentityCredential | null>> {
  return async (_dispatch, _getState, { device: { identityProviders, keyValueStorage } }) => {
    const credential = (await identityProviders[provider]?.signIn()) ?? null;
    if (provider !== 'apple' || credential === null) {
      return credential;
    }
    const givenName =
      credential.givenName ?? (await readAccountValue(keyValueStorage, 'appleGivenName'));
    await writeAccountValue(keyValueStorage, 'appleGivenName', givenName).catch(reportError);
    return { ...credential, givenName };
  };
}

export function signInWithProvider(provider: ProviderName): AppThunk {
  return runExclusively(async (dispatch, getState) => {
    const credential = await dispatch(requestCredential(provider));
    if (credential === null) {
      return;
    }
    try {
      const body = { ...credential, ...selectNewAccountFields(getState()) };
      await dispatch(signInAt(`/auth/${provider}`, body));
    } catch (error) {
      if (getErrorCode(error) !== 'ownership_proof_required') {
        throw error;
      }
      dispatch(unprovenIdentityChanged({ provider, credential }));
    }
  });
}

/** Repeats the sign-in of the unproven identity with the member's answer. */
export function claimProviderAddress(claim: AddressClaim): AppThunk {
  return runExclusively(async (dispatch, getState) => {
    const identity = selectUnprovenIdentity(getState());
    // Apple's authorisation code works once, so its sheet opens again.
    const credential =
      identity?.provider === 'apple'
        ? await dispatch(requestCredential('apple'))
        : identity?.credential;
    if (identity && credential) {
      const body = { ...credential, ...claim, ...selectNewAccountFields(getState()) };
      await dispatch(signInAt(`/auth/${identity.provider}`, body));
    }
  });
}
