import type { AxiosInstance } from 'axios';

import type { SecretStorage, Unsubscribe } from '../../device/types';
import type { Schemas } from '../../types/api';
import { ApiError } from '../../utils/ApiError';

type Tokens = Schemas['TokenResponse'];

/** The keychain's JSON. */
interface StoredSecret extends Partial<Tokens> {
  refreshTokensToRevoke?: string[];
}

/** Holds the session's tokens in memory and in the keychain. */
export class TokenManager {
  private tokens: Tokens | null = null;
  /** From sessions that ended on this phone and that the server still has to revoke. */
  private refreshTokensToRevoke: string[] = [];
  private pendingRefresh: Promise<void> | null = null;
  private sessionController = new AbortController();
  private readonly expiryListeners = new Set<() => void>();

  constructor(
    private readonly storage: SecretStorage,
    private readonly publicHttp: AxiosInstance,
  ) {}

  /** Resolves to whether the keychain holds a session. */
  async load(): Promise<boolean> {
    const secret: StoredSecret = JSON.parse((await this.storage.read()) ?? '{}');
    const { accessToken, refreshToken, refreshTokensToRevoke = [] } = secret;
    this.tokens = accessToken && refreshToken ? { accessToken, refreshToken } : null;
    this.refreshTokensToRevoke = refreshTokensToRevoke;
    return this.tokens !== null;
  }

  async save({ accessToken, refreshToken }: Tokens): Promise<void> {
    this.tokens = { accessToken, refreshToken };
    await this.writeSecret();
  }

  /** Forgets the tokens and cancels the session's requests. */
  async clear(): Promise<void> {
    this.tokens = null;
    this.sessionController.abort();
    this.sessionController = new AbortController();
    await this.writeSecret();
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

  /** Queues a session, by default the current one, for `sendRevocations`. `clear` stores the queue. */
  queueRevocation(tokens = this.tokens): void {
    if (tokens) {
      this.refreshTokensToRevoke.push(tokens.refreshToken);
    }
  }

  /** A token stays queued, also across restarts, until the server has revoked it. */
  async sendRevocations(): Promise<void> {
    for (const refreshToken of this.refreshTokensToRevoke) {
      await this.publicHttp.post('/auth/logout', { refreshToken });
      this.refreshTokensToRevoke = this.refreshTokensToRevoke.filter(
        (queuedToken) => queuedToken !== refreshToken,
      );
      await this.writeSecret();
    }
  }

  subscribeToExpiry(listener: () => void): Unsubscribe {
    this.expiryListeners.add(listener);
    return () => this.expiryListeners.delete(listener);
  }

  private writeSecret(): Promise<void> {
    const { tokens, refreshTokensToRevoke } = this;
    const secret: StoredSecret = { ...tokens, refreshTokensToRevoke };
    const isEmpty = tokens === null && refreshTokensToRevoke.length === 0;
    return isEmpty ? this.storage.clear() : this.storage.write(JSON.stringify(secret));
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
