import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { contactPicker } from './contactPicker';

jest.mock('expo-contacts/legacy', () => ({
  presentContactPickerAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ delete: jest.fn() })) }));

function pickContact(contact: object | null, { granted = true } = {}) {
  (requestPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
  (presentContactPickerAsync as jest.Mock).mockResolvedValue(contact);
  return contactPicker.pickContact();
}

it('returns the name, the phones and the first e-mail address', async () => {
  const contact = await pickContact({
    name: 'Helena Duarte',
    phoneNumbers: [{ number: '(13) 99712-3344' }, {}],
    emails: [{ email: 'helena@example.com' }, { email: 'other@example.com' }],
  });

  expect(contact).toEqual({
    name: 'Helena Duarte',
    phones: ['(13) 99712-3344'],
    email: 'helena@example.com',
  });
});

it('returns empty values for the fields that a contact lacks', async () => {
  expect(await pickContact({})).toEqual({ name: '', phones: [], email: null });
});

it('returns null when the user cancels', async () => {
  expect(await pickContact(null)).toBeNull();
});

it('deletes the cached copy of the photo', async () => {
  await pickContact({ image: { uri: 'file:///cache/Contacts/1.png' } });

  expect(File).toHaveBeenCalledWith('file:///cache/Contacts/1.png');
  expect(jest.mocked(File).mock.results[0]?.value.delete).toHaveBeenCalled();
});

it('requests no permission on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await pickContact({});

  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

it('rejects on Android when the permission is denied', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await expect(pickContact({}, { granted: false })).rejects.toThrow('permission is denied');
});
