import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, ListSkeleton, Screen } from '@/components';
import { useSession, useSessionManager } from '@/session';
import { useConnectionStatus } from '@/sync';

/** Shown when the user is signed in but the device holds no data and none could be loaded. */
export function UnavailableScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { status } = useSession();
  const { restoreSession, reloadMeSilently } = useSessionManager();
  const connection = useConnectionStatus();
  const { mutate: loadAccount, isSuccess: isFinished } = useMutation({
    mutationFn: status === 'restoreFailed' ? restoreSession : reloadMeSilently,
  });

  useEffect(() => loadAccount(), [loadAccount]);

  return (
    <Screen title={t('unavailable.screenTitle')} navigation="none">
      {isFinished ? (
        <ErrorState
          offline={!connection.isOnline}
          title={t('unavailable.title')}
          message={t(
            connection.status === 'offline' ? 'unavailable.offlineMessage' : 'unavailable.message',
          )}
          onRetry={() => loadAccount()}
        />
      ) : (
        <ListSkeleton />
      )}
    </Screen>
  );
}
