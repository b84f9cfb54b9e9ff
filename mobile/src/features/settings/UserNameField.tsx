import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components';

interface UserNameFieldProps {
  hint?: string;
  onSubmitEditing?: () => void;
}

/** Edits the `userName` value of the enclosing `FormProvider`. */
export function UserNameField(props: UserNameFieldProps): ReactElement {
  const { t } = useTranslation('settings');
  const { control } = useFormContext<{ userName: string }>();
  return (
    <FormTextField
      {...props}
      control={control}
      name="userName"
      label={t('userName')}
      placeholder={t('userNamePlaceholder')}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}
