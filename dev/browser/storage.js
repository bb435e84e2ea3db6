import {
  createStore,
  del,
  delMany,
  get,
  getMany,
  keys,
  promisifyRequest,
  set,
  setMany,
} from 'idb-keyval';

const isInside = (path, directory) =>
  directory === '' || path === directory || path.startsWith(`${directory}/`);

/** The phone's key-value storage, secrets and documents directory, on IndexedDB. */
export function createPersistentStores() {
  const valueStore = createStore('skinloupe-values', 'values');
  const secretStore = createStore('skinloupe-secrets', 'secrets');
  const fileStore = createStore('skinloupe-files', 'files');
  const getDirectoryRange = (directory) =>
    IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);

  return {
    storage: {
      getValues: async (names) => (await getMany(names, valueStore)).map((value) => value ?? null),
      setValues: (pairs) => setMany(pairs, valueStore),
      removeValues: (names) => delMany(names, valueStore),
      listKeys: () => keys(valueStore),
    },
    secrets: {
      getSecret: async (name) => (await get(name, secretStore)) ?? null,
      setSecret: (name, value) => set(name, value, secretStore),
      removeSecret: (name) => del(name, secretStore),
    },
    files: {
      readFile: async (path) => (await get(path, fileStore))?.bytes ?? null,
      writeFile: (path, bytes) => set(path, { path, bytes, modifiedAt: Date.now() }, fileStore),
      removePath: (path) => delMany([path, getDirectoryRange(path)], fileStore),
      async listFiles(directory) {
        const range = getDirectoryRange(directory);
        const files = await fileStore('readonly', (store) => promisifyRequest(store.getAll(range)));
        return files.map((file) => ({
          path: file.path.slice(directory.length + 1),
          byteCount: file.bytes.length,
          modifiedAt: file.modifiedAt,
        }));
      },
    },
  };
}

const MIME_TYPES = { jpg: 'image/jpeg', pdf: 'application/pdf' };

/** The phone's cache directory, as object URLs. */
export function createTemporaryFiles() {
  const urisByPath = new Map();

  function storeBlob(path, chunks) {
    const type = MIME_TYPES[path.split('.').at(-1)];
    urisByPath.set(path, URL.createObjectURL(new Blob(chunks, { type })));
    return urisByPath.get(path);
  }

  return {
    writeFile: async (path, bytes) => storeBlob(path, [bytes]),
    async downloadFile(url, path, { headers, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
      const chunks = [];
      let byteCount = 0;
      const write = (chunk) => {
        chunks.push(chunk);
        byteCount += chunk.length;
        onProgress(byteCount);
      };
      await response.body.pipeTo(new WritableStream({ write }));
      return storeBlob(path, chunks);
    },
    async removePath(directory) {
      for (const [path, uri] of urisByPath) {
        if (!isInside(path, directory)) continue;
        URL.revokeObjectURL(uri);
        urisByPath.delete(path);
      }
    },
  };
}
