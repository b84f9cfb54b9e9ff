import { useState } from 'react';

interface RefreshControlState {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Returns pull-to-refresh props whose spinner shows until `refresh` settles. */
export function useRefreshControl(refresh: (() => unknown) | undefined): RefreshControlState {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    // A failed refresh keeps the current data; the connection banner or error state reports it.
    void Promise.allSettled([refresh?.()]).then(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
