import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { createMemoryFileArea } from './memoryFiles.js';

/** What survives a restart of the app. */
export const createDisk = () => ({
  values: new Map(),
  secrets: new Map(),
  files: new Map(),
  temporaryFiles: new Map(),
});

function assertBytes(...values) {
  if (!values.every(ArrayBuffer.isView)) throw new TypeError('AES input must be a Uint8Array');
}

/** Real AES-256-GCM in expo-crypto's layout of nonce, ciphertext and tag. It refuses strings. */
async function createCipher(keyHex) {
  const key = Buffer.from(keyHex, 'hex');
  return {
    async encrypt(bytes, additionalData) {
      assertBytes(bytes, additionalData);
      const nonce = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
      return Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
    },
    async decrypt(bytes, additionalData) {
      assertBytes(bytes, additionalData);
      const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, 12));
      decipher.setAAD(additionalData).setAuthTag(bytes.subarray(-16));
      return Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]);
    },
  };
}

/**
 * A device over `disk`. `beforeWrite(byteCount)` runs before each single write, and can throw to
 * simulate a crash or full storage. `device.events` emits 'appState' and 'network'.
 */
export function createMemoryDevice({ disk, beforeWrite = () => {}, ...overrides }) {
  const events = new EventEmitter();

  function writeItem(map, key, value) {
    beforeWrite(value?.length ?? 0);
    if (value === undefined) map.delete(key);
    else map.set(key, value);
  }

  const createSubscriber = (eventName) => (listener) => {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  };

  return {
    events,
    storage: {
      getValues: async (keys) => keys.map((key) => disk.values.get(key) ?? null),
      setValues: async (pairs) =>
        pairs.forEach(([key, value]) => writeItem(disk.values, key, value)),
      removeValues: async (keys) => keys.forEach((key) => writeItem(disk.values, key)),
      listKeys: async () => [...disk.values.keys()],
    },
    secrets: {
      getSecret: async (name) => disk.secrets.get(name) ?? null,
      setSecret: async (name, value) => writeItem(disk.secrets, name, value),
      removeSecret: async (name) => writeItem(disk.secrets, name),
    },
    files: createMemoryFileArea(disk.files, beforeWrite),
    temporaryFiles: createMemoryFileArea(disk.temporaryFiles, beforeWrite),
    consumeFile: async (uri) => disk.temporaryFiles.get(uri),
    discardFile: async (uri) => disk.temporaryFiles.delete(uri),
    clearLibraryCaches: async () => {},
    images: {
      // Image processing is covered in the browser, so each rendition here is the source itself.
      async renderJpegs(uri, planRenditions) {
        const size = { width: 30, height: 40 };
        return planRenditions(size).map(() => ({ uri, ...size }));
      },
    },
    createId: randomUUID,
    createCipher,
    getRandomBytes: (length) => Uint8Array.from(randomBytes(length)),
    createUploadPart: ({ name, type, bytes }) => new File([bytes], name, { type }),
    fetch: (url, options) => fetch(url, options),
    getTime: () => Date.now(),
    getRegion: () => 'US',
    subscribeToAppState: createSubscriber('appState'),
    subscribeToNetwork: createSubscriber('network'),
    ...overrides,
  };
}
