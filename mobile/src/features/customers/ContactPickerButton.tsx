import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useToast } from '@/components';
import { useServices } from '@/services';
import { formatPhoneInput, selectBestPhone } from '@/utils/phone';

interface ContactPickerButtonProps {
  onPick: (contact: { name: string; phone: string; email: string | null }) => void;
}

/** Opens the system contact picker and returns the chosen contact as form values. */
export function ContactPickerButton({ onPick }: ContactPickerButtonProps): ReactElement {
  const { t } = useTranslation('customers');
  const { contactPicker } = useServices();
  const showToast = useToast();

  async function pickContact(): Promise<void> {
    try {
      const contact = await contactPicker.pickContact();
      if (contact) {
        const phone = formatPhoneInput(selectBestPhone(contact.phones));
        onPick({ name: contact.name, phone, email: contact.email });
      }
    } catch {
      showToast({ message: t('form.contactError'), tone: 'error' });
    }
  }

  return (
    <Button
      variant="tinted"
      size="small"
      icon="person-circle-outline"
      label={t('form.pickContact')}
      onPress={pickContact}
    />
  );
}
