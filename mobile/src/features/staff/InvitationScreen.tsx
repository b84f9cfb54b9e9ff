import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, useApi } from '@/api';
import { Button, EmptyState, Screen, useConfirm, useErrorToast, useToast } from '@/components';
import { AccountMenu } from '@/features/auth/AccountMenu';
import { UserNameField } from '@/features/settings/UserNameField';
import { userNameFormSchema } from '@/features/settings/userNameSchema';
import { useSession } from '@/session';

import { ManagerPermissions } from './ManagerPermissions';

/** Asks about the first pending invitation. Declining it shows the next one, or the setup. */
export function InvitationScreen(): ReactElement | null {
  const { me } = useSession();
  const invitation = me?.invitations[0];
  return invitation ? <InvitationForm {...invitation} userName={me.user.name} /> : null;
}

interface InvitationFormProps {
  id: string;
  facilityName: string;
  userName: string;
}

function InvitationForm({ id, facilityName, userName }: InvitationFormProps): ReactElement {
  const { t } = useTranslation(['staff', 'settings']);
  const api = useApi();
  const { reloadMe } = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const form = useForm({
    resolver: valibotResolver(userNameFormSchema),
    defaultValues: { userName },
  });

  const answer = useMutation({
    mutationFn: async (decision: 'accept' | 'decline') => {
      try {
        await api.post(`/invitations/{id}/${decision}`, { path: { id } });
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) throw error;
        showToast({ tone: 'error', message: t('invitation.withdrawn') });
      }
      await reloadMe();
    },
    onError: showError,
  });

  const accept = form.handleSubmit(async (values) => {
    await api
      .patch('/me', { body: { name: values.userName } })
      .then(() => answer.mutate('accept'), showError);
  });

  async function decline(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('invitation.declineTitle'),
      message: t('invitation.declineMessage', { facilityName }),
      confirmLabel: t('invitation.declineConfirm'),
      destructive: true,
    });
    if (isConfirmed) answer.mutate('decline');
  }

  const isBusy = form.formState.isSubmitting || answer.isPending;
  return (
    <Screen
      title={t('invitation.title')}
      navigation="none"
      actions={<AccountMenu />}
      footer={
        <>
          <Button label={t('invitation.accept')} onPress={accept} loading={isBusy} />
          <Button
            variant="text"
            size="small"
            label={t('invitation.decline')}
            onPress={decline}
            disabled={isBusy}
          />
        </>
      }
    >
      <EmptyState
        compact
        illustration="team"
        title={t('invitation.heading', { facilityName })}
        message={t('invitation.message')}
      />
      <FormProvider {...form}>
        <UserNameField hint={t('settings:userNameHint')} />
      </FormProvider>
      <ManagerPermissions />
    </Screen>
  );
}
