import { MAX_UPLOAD_EDGE } from '@skinloupe/domain/limits.js';
import { listReplacedIds, PHOTO_SIZES } from '@skinloupe/domain/photos.js';
import sharp from 'sharp';
import { ApiError } from '../http/errors.js';
import { getPhotoPath } from '../storage/fileStore.js';
import { listSessionPhotos } from './recordRules.js';
import { requireRecord, requireWriteTarget } from './records.js';

const JPEG_SIGNATURE = Buffer.of(0xff, 0xd8, 0xff);

function rejectFileType(cause) {
  throw new ApiError('wrong_file_type', 'file: Must be a complete, decodable JPEG', { cause });
}

/** Decodes the whole image, which also proves that the upload is intact. */
export async function createPreview(jpeg) {
  // Checked first, so that no other image decoder ever parses an upload.
  if (!JPEG_SIGNATURE.equals(jpeg.subarray(0, JPEG_SIGNATURE.length))) rejectFileType();
  const image = sharp(jpeg, { autoOrient: true, limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectFileType);
  if (Math.max(width, height) > MAX_UPLOAD_EDGE) {
    throw new ApiError(
      'too_large',
      `file: ${width}x${height} exceeds ${MAX_UPLOAD_EDGE} px a side`,
    );
  }
  const { maxEdge, quality } = PHOTO_SIZES.preview;
  return image
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: quality * 100 })
    .toBuffer()
    .catch(rejectFileType);
}

export function createPhotoFileService({ database, cipher, files, fileDeletions, records }) {
  async function stagePhotoFile(path, bytes) {
    return { path, stagedPath: await files.stageFile(cipher.encrypt(bytes, path)) };
  }

  function deleteReplacedPhotos(table, photo) {
    for (const id of listReplacedIds(photo, listSessionPhotos(table, photo.sessionId))) {
      const replaced = table.getRecord('photos', id);
      const isInAnotherSession = replaced && replaced.sessionId !== photo.sessionId;
      if (!isInAnotherSession) records.writeTombstones(table, 'photos', id);
    }
  }

  const commitUpload = database.transaction((table, photoId, stagedFiles) => {
    // Read again: the photo may have been deleted or uploaded while the files were staged.
    const photo = requireWriteTarget(table, 'photos', photoId);
    if (photo.uploadState === 'uploaded') return photo;
    for (const { stagedPath, path } of stagedFiles) files.commitFile(stagedPath, path);
    const uploadedPhoto = table.writeRecord('photos', photoId, {
      ...photo,
      uploadState: 'uploaded',
    });
    deleteReplacedPhotos(table, photo);
    return uploadedPhoto;
  });

  async function storePhotoFile(table, photoId, jpeg) {
    requireWriteTarget(table, 'photos', photoId);
    const preview = await createPreview(jpeg);
    const stagedFiles = await Promise.all([
      stagePhotoFile(getPhotoPath(table.ownerId, photoId, 'full'), jpeg),
      stagePhotoFile(getPhotoPath(table.ownerId, photoId, 'preview'), preview),
    ]);
    try {
      const photo = commitUpload(table, photoId, stagedFiles);
      if (photo.replacesId) await fileDeletions.purgeDeletedData();
      return photo;
    } finally {
      await Promise.all(stagedFiles.map(({ stagedPath }) => files.removePath(stagedPath)));
    }
  }

  async function readPhotoFile(table, photoId, size) {
    if (requireRecord(table, 'photos', photoId).uploadState !== 'uploaded') {
      throw new ApiError('not_found', `photos/${photoId} has no file yet`);
    }
    const path = getPhotoPath(table.ownerId, photoId, size);
    return cipher.decrypt(await files.readFile(path), path);
  }

  return { storePhotoFile, readPhotoFile };
}
