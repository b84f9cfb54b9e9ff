import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { maskMoney } from '@/utils/money';
import { formatPhoneInput, maskPhone } from '@/utils/phone';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  /** Path of a string value in the form. */
  name: FieldPath<Values>;
  /** Reformats the text on every change. */
  mask?: (text: string) => string;
  /** Reformats the text when the field loses focus. */
  formatOnBlur?: (text: string) => string;
}

export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  mask,
  formatOnBlur,
  onBlur,
  ...fieldProps
}: FormFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      error={error?.message}
      onChangeText={(text) => onChange(mask ? mask(text) : text)}
      onBlur={(event) => {
        if (formatOnBlur && value) onChange(formatOnBlur(value));
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}

export function FormEmailField<Values extends FieldValues, Output = Values>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder={t('emailPlaceholder')}
      {...props}
    />
  );
}

export function FormPhoneField<Values extends FieldValues, Output = Values>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      inputMode="tel"
      autoComplete="tel"
      placeholder={t('phonePlaceholder')}
      mask={maskPhone}
      formatOnBlur={formatPhoneInput}
      {...props}
    />
  );
}

export function FormMoneyField<Values extends FieldValues, Output = Values>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      inputMode="decimal"
      prefix={t('currencySymbol')}
      placeholder={t('moneyPlaceholder')}
      selectTextOnFocus
      mask={maskMoney}
      {...props}
    />
  );
}
