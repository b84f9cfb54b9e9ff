import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applyFieldErrors, getErrorMessage, hasErrorCode, useApi } from '@/api';
import type { Booking } from '@/api/types';
import {
  Button,
  FormTextField,
  Screen,
  useDiscardGuard,
  useDisclosure,
  useGoBack,
  useToast,
} from '@/components';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { useServices } from '@/services';
import { useFacilityConfig, useWrite } from '@/sync';
import { pickChangedFields } from '@/utils/changedFields';
import { getBusinessDate } from '@/utils/openingHours';

import { fetchUpcomingBookings, findDisplacedBookings } from './displacedBookings';
import { DisplacedBookingsSheet } from './DisplacedBookingsSheet';
import { FacilityFields } from './FacilityFields';
import { facilitySettingsSchema, toSettingsValues, type FacilitySettings } from './facilityForm';
import { toOpeningHours } from './weeklyHours';

export function FacilitySettingsScreen(): ReactElement {
  const { t } = useTranslation(['facility', 'common']);
  const api = useApi();
  const { clock } = useServices();
  const { facility } = useFacilityConfig();
  const showToast = useToast();
  const goBack = useGoBack();
  const displacedSheet = useDisclosure();
  const [displacedBookings, setDisplacedBookings] = useState<Booking[]>([]);
  const [initialValues] = useState(() => toSettingsValues(facility));
  const form = useForm({
    resolver: valibotResolver(facilitySettingsSchema),
    defaultValues: initialValues,
  });
  const allowExit = useDiscardGuard(form.formState.isDirty);
  const update = useWrite({
    mutationFn: (body: Partial<FacilitySettings>) => api.patch('/facility', { body }),
    getChanges: (updatedFacility) => ({ facility: updatedFacility }),
  });

  async function findBookingsDisplacedBy({
    openingHours,
  }: Partial<FacilitySettings>): Promise<Booking[]> {
    if (!openingHours) return [];
    const now = clock.now();
    const bookings = await fetchUpcomingBookings(api, getBusinessDate(facility, now));
    return findDisplacedBookings(bookings, facility, { ...facility, openingHours }, now);
  }

  async function saveSettings(
    settings: FacilitySettings,
    isDisplacementAccepted: boolean,
  ): Promise<void> {
    const initialSettings = {
      ...initialValues,
      openingHours: toOpeningHours(initialValues.openingHours),
      pixKey: initialValues.pixKey || null,
    };
    const changes = pickChangedFields(initialSettings, settings);
    try {
      const bookings = isDisplacementAccepted ? [] : await findBookingsDisplacedBy(changes);
      if (bookings.length > 0) {
        setDisplacedBookings(bookings);
        displacedSheet.open();
        return;
      }
      await update.mutateAsync(changes);
      showToast({ message: t('settings.saved') });
      allowExit();
      goBack();
    } catch (error) {
      const message = getErrorMessage(error);
      if (hasErrorCode(error, 'timezone_locked')) form.setError('timezone', { message });
      applyFieldErrors(error, form.setError, ['name', 'city', 'openingHours', 'pixKey']);
      showToast({ tone: 'error', message });
    }
  }

  function submit(isDisplacementAccepted: boolean): Promise<unknown> {
    displacedSheet.close();
    return form.handleSubmit(
      (settings) => saveSettings(settings, isDisplacementAccepted),
      () => showToast({ tone: 'error', message: t('reviewFields') }),
    )();
  }

  return (
    <Screen
      title={t('settings.title')}
      banner={<ConnectionBanner />}
      footer={
        <Button
          label={t('common:save')}
          onPress={() => submit(false)}
          loading={form.formState.isSubmitting}
        />
      }
    >
      <FormProvider {...form}>
        <FacilityFields />
      </FormProvider>
      <FormTextField
        control={form.control}
        name="pixKey"
        label={t('pixKey')}
        placeholder={t('pixKeyPlaceholder')}
        hint={t('pixKeyHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <DisplacedBookingsSheet
        isOpen={displacedSheet.isOpen}
        bookings={displacedBookings}
        onClose={displacedSheet.close}
        onConfirm={() => submit(true)}
      />
    </Screen>
  );
}
