import { valibotResolver } from '@hookform/resolvers/valibot';
import { type ReactElement, useEffect } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@/api/types';
import { Button, Card } from '@/components';

import { ContactFields } from './ContactFields';
import { ContactPickerButton } from './ContactPickerButton';
import { contactSchema, toContactValues } from './customerSchema';
import { SamePhoneNotice } from './SamePhoneNotice';

interface CustomerQuickAddProps {
  /** The search text, which prefills the name or the phone. */
  query: string;
  /** Receives the phone in E.164. The caller saves the customer, together with the booking. */
  onAdd: (customer: { name: string; phone: string }) => void;
  onSelectExisting: (customer: Customer) => void;
  /** Lets the enclosing screen ask before discarding a half-typed customer. */
  onDirtyChange?: (isDirty: boolean) => void;
}

export function CustomerQuickAdd({
  query,
  onAdd,
  onSelectExisting,
  onDirtyChange,
}: CustomerQuickAddProps): ReactElement {
  const { t } = useTranslation('customers');
  const form = useForm({
    resolver: valibotResolver(contactSchema),
    defaultValues: toContactValues(query),
  });
  const phoneText = useWatch({ control: form.control, name: 'phone' });
  const { isDirty } = form.formState;

  useEffect(() => {
    onDirtyChange?.(isDirty);
    return () => onDirtyChange?.(false);
  }, [isDirty, onDirtyChange]);

  return (
    <FormProvider {...form}>
      <Card>
        <ContactPickerButton
          onPick={({ name, phone }) => form.reset({ name, phone }, { keepDefaultValues: true })}
        />
        <ContactFields />
        <SamePhoneNotice
          phoneText={phoneText}
          actionLabel={t('form.useExisting')}
          onSelect={onSelectExisting}
        />
        <Button label={t('list.add')} onPress={form.handleSubmit((contact) => onAdd(contact))} />
      </Card>
    </FormProvider>
  );
}
