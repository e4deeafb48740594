import type { AxiosInstance } from 'axios';

import type { Schemas, Session } from '../../types/api';

/** The request body of each route that answers with a session. */
export interface SessionRequests {
  '/auth/signup': Schemas['SignupRequest'];
  '/auth/login': Schemas['LoginRequest'];
  '/auth/code/verify': Schemas['CodeVerificationRequest'];
  '/auth/apple': Schemas['AppleSignInRequest'];
  '/auth/google': Schemas['IdentitySignInRequest'];
}

export async function requestSession<Path extends keyof SessionRequests>(
  publicHttp: AxiosInstance,
  path: Path,
  body: SessionRequests[Path],
): Promise<Session> {
  return (await publicHttp.post<Session>(path, body)).data;
}

export async function requestResetCode(publicHttp: AxiosInstance, email: string): Promise<void> {
  await publicHttp.post('/auth/code', { email } satisfies Schemas['CodeRequest']);
}

export async function fetchIdentityProviders(
  publicHttp: AxiosInstance,
): Promise<Schemas['IdentityProvider'][]> {
  return (await publicHttp.get<Schemas['ProvidersResponse']>('/auth/providers')).data.providers;
}

export async function fetchIsAccountDeleted(
  publicHttp: AxiosInstance,
  userId: string,
): Promise<boolean> {
  const body: Schemas['AccountStatusRequest'] = { userId };
  const response = await publicHttp.post<Schemas['AccountStatusResponse']>(
    '/auth/account-status',
    body,
  );
  return response.data.isDeleted;
}
