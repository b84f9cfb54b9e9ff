import type { SecretStore } from '@/services/types';
import { Mutex } from '@/utils/mutex';

import { ApiError, hasErrorCode } from './errors';
import type { SendRequest } from './httpClient';
import type { TokenPair } from './types';

const REFRESH_TOKEN_KEY = 'quadrario.refreshToken';

interface TokenManagerOptions {
  secretStore: SecretStore;
  sendRequest: SendRequest;
  /** Called when the server refuses the refresh token. A network failure is not a refusal. */
  onExpired(): void;
}

/** Holds the access token in memory and the refresh token in the secret store. */
export class TokenManager {
  private accessToken: string | null = null;
  private refreshToken: string | null = null;
  private pendingRefresh: Promise<string> | null = null;
  private readonly storageMutex = new Mutex();

  constructor(private readonly options: TokenManagerOptions) {}

  /** Loads the stored refresh token and returns whether there is one. */
  async restoreTokens(): Promise<boolean> {
    this.refreshToken = await this.options.secretStore.getSecret(REFRESH_TOKEN_KEY);
    return this.refreshToken !== null;
  }

  getRefreshToken(): string | null {
    return this.refreshToken;
  }

  /**
   * The first use of a new access token may invalidate the previous refresh token, so the new
   * refresh token is stored before that access token becomes available.
   */
  async saveTokens({ accessToken, refreshToken }: TokenPair): Promise<void> {
    this.refreshToken = refreshToken;
    await this.storageMutex.runExclusive(() =>
      this.options.secretStore.setSecret(REFRESH_TOKEN_KEY, refreshToken),
    );
    if (this.refreshToken === refreshToken) this.accessToken = accessToken;
  }

  async clearTokens(): Promise<void> {
    this.accessToken = null;
    this.refreshToken = null;
    this.pendingRefresh = null;
    await this.storageMutex.runExclusive(() =>
      this.options.secretStore.deleteSecret(REFRESH_TOKEN_KEY),
    );
  }

  /** Returns an access token other than `rejectedToken`. Concurrent callers share one refresh. */
  async getAccessToken(rejectedToken?: string): Promise<string> {
    if (this.accessToken && this.accessToken !== rejectedToken) return this.accessToken;
    const refresh = (this.pendingRefresh ??= this.refreshTokens());
    try {
      return await refresh;
    } finally {
      if (this.pendingRefresh === refresh) this.pendingRefresh = null;
    }
  }

  private async refreshTokens(): Promise<string> {
    const { refreshToken } = this;
    if (!refreshToken) throw new ApiError('unauthenticated');

    let tokens: TokenPair;
    try {
      tokens = (await this.options.sendRequest({
        method: 'post',
        pathTemplate: '/auth/refresh',
        body: { refreshToken },
      })) as TokenPair;
    } catch (error) {
      const isExpired = hasErrorCode(error, 'unauthenticated');
      if (isExpired && this.refreshToken === refreshToken) this.options.onExpired();
      throw error;
    }

    // The user signed out while the request was in flight.
    if (this.refreshToken !== refreshToken) throw new ApiError('unauthenticated');
    await this.saveTokens(tokens);
    return tokens.accessToken;
  }
}
