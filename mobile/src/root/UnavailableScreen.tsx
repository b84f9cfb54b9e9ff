import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorState, ListSkeleton, Screen } from '@/components';
import { useSignOut } from '@/features/auth/useSignOut';
import { useSession, useSessionManager } from '@/session';
import { useConnectionStatus } from '@/sync';

/** Shown when the user is signed in but the device holds no data and none could be loaded. */
export function UnavailableScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'auth']);
  const { status } = useSession();
  const { restoreSession, reloadMeSilently } = useSessionManager();
  const signOut = useSignOut();
  const connection = useConnectionStatus();
  const { mutate: loadAccount, isSuccess: isFinished } = useMutation({
    mutationFn: status === 'restoreFailed' ? restoreSession : reloadMeSilently,
  });

  useEffect(() => loadAccount(), [loadAccount]);

  return (
    <Screen
      title={t('unavailable.screenTitle')}
      navigation="none"
      footer={
        isFinished && <Button variant="text" label={t('auth:signOut.action')} onPress={signOut} />
      }
    >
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
