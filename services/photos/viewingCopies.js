import pLimit from 'p-limit';

const MAX_IDLE_COPIES = 120;
const MAX_CONCURRENT_LOADS = 6;

const getCopyPath = ({ id }, size) => `viewing/${id}.${size}.jpg`;

/** Decrypted temporary files for image views, counted by reference and bounded in number. */
export function createViewingCopies({ device, loadPhoto }) {
  /** Maps a path to `{photo, userCount, uri, uriPromise}`, least recently used first. */
  const copies = new Map();
  const runLimited = pLimit(MAX_CONCURRENT_LOADS);

  async function removeCopies(paths) {
    paths.forEach((path) => copies.delete(path));
    await Promise.all(paths.map((path) => device.temporaryFiles.removePath(path)));
  }

  const listPaths = (predicate) => [...copies.keys()].filter((path) => predicate(copies.get(path)));

  async function writeCopy(path, copy, size) {
    // The view scrolled away while this load waited for its turn.
    if (copy.userCount === 0) {
      copies.delete(path);
      return null;
    }
    try {
      const bytes = await loadPhoto(copy.photo, size);
      await removeCopies(
        listPaths(({ userCount, uri }) => uri && userCount === 0).slice(0, -MAX_IDLE_COPIES),
      );
      copy.uri = await device.temporaryFiles.writeFile(path, bytes);
      // The photo was deleted, or the account closed, during the load.
      if (!copies.has(path)) await removeCopies([path]);
      return copy.uri;
    } catch (error) {
      copies.delete(path);
      throw error;
    }
  }

  /** Returns `{uriPromise, release}`. The URI stays valid until `release` is called. */
  function acquireCopy(photo, size) {
    const path = getCopyPath(photo, size);
    const copy = copies.get(path) ?? { photo, userCount: 0 };
    copy.userCount += 1;
    copies.delete(path);
    copies.set(path, copy);
    copy.uriPromise ??= runLimited(writeCopy, path, copy, size);
    return {
      uriPromise: copy.uriPromise,
      release() {
        copy.userCount -= 1;
      },
    };
  }

  return {
    acquireCopy,
    findUri: (photo, size) => copies.get(getCopyPath(photo, size))?.uri,
    removeMatching: (predicate) => removeCopies(listPaths(({ photo }) => predicate(photo))),
  };
}
