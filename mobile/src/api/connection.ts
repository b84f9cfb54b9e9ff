import { createStore, type StoreApi } from 'zustand';

export interface ConnectionState {
  hasNetwork: boolean;
  /** False from a request that got no usable response until the next one that does. */
  isServerReachable: boolean;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export type ConnectionStatus = 'online' | 'offline' | 'unreachable';

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({ hasNetwork: true, isServerReachable: true }));
}

export function getConnectionStatus(state: ConnectionState): ConnectionStatus {
  if (!state.hasNetwork) return 'offline';
  return state.isServerReachable ? 'online' : 'unreachable';
}
