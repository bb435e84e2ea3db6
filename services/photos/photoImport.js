import { listFreeSlots, PHOTO_LIMIT_MESSAGE } from '../../domain/photos.js';
import { describeError, UserError } from '../errors.js';
import { validatePixelCount } from './renditions.js';

/** Imports pictures from the phone's library into the free slots of a phase, in order. */
export function createPhotoImport({ device, store, photoEditor }) {
  const listSlots = ({ sessionId, phase }) =>
    store.runWithVisits([sessionId], () =>
      listFreeSlots(store.getVisit(sessionId)?.photos ?? [], phase),
    );

  async function importImage(target, image) {
    validatePixelCount(image);
    const [slot] = await listSlots(target);
    if (!slot) throw new UserError(PHOTO_LIMIT_MESSAGE);
    await photoEditor.addPhoto({ sessionId: target.sessionId, slot, uri: image.uri });
  }

  async function importImages(target, images) {
    const failures = [];
    for (const [index, image] of images.entries()) {
      try {
        await importImage(target, image);
      } catch (error) {
        const name = image.fileName ?? `Picture ${index + 1}`;
        failures.push(`${name} was not added. ${describeError(error)}`);
      }
      await device.discardFile(image.uri);
    }
    store.updateMetadata({ pendingPick: null });
    await store.persistInBackground();
    return failures;
  }

  /** Returns a message for each picture that could not be added. */
  async function importFromLibrary(target) {
    const slots = await listSlots(target);
    if (slots.length === 0) throw new UserError(PHOTO_LIMIT_MESSAGE);
    // Android may end the app while its picker is open.
    store.updateMetadata({ pendingPick: target });
    await store.persist();
    return importImages(target, await device.images.pickImages(slots.length));
  }

  async function resumePendingImport() {
    const { pendingPick } = store.getMetadata();
    if (pendingPick) await importImages(pendingPick, await device.images.recoverPickedImages());
  }

  return { importFromLibrary, resumePendingImport };
}
