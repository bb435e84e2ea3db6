import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_VERSION = 1;
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;
const HEADER_LENGTH = 1 + NONCE_LENGTH;

/**
 * Encrypts as key version, nonce, ciphertext, tag. `context` is authenticated data that names
 * where the value belongs, so a value moved to another row or path fails to decrypt.
 */
export function createCipher(dataKeyHex) {
  const deriveKey = (purpose) =>
    Buffer.from(hkdfSync('sha256', Buffer.from(dataKeyHex, 'hex'), '', purpose, 32));
  const encryptionKey = deriveKey('encryption');
  const hashKey = deriveKey('hash');

  function encrypt(plaintext, context) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv(ALGORITHM, encryptionKey, nonce).setAAD(Buffer.from(context));
    const ciphertextParts = [cipher.update(plaintext), cipher.final()];
    return Buffer.concat([Buffer.of(KEY_VERSION), nonce, ...ciphertextParts, cipher.getAuthTag()]);
  }

  function decrypt(encrypted, context) {
    if (encrypted[0] !== KEY_VERSION) {
      throw new Error(`Cannot decrypt ${context}: unknown key version ${encrypted[0]}`);
    }
    try {
      const nonce = encrypted.subarray(1, HEADER_LENGTH);
      const decipher = createDecipheriv(ALGORITHM, encryptionKey, nonce, {
        authTagLength: TAG_LENGTH,
      });
      decipher.setAAD(Buffer.from(context)).setAuthTag(encrypted.subarray(-TAG_LENGTH));
      const plaintext = decipher.update(encrypted.subarray(HEADER_LENGTH, -TAG_LENGTH));
      decipher.final();
      return plaintext;
    } catch (cause) {
      throw new Error(`Cannot decrypt ${context}: wrong DATA_KEY or altered data`, { cause });
    }
  }

  /** Keyed, so that a copy of the database alone cannot confirm a guessed address or code. */
  const hashSecret = (text) => createHmac('sha256', hashKey).update(text).digest();

  return { encrypt, decrypt, hashSecret };
}
