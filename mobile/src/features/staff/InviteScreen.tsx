import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applyFieldErrors, createId, getErrorMessage, useApi } from '@/api';
import { Button, FormEmailField, Screen, useDiscardGuard, useGoBack, useToast } from '@/components';
import { emailFormSchema } from '@/features/auth/emailSchema';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { useWrite } from '@/sync';

import { ManagerPermissions } from './ManagerPermissions';

export function InviteScreen(): ReactElement {
  const { t } = useTranslation('staff');
  const api = useApi();
  const showToast = useToast();
  const goBack = useGoBack();
  const form = useForm({
    resolver: valibotResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const allowExit = useDiscardGuard(form.formState.isDirty);
  // Each attempt has its own id, because the address may have been corrected in between.
  // The server refuses a second invitation to one address.
  const invitation = useWrite({
    mutationFn: (email: string) => api.post('/staff/invites', { body: { id: createId(), email } }),
  });

  const submit = form.handleSubmit(async ({ email }) => {
    try {
      await invitation.mutateAsync(email);
      showToast({ message: t('invite.sent', { email }) });
      allowExit();
      goBack();
    } catch (error) {
      if (!applyFieldErrors(error, form.setError, ['email']))
        form.setError('email', { message: getErrorMessage(error) });
    }
  });

  return (
    <Screen
      title={t('invite.title')}
      navigation="close"
      banner={<ConnectionBanner />}
      footer={
        <Button label={t('invite.submit')} onPress={submit} loading={form.formState.isSubmitting} />
      }
    >
      <FormEmailField
        control={form.control}
        name="email"
        label={t('invite.email')}
        hint={t('invite.hint')}
        placeholder={t('invite.placeholder')}
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <ManagerPermissions />
    </Screen>
  );
}
