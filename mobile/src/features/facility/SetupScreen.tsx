import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applyFieldErrors, createId, useApi, useCreateResource } from '@/api';
import { Banner, Button, HeroCard, Screen, Text, useErrorToast, useToast } from '@/components';
import { AccountMenu } from '@/features/auth/AccountMenu';
import { UserNameField } from '@/features/settings/UserNameField';
import { useSession } from '@/session';

import { FacilityFields } from './FacilityFields';
import { DEFAULT_FACILITY_VALUES, setupSchema } from './facilityForm';

export function SetupScreen(): ReactElement {
  const { t } = useTranslation('facility');
  const api = useApi();
  const { me, reloadMe } = useSession();
  const showToast = useToast();
  const showError = useErrorToast();
  const [facilityId] = useState(createId);
  const createResource = useCreateResource();
  const form = useForm({
    resolver: valibotResolver(setupSchema),
    defaultValues: { ...DEFAULT_FACILITY_VALUES, userName: me?.user.name ?? '' },
  });

  const submit = form.handleSubmit(
    async ({ userName, ...facility }) => {
      try {
        await api.patch('/me', { body: { name: userName } });
        await createResource({
          id: facilityId,
          create: () => api.post('/facility', { body: { id: facilityId, ...facility } }),
          reconcile: () => api.patch('/facility', { body: facility }),
        });
        await reloadMe();
        router.push('/courts');
        router.push('/courts/new');
      } catch (error) {
        applyFieldErrors(error, form.setError, ['name', 'city', 'openingHours']);
        showError(error);
      }
    },
    () => showToast({ tone: 'error', message: t('reviewFields') }),
  );

  /** A pending invitation makes the route guard leave this screen. */
  async function checkInvitations(): Promise<void> {
    try {
      const { invitations } = await api.get('/me');
      if (invitations.length > 0) await reloadMe();
      else showToast({ tone: 'error', message: t('setup.noInvitation') });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Screen
      title={t('setup.title')}
      navigation="none"
      actions={<AccountMenu />}
      footer={
        <Button label={t('setup.submit')} onPress={submit} loading={form.formState.isSubmitting} />
      }
    >
      <HeroCard>
        <Text variant="title" color="textInverse" role="heading">
          {t('setup.heading')}
        </Text>
        <Text color="textInverseMuted">{t('setup.intro')}</Text>
      </HeroCard>
      <Banner
        tone="neutral"
        icon="people-outline"
        message={t('setup.invitedQuestion', { email: me?.user.email ?? '' })}
        action={{ label: t('setup.checkInvitations'), onPress: checkInvitations }}
      />
      <FormProvider {...form}>
        <UserNameField onSubmitEditing={() => form.setFocus('name')} />
        <FacilityFields />
      </FormProvider>
    </Screen>
  );
}
