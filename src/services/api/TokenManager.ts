import type { AxiosInstance } from 'axios';

import type { SecretStorage, Unsubscribe } from '../../device/types';
import type { Schemas } from '../../types/api';
import { reportError } from '../../utils/reportError';
import { ApiError } from './ApiError';

type Tokens = Schemas['TokenResponse'];

/** Holds the session's tokens in memory and in the keychain. */
export class TokenManager {
  private tokens: Tokens | null = null;
  private pendingRefresh: Promise<void> | null = null;
  private sessionController = new AbortController();
  private readonly expiryListeners = new Set<() => void>();

  constructor(
    private readonly storage: SecretStorage,
    private readonly publicHttp: AxiosInstance,
  ) {}

  /** Resolves to whether the keychain holds a session. */
  async load(): Promise<boolean> {
    const secret = await this.storage.read();
    this.tokens = secret === null ? null : JSON.parse(secret);
    return this.tokens !== null;
  }

  async save({ accessToken, refreshToken }: Tokens): Promise<void> {
    this.tokens = { accessToken, refreshToken };
    await this.storage.write(JSON.stringify(this.tokens));
  }

  /** Forgets the tokens and cancels the session's requests. */
  async clear(): Promise<void> {
    this.tokens = null;
    this.sessionController.abort();
    this.sessionController = new AbortController();
    await this.storage.clear();
  }

  /** Throws when there is no session. */
  getAccessToken(): string {
    return this.requireTokens().accessToken;
  }

  getSessionSignal(): AbortSignal {
    return this.sessionController.signal;
  }

  /** Parallel callers share one request. Only a 401 ends the session; a network error never does. */
  refresh(): Promise<void> {
    this.pendingRefresh ??= this.requestNewTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** Asks the server to revoke the refresh token. Offline, the token expires by itself. */
  revoke(): void {
    if (this.tokens) {
      const { refreshToken } = this.tokens;
      this.publicHttp.post('/auth/logout', { refreshToken }).catch(reportError);
    }
  }

  subscribeToExpiry(listener: () => void): Unsubscribe {
    this.expiryListeners.add(listener);
    return () => this.expiryListeners.delete(listener);
  }

  private requireTokens(): Tokens {
    if (!this.tokens) {
      throw new ApiError('cancelled', 'The request needs a session, and there is none');
    }
    return this.tokens;
  }

  private async requestNewTokens(): Promise<void> {
    const { refreshToken } = this.requireTokens();
    try {
      const response = await this.publicHttp.post<Tokens>(
        '/auth/refresh',
        { refreshToken },
        { signal: this.getSessionSignal() },
      );
      await this.save(response.data);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) {
        await this.clear();
        this.expiryListeners.forEach((listener) => listener());
      }
      throw error;
    }
  }
}
