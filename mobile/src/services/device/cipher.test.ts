import { aesDecryptAsync } from 'expo-crypto';

import { cipher } from './cipher';

jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: jest.fn() },
  AESSealedData: {
    fromCombined: (bytes: Uint8Array) => ({ combinedSize: bytes.length, ivSize: 12, tagSize: 16 }),
  },
  aesDecryptAsync: jest.fn(),
}));

it.each([
  ['exactly the plaintext', 0],
  ['the zero padding of Android 9 and earlier', 16],
])('decrypts when the platform returns %s', async (_description, paddingSize) => {
  const plaintext = Buffer.from('{"name":"João"}');
  const ciphertext = Buffer.alloc(12 + plaintext.length + 16).toString('base64');
  const output = new Uint8Array(plaintext.length + paddingSize);
  output.set(plaintext);
  (aesDecryptAsync as jest.Mock).mockResolvedValueOnce(output);

  expect(await cipher.decrypt(ciphertext, 'key')).toBe('{"name":"João"}');
});
