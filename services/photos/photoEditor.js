import { CONSENT_REQUIRED_MESSAGE, hasConsent } from '../../domain/consent.js';
import {
  findMainPhoto,
  listFreeSlots,
  listReplacedIds,
  PHOTO_LIMIT_MESSAGE,
} from '../../domain/photos.js';
import { canAddPhotos } from '../../domain/session.js';
import { UserError } from '../errors.js';
import { getPhotoKey } from '../store/entries.js';
import { listLiveEntries } from '../store/visits.js';
import { planRenditions } from './renditions.js';

const getSlot = ({ phase, angle, isExtra }) => ({ phase, angle, isExtra });

/** Adds, replaces, relabels and deletes photos. Images are processed one at a time. */
export function createPhotoEditor(dependencies) {
  const { device, store, records, photoFiles, viewingCopies, sharing, runExclusive } = dependencies;

  const runInVisit = (sessionId, operation) =>
    runExclusive(() => store.runWithVisits([sessionId], operation));

  async function renderJpegs(uri, transform) {
    try {
      return await device.images.renderJpegs(uri, (source) => planRenditions(source, transform));
    } catch (cause) {
      if (cause instanceof UserError) throw cause;
      throw new UserError('It is damaged or not a picture this phone can read.', { cause });
    }
  }

  /** Stores the files first and the record second, so that no record lacks its file. */
  async function storePhoto(uri, fields, transform) {
    const [full, preview] = await renderJpegs(uri, transform);
    const fullBytes = await device.consumeFile(full.uri);
    const previewBytes = await device.consumeFile(preview.uri);
    const photo = { ...fields, id: device.createId(), width: full.width, height: full.height };
    // Launch looks for orphan files in recent visits only.
    store.markVisitRecent(photo.sessionId);
    await store.persist();
    try {
      await photoFiles.writePhoto(photo, 'full', fullBytes);
      await photoFiles.writePhoto(photo, 'preview', previewBytes);
      await records.saveRecord(getPhotoKey(photo), photo, { needsUpload: true });
    } finally {
      if (!store.getEntry(getPhotoKey(photo)).record) await photoFiles.removePhoto(photo);
    }
    return photo.id;
  }

  function validateNewPhoto({ session, photos }, slot, replacedPhoto) {
    if (!hasConsent(store.getClient(session.clientId))) {
      throw new UserError(CONSENT_REQUIRED_MESSAGE);
    }
    if (!canAddPhotos(session, slot.phase)) {
      throw new UserError('This session is completed, so it takes no new before photos.');
    }
    const hasRoom = listFreeSlots(photos, slot.phase).some((free) => free.isExtra === slot.isExtra);
    if (!replacedPhoto && !hasRoom) throw new UserError(PHOTO_LIMIT_MESSAGE);
  }

  /** Adds the image at `uri` to `slot`, replacing its main photo. Returns the new photo's id. */
  function addPhoto({ sessionId, slot, uri }) {
    return runInVisit(sessionId, () => {
      const visit = store.getVisit(sessionId);
      if (!visit) throw new UserError('This session has been deleted.');
      const replacedPhoto = slot.isExtra
        ? null
        : findMainPhoto(visit.photos, slot.phase, slot.angle);
      validateNewPhoto(visit, slot, replacedPhoto);
      return storePhoto(uri, {
        ...getSlot(slot),
        sessionId,
        clientId: visit.session.clientId,
        replacesId: replacedPhoto?.id,
      });
    });
  }

  /** Replaces `photo` with a copy that `isRotated` or `isFlipped`. Returns the new photo's id. */
  async function transformPhoto(photo, transform) {
    const { sessionId, clientId, takenAt } = photo;
    const fields = { ...getSlot(photo), sessionId, clientId, takenAt, replacesId: photo.id };
    const copy = viewingCopies.acquireCopy(photo, 'full');
    try {
      const uri = await copy.uriPromise;
      return await runInVisit(sessionId, () => storePhoto(uri, fields, transform));
    } finally {
      copy.release();
    }
  }

  /** Moves `photo` to `slot`. A main photo already there takes the old slot in exchange. */
  function relabelPhoto(photo, slot) {
    return runInVisit(photo.sessionId, () => {
      const { photos } = store.getVisit(photo.sessionId);
      const existingPhoto = slot.isExtra ? null : findMainPhoto(photos, slot.phase, slot.angle);
      const isSwap = existingPhoto && existingPhoto.id !== photo.id;
      return Promise.all([
        records.saveRecord(getPhotoKey(photo), getSlot(slot)),
        isSwap && records.saveRecord(getPhotoKey(existingPhoto), getSlot(photo)),
      ]);
    });
  }

  /**
   * Also deletes the hidden photos that `photo` replaces, which would otherwise reappear. If its
   * file never arrived from another phone, they may be the only copies, and they do reappear.
   */
  function deletePhoto(photo) {
    return runInVisit(photo.sessionId, async () => {
      const entries = listLiveEntries(store.getVisitEntries(photo.sessionId), 'photos');
      const photos = entries.map((entry) => entry.record);
      const hasFile =
        photo.uploadState === 'uploaded' || store.getEntry(getPhotoKey(photo)).needsUpload;
      const ids = [photo.id, ...(hasFile ? listReplacedIds(photo, photos) : [])];
      await records.deleteRecords(entries.filter(({ id }) => ids.includes(id)));
      await sharing.removeSharedFiles();
    });
  }

  async function deleteClientPhotos(clientId) {
    for (const { id } of store.listClientSessions(clientId)) {
      await runInVisit(id, () =>
        records.deleteRecords(listLiveEntries(store.getVisitEntries(id), 'photos')),
      );
    }
    await sharing.removeSharedFiles();
  }

  return { addPhoto, transformPhoto, relabelPhoto, deletePhoto, deleteClientPhotos };
}
