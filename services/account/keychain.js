import { bytesToHex } from '@noble/hashes/utils.js';
import { eraseAccountStorage } from '../store/encryptedStorage.js';

const CREDENTIALS_NAME = 'skinloupe.v1.credentials';
const INSTALL_MARKER_KEY = 'skinloupe.installed';
const KEY_LENGTH = 32;

const getKeyName = (userId) => `skinloupe.v1.key.${userId}`;

/**
 * The secrets on this phone: one encryption key for each account, and the credentials of the
 * account that is signed in, as `{user, token, passwordVerifier, lock}`.
 */
export function createKeychain(device) {
  const { secrets, storage } = device;
  let credentials = null;

  async function removeCredentials() {
    await secrets.removeSecret(CREDENTIALS_NAME);
    credentials = null;
  }

  /** The key goes first, so that whatever a crash leaves behind cannot be read. */
  async function eraseAccount(userId) {
    await secrets.removeSecret(getKeyName(userId));
    await eraseAccountStorage(device, userId);
  }

  /** Discards credentials that outlived their data: iOS keeps secrets across a reinstall. */
  async function loadCredentials() {
    credentials = JSON.parse(await secrets.getSecret(CREDENTIALS_NAME));
    if (!credentials) return null;
    const [installMarker] = await storage.getValues([INSTALL_MARKER_KEY]);
    if (installMarker && (await secrets.getSecret(getKeyName(credentials.user.id)))) {
      return credentials;
    }
    if (installMarker) await eraseAccountStorage(device, credentials.user.id);
    await removeCredentials();
    return null;
  }

  async function saveCredentials(newCredentials) {
    await secrets.setSecret(CREDENTIALS_NAME, JSON.stringify(newCredentials));
    credentials = newCredentials;
  }

  /** Creates the key only if it is absent. A read error propagates and never replaces it. */
  async function ensureKey(userId) {
    await storage.setValues([[INSTALL_MARKER_KEY, 'true']]);
    if (await secrets.getSecret(getKeyName(userId))) return;
    await eraseAccountStorage(device, userId);
    await secrets.setSecret(getKeyName(userId), bytesToHex(device.getRandomBytes(KEY_LENGTH)));
  }

  return {
    getCredentials: () => credentials,
    loadCredentials,
    saveCredentials,
    removeCredentials,
    ensureKey,
    loadCipher: async (userId) => device.createCipher(await secrets.getSecret(getKeyName(userId))),
    eraseAccount,
  };
}
