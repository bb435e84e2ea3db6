import { PHOTO_SIZES } from '../../domain/photos.js';

const ROOT_DIRECTORY = 'photos';

const getVisitDirectory = (sessionId) => `${ROOT_DIRECTORY}/${sessionId}`;
const getPhotoPath = ({ id, sessionId }, size) => `${getVisitDirectory(sessionId)}/${id}.${size}`;

/** The encrypted photo files on this phone, addressed by `{id, sessionId}` and size. */
export function createPhotoFiles(storage) {
  let writtenByteCount = 0;

  /** Lists `{sessionId, id, size, byteCount, modifiedAt}` for one visit, or for all. */
  async function listFiles(visitId) {
    const directory = visitId ? getVisitDirectory(visitId) : ROOT_DIRECTORY;
    const files = await storage.listFiles(directory);
    return files.map(({ path, byteCount, modifiedAt }) => {
      const [, sessionId, id, size] = `${directory}/${path}`.match(/\/(.+)\/([^.]*)\.(.+)/);
      return { sessionId, id, size, byteCount, modifiedAt };
    });
  }

  async function writePhoto(photo, size, bytes) {
    await storage.writeFile(getPhotoPath(photo, size), bytes);
    writtenByteCount += bytes.length;
  }

  const removeFile = (photo, size) => storage.removePath(getPhotoPath(photo, size));

  return {
    listFiles,
    readPhoto: (photo, size) => storage.readFile(getPhotoPath(photo, size)),
    writePhoto,
    removeFile,
    removePhoto: (photo) =>
      Promise.all(Object.keys(PHOTO_SIZES).map((size) => removeFile(photo, size))),
    removeVisit: (sessionId) => storage.removePath(getVisitDirectory(sessionId)),
    getWrittenByteCount: () => writtenByteCount,
  };
}
