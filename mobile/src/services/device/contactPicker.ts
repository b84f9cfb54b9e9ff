import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

import type { ContactPicker } from '../types';

const FIELDS = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.EMAILS] as const;

export const contactPicker: ContactPicker = {
  async pickContact() {
    // The picker returns only an id; reading its fields needs the permission.
    const permission = await requestPermissionsAsync();
    if (!permission.granted) throw new Error('The contacts permission is denied');

    const contact = await Contact.presentPicker();
    if (!contact) return null;

    const { fullName, phones, emails } = await contact.getDetails(FIELDS);
    return {
      name: fullName ?? '',
      phones: phones.flatMap((phone) => phone.number ?? []),
      email: emails[0]?.address ?? null,
    };
  },
};
