import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api';
import { Button, EmptyState, Screen, useErrorToast, useToast } from '@/components';
import { useSession } from '@/session';
import { formatDate, toLocalDate } from '@/utils/time';

/** The facility's own zone was erased from the phone with the rest of its data. */
const DISPLAY_TIMEZONE = 'America/Sao_Paulo';

export function DeletionPendingScreen(): ReactElement | null {
  const { t } = useTranslation(['privacy', 'auth']);
  const api = useApi();
  const { me, reloadMe, signOut } = useSession();
  const showToast = useToast();
  const showError = useErrorToast();
  const cancellation = useMutation({
    mutationFn: async () => {
      await api.delete('/me/deletion');
      await reloadMe();
    },
    onSuccess: () => showToast({ message: t('pending.cancelled') }),
    onError: showError,
  });

  if (!me?.deletionRequest) return null;
  const { facilityName, purgeAt } = me.deletionRequest;

  return (
    <Screen
      title={t('pending.title')}
      navigation="none"
      footer={
        <>
          <Button
            label={t('pending.cancel')}
            loading={cancellation.isPending}
            onPress={() => cancellation.mutate()}
          />
          <Button variant="neutral" label={t('auth:signOut.action')} onPress={signOut} />
        </>
      }
    >
      <EmptyState
        illustration="calendar"
        title={t('pending.heading')}
        message={t('pending.message', {
          facilityName,
          date: formatDate(toLocalDate(purgeAt, DISPLAY_TIMEZONE)),
        })}
      />
    </Screen>
  );
}
