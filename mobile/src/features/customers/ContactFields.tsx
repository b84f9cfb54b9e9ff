import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPhoneField, FormTextField } from '@/components';

import type { ContactValues } from './customerSchema';

/** The name and phone fields of the enclosing FormProvider. */
export function ContactFields(): ReactElement {
  const { t } = useTranslation('customers');
  const { control, setFocus } = useFormContext<ContactValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormPhoneField control={control} name="phone" label={t('form.phone')} />
    </>
  );
}
