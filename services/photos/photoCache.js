import { MAX_PHOTO_CACHE_BYTES } from '../../domain/limits.js';
import { StorageError, UserError } from '../errors.js';
import { UNREADABLE } from '../store/encryptedStorage.js';
import { getPhotoKey } from '../store/entries.js';
import { hasUnsentWork } from '../store/visits.js';

// Listing every file is slow, so eviction waits until this share of the budget has been written.
const EVICTION_INTERVAL_RATIO = 0.02;

const compareEvictionOrder = (left, right) =>
  Number(right.size === 'full') - Number(left.size === 'full') ||
  left.modifiedAt - right.modifiedAt;

/**
 * Downloads photos on demand and bounds the space that uploaded photos take. `runExclusive` is
 * shared with the importer, whose new files have no record yet.
 */
export function createPhotoCache({ store, api, photoFiles, runExclusive }) {
  let nextEvictionByteCount = 0;

  const hasRecord = (photo) => Boolean(store.getEntry(getPhotoKey(photo)).record);

  // The files of a damaged visit have no record, but may be the only copies.
  const isStoreIntact = () => !store.getMetadata().notices.includes('unreadableData');

  function isEvictable({ sessionId }) {
    const summary = store.getSummary(sessionId);
    return !summary || !hasUnsentWork(summary);
  }

  async function cacheDownload(photo, size, bytes) {
    try {
      await photoFiles.writePhoto(photo, size, bytes);
    } catch (error) {
      // A full phone can still show the download.
      if (!(error instanceof StorageError)) throw error;
    }
    if (!(await store.runWithVisits([photo.sessionId], () => hasRecord(photo)))) {
      await photoFiles.removePhoto(photo);
      throw new UserError('This photo has been deleted.');
    }
  }

  /** Returns the JPEG from this phone, or else from the server. */
  async function loadPhoto(photo, size) {
    const storedBytes = await photoFiles.readPhoto(photo, size);
    if (storedBytes && storedBytes !== UNREADABLE) return storedBytes;
    const bytes = await api.downloadPhoto(photo.id, size);
    await cacheDownload(photo, size, bytes);
    return bytes;
  }

  async function evictFiles(maxBytes = MAX_PHOTO_CACHE_BYTES) {
    if (photoFiles.getWrittenByteCount() <= nextEvictionByteCount || !isStoreIntact()) return;
    nextEvictionByteCount = photoFiles.getWrittenByteCount() + maxBytes * EVICTION_INTERVAL_RATIO;
    const allFiles = await photoFiles.listFiles();
    await runExclusive(async () => {
      const files = allFiles.filter(isEvictable).sort(compareEvictionOrder);
      let totalBytes = files.reduce((total, file) => total + file.byteCount, 0);
      for (const file of files) {
        if (totalBytes <= maxBytes * (1 - EVICTION_INTERVAL_RATIO)) return;
        await photoFiles.removeFile(file, file.size);
        totalBytes -= file.byteCount;
      }
    });
  }

  /** Removes files that a crash left without a record. Call it before the store changes. */
  async function removeOrphanFiles() {
    if (!isStoreIntact()) return;
    const files = await Promise.all(store.listRecentVisitIds().map(photoFiles.listFiles));
    for (const file of files.flat()) {
      if (!hasRecord(file)) await photoFiles.removeFile(file, file.size);
    }
  }

  return { loadPhoto, evictFiles, removeOrphanFiles };
}
