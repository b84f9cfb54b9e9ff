import { valibotResolver } from '@hookform/resolvers/valibot';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applyFieldErrors, getErrorMessage } from '@/api';
import type { Customer } from '@/api/types';
import {
  Button,
  Field,
  FormEmailField,
  FormTextField,
  MultiChipGroup,
  Screen,
  useDiscardGuard,
  useGoBack,
  useToast,
} from '@/components';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { useCourts } from '@/features/courts/useCourts';
import { useCustomer } from '@/sync';
import { listCourtSports, toSportOption } from '@/utils/sports';

import { ContactFields } from './ContactFields';
import { ContactPickerButton } from './ContactPickerButton';
import { type CustomerFields, customerSchema, toCustomerFormValues } from './customerSchema';
import { RemovedCustomerScreen } from './RemovedCustomerScreen';
import { SamePhoneNotice } from './SamePhoneNotice';
import { useSaveCustomer } from './useSaveCustomer';

const TEXT_FIELD_NAMES = ['name', 'phone', 'email', 'preferredTimes', 'notes'] as const;

interface CustomerFormProps {
  customer?: Customer;
  query?: string;
}

function CustomerForm({ customer, query = '' }: CustomerFormProps): ReactElement {
  const { t } = useTranslation('customers');
  const courts = useCourts();
  const goBack = useGoBack();
  const showToast = useToast();
  const saveCustomer = useSaveCustomer(customer?.id);
  const form = useForm({
    resolver: valibotResolver(customerSchema),
    defaultValues: toCustomerFormValues(customer, query),
  });
  const { control } = form;
  const { dirtyFields, isDirty, isSubmitting } = form.formState;
  const phoneText = useWatch({ control, name: 'phone' });
  const preferredSports = useController({ control, name: 'preferredSports' }).field;
  const allowExit = useDiscardGuard(isDirty);
  const sports = listCourtSports([...courts, { sports: customer?.preferredSports ?? [] }]);

  function replaceWithDetail({ id }: Customer): void {
    allowExit();
    router.replace({ pathname: '/customers/[id]', params: { id } });
  }

  async function submitForm(fields: CustomerFields): Promise<void> {
    try {
      const changedNames = Object.keys(dirtyFields);
      const savedCustomer = await saveCustomer.mutateAsync({ fields, changedNames });
      showToast({ message: t('form.saved') });
      allowExit();
      if (customer) goBack();
      else replaceWithDetail(savedCustomer);
    } catch (error) {
      if (!applyFieldErrors(error, form.setError, TEXT_FIELD_NAMES)) {
        showToast({ message: getErrorMessage(error), tone: 'error' });
      }
    }
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={customer ? t('form.editTitle') : t('form.newTitle')}
        navigation="close"
        banner={<ConnectionBanner />}
        footer={
          <Button
            label={t('form.save')}
            loading={isSubmitting}
            onPress={form.handleSubmit(submitForm)}
          />
        }
      >
        {!customer && (
          <ContactPickerButton
            onPick={({ name, phone, email }) =>
              form.reset(
                { ...form.getValues(), name, phone, email: email ?? '' },
                { keepDefaultValues: true },
              )
            }
          />
        )}
        <ContactFields />
        {(!customer || dirtyFields.phone) && !saveCustomer.isPending && !saveCustomer.isSuccess && (
          <SamePhoneNotice
            phoneText={phoneText}
            excludedCustomerId={customer?.id}
            actionLabel={t('form.openExisting')}
            onSelect={replaceWithDetail}
          />
        )}
        <FormEmailField
          control={control}
          name="email"
          label={t('form.email')}
          placeholder={t('form.emailPlaceholder')}
        />
        {sports.length > 0 && (
          <Field label={t('form.preferredSports')}>
            <MultiChipGroup
              aria-label={t('form.preferredSports')}
              options={sports.map(toSportOption)}
              values={preferredSports.value}
              onChange={preferredSports.onChange}
            />
          </Field>
        )}
        <FormTextField
          control={control}
          name="preferredTimes"
          label={t('form.preferredTimes')}
          placeholder={t('form.preferredTimesPlaceholder')}
        />
        <FormTextField
          multiline
          control={control}
          name="notes"
          label={t('form.notes')}
          placeholder={t('form.notesPlaceholder')}
        />
      </Screen>
    </FormProvider>
  );
}

export function NewCustomerScreen(): ReactElement {
  const { query } = useLocalSearchParams<{ query?: string }>();
  return <CustomerForm query={query} />;
}

export function EditCustomerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const customer = useCustomer(id);
  return customer ? <CustomerForm customer={customer} /> : <RemovedCustomerScreen />;
}
