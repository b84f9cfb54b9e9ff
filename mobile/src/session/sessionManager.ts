import { jwtDecode } from 'jwt-decode';
import { createStore } from 'zustand';

import { ApiError } from '@/api/errors';
import type { ApiClient } from '@/api/operations';
import type { TokenManager } from '@/api/tokenManager';
import type { Me } from '@/api/types';
import type { Services } from '@/services/types';
import type { EncryptedStore, StoredValue } from '@/sync/encryptedStore';
import type { Preferences } from '@/sync/preferences';
import type { SyncEngine } from '@/sync/syncEngine';
import { Mutex } from '@/utils/mutex';

/** Also records whose queue and cache are on disk. */
const STORED_ACCOUNT: StoredValue = { name: 'account', formatVersion: 1 };

export interface SessionState {
  status: 'restoring' | 'restoreFailed' | 'signedOut' | 'signedIn';
  /** Null while signed out, and after signing in until `/me` has been loaded. */
  me: Me | null;
  /** True when the server, not the user, ended the last session. */
  wasExpired: boolean;
}

interface SessionManagerOptions {
  api: ApiClient;
  preferences: Preferences;
  services: Services;
  storage: EncryptedStore;
  syncEngine: SyncEngine;
  tokens: TokenManager;
}

/** Decides who is signed in, and when the data on the device is loaded or erased. */
export class SessionManager {
  readonly state = createStore<SessionState>(() => ({
    status: 'restoring',
    me: null,
    wasExpired: false,
  }));

  /** Orders the transitions that touch storage. */
  private readonly transitionMutex = new Mutex();
  /** Orders `/me` requests, so that an older response never replaces a newer one. */
  private readonly reloadMutex = new Mutex();
  /** The owner of the data on disk. It outlives an expired sign-in. */
  private storedAccount: Me | null = null;
  /** Changes when a session ends, to discard the responses that belong to it. */
  private generation = 0;
  private deviceToken: string | undefined;

  constructor(private readonly options: SessionManagerOptions) {}

  /** Opens the stored session without waiting for the network. Never rejects. */
  restoreSession = async (): Promise<void> => {
    const { preferences, services, storage, syncEngine, tokens } = this.options;
    try {
      await this.transitionMutex.runExclusive(async () => {
        const hasToken = await tokens.restoreTokens();
        const me = await storage.readValue<Me>(STORED_ACCOUNT);
        this.storedAccount = me;
        await preferences.loadValues();
        if (hasToken && me?.membership) await syncEngine.start();
        this.state.setState(hasToken ? { status: 'signedIn', me } : { status: 'signedOut' });
      });
      services.fileSharer.deleteSharedFiles();
    } catch (error) {
      services.crashReporter.reportError(error);
      if (this.state.getState().status === 'restoring') {
        this.state.setState({ status: 'restoreFailed' });
      }
    }
    await this.reloadMeSilently();
  };

  requestCode = async (email: string): Promise<void> => {
    await this.options.api.post('/auth/request-code', { body: { email } });
  };

  verifyCode = async (email: string, code: string): Promise<void> => {
    const tokenPair = await this.options.api.post('/auth/verify', { body: { email, code } });
    await this.transitionMutex.runExclusive(async () => {
      // Erased before the tokens are saved, so one user's queue is never sent as another user.
      const userId = jwtDecode(tokenPair.accessToken).sub;
      if (this.storedAccount && this.storedAccount.user.id !== userId) await this.eraseData();
      await this.options.tokens.saveTokens(tokenPair);
    });
    // The code is used up, so a failure from here on must not return to the code screen.
    const { generation } = this;
    await this.reloadMeSilently();
    if (generation === this.generation) this.state.setState({ status: 'signedIn' });
  };

  /** Loads `/me`. When it brings a new facility, that facility is synced before this resolves. */
  reloadMe = (): Promise<void> =>
    this.reloadMutex.runExclusive(async () => {
      const { api, syncEngine } = this.options;
      const { generation } = this;
      const me = await api.get('/me');
      await this.transitionMutex.runExclusive(async () => {
        if (generation === this.generation) await this.storeAccount(me);
      });
      if (me.membership && !syncEngine.cache.getFacilityConfig()) await syncEngine.syncNow();
      if (generation === this.generation) {
        this.state.setState({ status: 'signedIn', me, wasExpired: false });
      }
    });

  /** `reloadMe` for background use: a failure leaves the stored account in use. */
  reloadMeSilently = async (): Promise<void> => {
    if (!this.options.tokens.getRefreshToken()) return;
    await this.reloadMe().catch((error: unknown) => {
      if (!(error instanceof ApiError)) this.options.services.crashReporter.reportError(error);
    });
  };

  registerDeviceToken = async (token: string, platform: 'android' | 'ios'): Promise<void> => {
    this.deviceToken = token;
    await this.options.api.put('/me/device-token', { body: { token, platform } });
  };

  /** Erases the device's data, unsent bookings included. Works offline. */
  signOut = async (): Promise<void> => {
    const { api, tokens } = this.options;
    const refreshToken = tokens.getRefreshToken();
    if (refreshToken) {
      const body = { refreshToken, deviceToken: this.deviceToken };
      // When the server cannot be told, the deleted refresh token expires on its own.
      api.post('/auth/sign-out', { body }).catch(() => undefined);
    }
    await this.endSession({ wasExpired: false }, () => this.eraseData());
  };

  /** Returns to sign-in and keeps the queue and the cache on disk for the same user. */
  expireSession = (): Promise<void> =>
    this.endSession({ wasExpired: true }, () => this.options.syncEngine.stop());

  private async endSession(
    { wasExpired }: Pick<SessionState, 'wasExpired'>,
    releaseData: () => Promise<void>,
  ): Promise<void> {
    this.generation++;
    await this.transitionMutex.runExclusive(async () => {
      this.state.setState({ status: 'signedOut', me: null, wasExpired });
      await this.options.tokens.clearTokens();
      await releaseData();
    });
  }

  private async storeAccount(me: Me): Promise<void> {
    const { storage, syncEngine } = this.options;
    const storedFacilityId = this.storedAccount?.membership?.facilityId;
    if (storedFacilityId && storedFacilityId !== me.membership?.facilityId) {
      // Unmounts the member routes before their data goes.
      this.state.setState({ me: me.membership ? null : me });
      await this.eraseData();
    }
    await storage.writeValue(STORED_ACCOUNT, me);
    this.storedAccount = me;
    if (me.membership) await syncEngine.start();
  }

  private async eraseData(): Promise<void> {
    const { preferences, services, storage, syncEngine } = this.options;
    await syncEngine.stop();
    await storage.eraseAll();
    this.storedAccount = null;
    await preferences.loadValues();
    await services.systemNotifications.clearAll();
    services.fileSharer.deleteSharedFiles();
    // Also without `deviceToken`: an earlier launch may have registered this device.
    services.pushGateway.unregister().catch(() => undefined);
    this.deviceToken = undefined;
  }
}
