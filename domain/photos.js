import { parseTimestamp } from './dates.js';
import { MAX_EXTRA_PHOTOS, MAX_SESSION_PHOTOS } from './limits.js';
import { compareStrings, sanitizeFileName } from './text.js';

export const PHASES = { before: { label: 'Before' }, after: { label: 'After' } };

/** "Left" is the client's own left cheek. */
export const ANGLES = {
  front: { label: 'Front', instruction: 'Head level, looking into the lens' },
  left: { label: 'Left', instruction: 'Turned 45°, left cheek toward you' },
  right: { label: 'Right', instruction: 'Turned 45°, right cheek toward you' },
};

export const PHOTO_ASPECT_RATIO = 3 / 4;

export const PHOTO_SIZES = {
  full: { maxEdge: 2000, quality: 0.8 },
  preview: { maxEdge: 800, quality: 0.7 },
};

export const PHOTO_LIMIT_MESSAGE = `A session holds up to ${MAX_SESSION_PHOTOS} photos: three angles before and after, and ${MAX_EXTRA_PHOTOS} close-ups. Delete one to add another.`;

/** A slot is `{phase, angle, isExtra}`, so every photo is also a slot. */
export function describeSlot({ phase, angle, isExtra }) {
  return `${PHASES[phase].label}, ${angle}${isExtra ? ' close-up' : ''}`;
}

export const getPhotoFileStem = (photo, sessionDate) =>
  `${sessionDate} ${sanitizeFileName(describeSlot(photo)).toLowerCase()}`;

/** Hides each photo that another replaces, and sorts the rest from oldest to newest. */
export function listVisiblePhotos(photos) {
  const replacedIds = new Set(photos.map((photo) => photo.replacesId));
  return photos
    .filter((photo) => !replacedIds.has(photo.id))
    .sort(
      (left, right) =>
        parseTimestamp(left.takenAt) - parseTimestamp(right.takenAt) ||
        compareStrings(left.id, right.id),
    );
}

/** Returns the ids that `photo` replaces, directly or through earlier replacements. */
export function listReplacedIds(photo, photos) {
  const replacesIdById = new Map(photos.map(({ id, replacesId }) => [id, replacesId]));
  const ids = [];
  let id = photo.replacesId;
  while (id && id !== photo.id && !ids.includes(id)) {
    ids.push(id);
    id = replacesIdById.get(id);
  }
  return ids;
}

/** `photos` is sorted oldest first. If several share the slot, the newest is the main photo. */
export const findMainPhoto = (photos, phase, angle) =>
  photos.findLast((photo) => !photo.isExtra && photo.phase === phase && photo.angle === angle);

/** Returns the close-ups, and each photo that lost its slot to a newer one. */
export const listExtraPhotos = (photos) =>
  photos.filter((photo) => photo !== findMainPhoto(photos, photo.phase, photo.angle));

/** Returns the slots that new photos of `phase` fill, in order: empty angles, then close-ups. */
export function listFreeSlots(photos, phase) {
  const mainSlots = Object.keys(ANGLES)
    .filter((angle) => !findMainPhoto(photos, phase, angle))
    .map((angle) => ({ phase, angle, isExtra: false }));
  const extraCount = MAX_EXTRA_PHOTOS - listExtraPhotos(photos).length;
  const extraSlots = Array.from({ length: extraCount }, () => ({
    phase,
    angle: 'front',
    isExtra: true,
  }));
  return [...mainSlots, ...extraSlots].slice(0, Math.max(0, MAX_SESSION_PHOTOS - photos.length));
}
