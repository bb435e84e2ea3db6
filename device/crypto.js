import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';

export { randomUUID as createId } from 'expo-crypto';

const NONCE_AND_TAG_LENGTH = 28;

export const getRandomBytes = (length) => getRandomValues(new Uint8Array(length));

/** AES-256-GCM. Every argument must be a Uint8Array: expo-crypto reads a string as base64. */
export async function createCipher(keyHex) {
  const key = await AESEncryptionKey.import(keyHex, 'hex');
  return {
    async encrypt(bytes, additionalData) {
      const sealedData = await aesEncryptAsync(bytes, key, { additionalData });
      return sealedData.combined();
    },
    async decrypt(bytes, additionalData) {
      const sealedData = AESSealedData.fromCombined(bytes);
      const plaintext = await aesDecryptAsync(sealedData, key, { additionalData });
      // Android 9 and older return the plaintext with trailing zero bytes.
      return plaintext.slice(0, bytes.length - NONCE_AND_TAG_LENGTH);
    },
  };
}
