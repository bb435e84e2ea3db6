import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';

// The highest cost that takes under a second in an interpreter such as Hermes.
const SCRYPT_PARAMETERS = { N: 2 ** 11, r: 8, p: 1, dkLen: 32 };
const SALT_LENGTH = 16;

const hashPassword = async (password, { salt, parameters }) =>
  bytesToHex(await scryptAsync(password, salt, parameters));

/** Returns a value for secure storage that can check the password without a connection. */
export async function createPasswordVerifier(device, password) {
  const salt = bytesToHex(device.getRandomBytes(SALT_LENGTH));
  const settings = { salt, parameters: SCRYPT_PARAMETERS };
  return { ...settings, hash: await hashPassword(password, settings) };
}

export const verifyPassword = async (verifier, password) =>
  (await hashPassword(password, verifier)) === verifier.hash;
