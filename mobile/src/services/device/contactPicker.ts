// `Contact.presentPicker` returns only an id, which iOS cannot read when the user has limited the
// app's access to other contacts. The legacy picker returns the fields, with no permission on iOS.
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ContactPicker } from '../types';

export const contactPicker: ContactPicker = {
  async pickContact() {
    if (Platform.OS === 'android') {
      const permission = await requestPermissionsAsync();
      if (!permission.granted) throw new Error('The contacts permission is denied');
    }

    const contact = await presentContactPickerAsync();
    if (!contact) return null;

    // On iOS the picker copies the contact's photo into the app's cache directory.
    for (const photo of [contact.image, contact.rawImage]) {
      if (photo?.uri?.startsWith('file:')) new File(photo.uri).delete();
    }

    return {
      name: contact.name ?? '',
      phones: contact.phoneNumbers?.flatMap((phone) => phone.number ?? []) ?? [],
      email: contact.emails?.[0]?.email ?? null,
    };
  },
};
