import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api';
import {
  Avatar,
  Badge,
  Button,
  Column,
  ListGroup,
  ListRow,
  Screen,
  Section,
  useDiscardGuard,
  useErrorToast,
  useGoBack,
  useToast,
} from '@/components';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { useSession } from '@/session';

import { UserNameField } from './UserNameField';
import { userNameFormSchema } from './userNameSchema';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const api = useApi();
  const { me, isOwner, reloadMe } = useSession();
  const showToast = useToast();
  const showError = useErrorToast();
  const goBack = useGoBack();
  const { name = '', email = '' } = me?.user ?? {};
  const form = useForm({
    resolver: valibotResolver(userNameFormSchema),
    defaultValues: { userName: name },
  });
  const allowExit = useDiscardGuard(form.formState.isDirty);

  const submit = form.handleSubmit(async ({ userName }) => {
    try {
      await api.patch('/me', { body: { name: userName } });
      await reloadMe();
      showToast({ message: t('profile.saved') });
      allowExit();
      goBack();
    } catch (error) {
      showError(error);
    }
  });

  return (
    <Screen
      title={t('profile.title')}
      banner={<ConnectionBanner />}
      footer={
        <Button label={t('common:save')} onPress={submit} loading={form.formState.isSubmitting} />
      }
    >
      <Column gap="sm" align="center">
        <Avatar name={name || email} size={72} />
        <Badge label={t(isOwner ? 'roles.owner' : 'roles.manager')} />
      </Column>
      <FormProvider {...form}>
        <UserNameField hint={t('userNameHint')} onSubmitEditing={() => submit()} />
      </FormProvider>
      <Section title={t('profile.email')}>
        <ListGroup>
          <ListRow icon="mail-outline" title={email} />
        </ListGroup>
      </Section>
    </Screen>
  );
}
