import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { ApiContext } from '@/api/client';
import { ServicesContext } from '@/services';
import { SessionContext } from '@/session/useSession';
import { SyncContext } from '@/sync/context';
import { PreferencesContext } from '@/sync/preferences';

import type { Runtime } from './runtime';

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={runtime.services}>
      <ApiContext value={runtime.api}>
        <QueryClientProvider client={runtime.queryClient}>
          <SyncContext value={runtime.syncEngine}>
            <PreferencesContext value={runtime.preferences}>
              <SessionContext value={runtime.session}>{children}</SessionContext>
            </PreferencesContext>
          </SyncContext>
        </QueryClientProvider>
      </ApiContext>
    </ServicesContext>
  );
}
