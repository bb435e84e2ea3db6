import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

// Where Expo's libraries leave copies of photos and reports.
const LIBRARY_CACHE_DIRECTORIES = ['Camera', 'ImagePicker', 'ImageManipulator', 'Print'];
const TEMPORARY_DIRECTORY = 'temporary';

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

async function removeUri(uri) {
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
}

/** Listing is synchronous, so this yields between directories to keep touches responsive. */
async function listFilesRecursively(directory, pathPrefix = '') {
  const files = [];
  for (const item of directory.exists ? directory.list() : []) {
    const path = pathPrefix + item.name;
    if (item instanceof Directory) {
      await yieldToEventLoop();
      files.push(...(await listFilesRecursively(item, `${path}/`)));
    } else {
      files.push({ path, byteCount: item.size, modifiedAt: item.lastModified });
    }
  }
  return files;
}

/** Takes relative paths only, because an update moves the app's container on iOS. */
function createFileArea(getUri) {
  function prepareFile(path) {
    const file = new File(getUri(path));
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    async readFile(path) {
      const file = new File(getUri(path));
      return file.exists ? file.bytes() : null;
    },

    /** Writes are not atomic, so the bytes are moved into place once complete. Returns the URI. */
    async writeFile(path, bytes) {
      const partialFile = new File(Paths.cache, TEMPORARY_DIRECTORY, `${randomUUID()}.partial`);
      partialFile.create({ intermediates: true });
      partialFile.write(bytes);
      const file = prepareFile(path);
      await partialFile.move(file, { overwrite: true });
      return file.uri;
    },

    async downloadFile(url, path, { headers, signal, onProgress }) {
      const file = await File.downloadFileAsync(url, prepareFile(path), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return file.uri;
    },

    removePath: (path) => removeUri(getUri(path)),
    listFiles: (path) => listFilesRecursively(new Directory(getUri(path))),
  };
}

export const files = createFileArea((path) => Paths.join(Paths.document, path));

export const temporaryFiles = createFileArea((path) =>
  Paths.join(Paths.cache, TEMPORARY_DIRECTORY, path),
);

export const discardFile = removeUri;

/** Reads a file that a library produced, then deletes it. */
export async function consumeFile(uri) {
  const bytes = await new File(uri).bytes();
  await removeUri(uri);
  return bytes;
}

export async function clearLibraryCaches() {
  for (const name of LIBRARY_CACHE_DIRECTORIES) await removeUri(Paths.join(Paths.cache, name));
}
