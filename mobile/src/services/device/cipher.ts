import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Cipher } from '../types';

function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** AES-256-GCM with a random nonce for each encryption. */
export const cipher: Cipher = {
  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },

  async encrypt(plaintext, key) {
    const sealedData = await aesEncryptAsync(
      new TextEncoder().encode(plaintext),
      await AESEncryptionKey.import(key, 'base64'),
    );
    return sealedData.combined('base64');
  },

  async decrypt(ciphertext, key) {
    // On Android, fromCombined throws when given a base64 string.
    const sealedData = AESSealedData.fromCombined(decodeBase64(ciphertext));
    const bytes = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key, 'base64'));
    // Android 9 and earlier return the plaintext followed by `tagSize` zero bytes.
    const plaintextSize = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
    return new TextDecoder().decode(bytes.subarray(0, plaintextSize));
  },
};
