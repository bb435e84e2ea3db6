import { fromByteArray, toByteArray } from 'base64-js';
import { StorageError, UserError } from '../errors.js';

const FORMAT_VERSION = 1;

export const UNREADABLE = Symbol('unreadable');

const getKeyPrefix = (userId) => `skinloupe.${userId}.`;
const getDirectory = (userId) => `accounts/${userId}`;
const encodeText = (text) => new TextEncoder().encode(text);

async function listAccountKeys(device, userId) {
  const keys = await device.storage.listKeys();
  return keys.filter((key) => key.startsWith(getKeyPrefix(userId)));
}

export async function eraseAccountStorage(device, userId) {
  await device.storage.removeValues(await listAccountKeys(device, userId));
  await device.files.removePath(getDirectory(userId));
}

/**
 * One account's values and files, encrypted with its key. The name or path is authenticated data,
 * so content moved elsewhere fails to decrypt. A value is stored as `<version>:<base64>`.
 */
export function createEncryptedStorage({ device, userId, cipher }) {
  const keyPrefix = getKeyPrefix(userId);
  const getFilePath = (path) => `${getDirectory(userId)}/v${FORMAT_VERSION}/${path}`;
  let isClosed = false;

  async function runWrite(write) {
    if (isClosed) throw new Error(`The storage of user ${userId} is closed`);
    try {
      await write();
    } catch (cause) {
      throw new StorageError(cause);
    }
  }

  async function encodeValue([name, value]) {
    const bytes = await cipher.encrypt(encodeText(JSON.stringify(value)), encodeText(name));
    return [keyPrefix + name, `${FORMAT_VERSION}:${fromByteArray(bytes)}`];
  }

  async function decodeValue(name, text) {
    const [version, base64] = text.split(':');
    if (Number(version) > FORMAT_VERSION) {
      throw new UserError('This data was saved by a newer Skinloupe. Update the app to open it.');
    }
    try {
      const bytes = await cipher.decrypt(toByteArray(base64), encodeText(name));
      return JSON.parse(new TextDecoder().decode(bytes));
    } catch {
      await runWrite(() => device.storage.setValues([[`${keyPrefix}unreadable.${name}`, text]]));
      return UNREADABLE;
    }
  }

  return {
    /** Returns null for an absent value. A damaged one is copied aside and reads as UNREADABLE. */
    async readValues(names) {
      const texts = await device.storage.getValues(names.map((name) => keyPrefix + name));
      return Promise.all(
        texts.map((text, index) => (text === null ? null : decodeValue(names[index], text))),
      );
    },

    /** Writes `[name, value]` pairs. Each write is atomic, but the batch is not. */
    async writeValues(pairs) {
      if (pairs.length === 0) return;
      const encodedPairs = await Promise.all(pairs.map(encodeValue));
      await runWrite(() => device.storage.setValues(encodedPairs));
    },

    async listNames() {
      const keys = await listAccountKeys(device, userId);
      return keys.map((key) => key.slice(keyPrefix.length));
    },

    /** Returns null for an absent file, and UNREADABLE for a damaged one. */
    async readFile(path) {
      const bytes = await device.files.readFile(getFilePath(path));
      return bytes && cipher.decrypt(bytes, encodeText(path)).catch(() => UNREADABLE);
    },

    async writeFile(path, bytes) {
      const encryptedBytes = await cipher.encrypt(bytes, encodeText(path));
      await runWrite(() => device.files.writeFile(getFilePath(path), encryptedBytes));
    },

    removePath: (path) => device.files.removePath(getFilePath(path)),
    listFiles: (path) => device.files.listFiles(getFilePath(path)),

    /** Refuses later writes, so that a late reply cannot recreate data after sign-out. */
    close() {
      isClosed = true;
    },
  };
}
