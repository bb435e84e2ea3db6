import pLimit from 'p-limit';
import { createApi } from './api.js';
import { createDocuments } from './documents/documents.js';
import { createPhotoCache } from './photos/photoCache.js';
import { createPhotoEditor } from './photos/photoEditor.js';
import { createPhotoFiles } from './photos/photoFiles.js';
import { createPhotoImport } from './photos/photoImport.js';
import { createViewingCopies } from './photos/viewingCopies.js';
import { createRecordService } from './records.js';
import { createReportSender } from './reportSender.js';
import { createSharing } from './sharing.js';
import { createEncryptedStorage } from './store/encryptedStorage.js';
import { createKey } from './store/entries.js';
import { openStore } from './store/store.js';
import { adoptServerRecord } from './sync/adoption.js';
import { createScheduler } from './sync/scheduler.js';
import { createSync } from './sync/sync.js';

/** Opens the services of one account. Nothing in a workspace is shared with another account. */
export async function openWorkspace({ device, user, cipher, getToken }) {
  const api = createApi({ device, getToken });
  const storage = createEncryptedStorage({ device, userId: user.id, cipher });
  const photoFiles = createPhotoFiles(storage);
  const store = await openStore({ storage, removeFiles });
  if (!store.getProfile()) adoptServerRecord(store, createKey('profile', user.id), user);

  const core = { device, api, store, photoFiles, runExclusive: pLimit(1) };
  const sync = createSync(core);
  const scheduler = createScheduler({ ...core, sync, runPass: runBackgroundPass });
  const records = createRecordService({ ...core, userId: user.id, onEdit: scheduler.handleEdit });
  const sharing = createSharing(core);
  const photoCache = createPhotoCache(core);
  const viewingCopies = createViewingCopies({ device, loadPhoto: photoCache.loadPhoto });
  const photoEditor = createPhotoEditor({ ...core, records, viewingCopies, sharing });
  const photoImport = createPhotoImport({ ...core, photoEditor });
  const documents = createDocuments({ ...core, loadPhoto: photoCache.loadPhoto });
  const reportSender = createReportSender({ ...core, sync, documents });
  let isRecovered = false;

  async function removeFiles(key) {
    if (key.kind === 'photos') {
      await photoFiles.removePhoto(key);
      await viewingCopies.removeMatching((photo) => photo.id === key.id);
    } else {
      await photoFiles.removeVisit(key.id);
      await viewingCopies.removeMatching((photo) => photo.sessionId === key.id);
      await sharing.removeSharedFiles();
    }
  }

  async function runBackgroundPass() {
    if (!isRecovered) {
      // Tried once for each launch, so that a failure here cannot hold up sync.
      isRecovered = true;
      await photoImport.resumePendingImport();
      await device.clearLibraryCaches();
    }
    await sync.syncAll();
    await photoCache.evictFiles();
  }

  async function close() {
    scheduler.stop();
    api.abortRequests();
    await store.persistInBackground();
    storage.close();
    await viewingCopies.removeMatching(() => true);
  }

  await photoCache.removeOrphanFiles();

  return {
    userId: user.id,
    api,
    store,
    sync,
    scheduler,
    records,
    sharing,
    photoCache,
    viewingCopies,
    photoEditor,
    photoImport,
    documents,
    reportSender,
    runBackgroundPass,
    close,
  };
}
