import type { QueryClient } from '@tanstack/react-query';

import { createApiClient } from '@/api/client';
import { createConnectionStore } from '@/api/connection';
import { createHttpClient } from '@/api/httpClient';
import type { ApiClient } from '@/api/operations';
import { TokenManager } from '@/api/tokenManager';
import type { Services } from '@/services';
import { SessionManager } from '@/session/sessionManager';
import { EncryptedStore } from '@/sync/encryptedStore';
import { Preferences } from '@/sync/preferences';
import { createQueryClient } from '@/sync/queryClient';
import { SyncEngine } from '@/sync/syncEngine';

/** The objects that live as long as the app's process. */
export interface Runtime {
  api: ApiClient;
  preferences: Preferences;
  queryClient: QueryClient;
  services: Services;
  session: SessionManager;
  syncEngine: SyncEngine;
}

export function createRuntime(services: Services): Runtime {
  const queryClient = createQueryClient();
  const connection = createConnectionStore();
  const storage = new EncryptedStore(services);
  const preferences = new Preferences(storage, services.crashReporter);
  const sendRequest = createHttpClient(services, connection);
  const tokens = new TokenManager({
    secretStore: services.secretStore,
    sendRequest,
    onExpired: () => void session.expireSession(),
  });
  const api = createApiClient({
    sendRequest,
    tokens,
    onMembershipLost: () => void session.reloadMeSilently(),
  });
  const syncEngine = new SyncEngine({ api, connection, queryClient, services, storage, tokens });
  const session = new SessionManager({ api, preferences, services, storage, syncEngine, tokens });

  services.network.subscribe((hasNetwork) => connection.setState({ hasNetwork }));
  services.foreground.subscribe((isForeground) => {
    syncEngine.setForeground(isForeground);
    if (isForeground) void session.reloadMeSilently();
  });
  connection.subscribe((state, previousState) => {
    if (state.hasNetwork && !previousState.hasNetwork) void session.reloadMeSilently();
  });

  return { api, preferences, queryClient, services, session, syncEngine };
}
