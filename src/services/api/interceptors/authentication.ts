import { isAxiosError, type AxiosInstance } from 'axios';

import type { TokenManager } from '../TokenManager';

/**
 * Sends the access token, replays a request once after a 401, and cancels requests when the
 * session ends, so that a late response cannot write a former member's data.
 */
export function addAuthentication(
  http: AxiosInstance,
  replayClient: AxiosInstance,
  tokens: TokenManager,
): void {
  http.interceptors.request.use((request) => {
    request.headers.setAuthorization(`Bearer ${tokens.getAccessToken()}`);
    request.signal = tokens.getSessionSignal();
    return request;
  });

  http.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401 || !error.config) {
      throw error;
    }
    const request = error.config;
    const isTokenCurrent = request.headers.Authorization === `Bearer ${tokens.getAccessToken()}`;
    if (isTokenCurrent) {
      await tokens.refresh();
    }
    request.headers.setAuthorization(`Bearer ${tokens.getAccessToken()}`);
    return replayClient.request(request);
  });
}
