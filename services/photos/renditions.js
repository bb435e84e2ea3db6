import { MAX_IMPORT_MEGAPIXELS } from '../../domain/limits.js';
import { PHOTO_SIZES } from '../../domain/photos.js';
import { UserError } from '../errors.js';

export function validatePixelCount({ width, height }) {
  if (width * height > MAX_IMPORT_MEGAPIXELS * 1e6) {
    throw new UserError(`It is larger than ${MAX_IMPORT_MEGAPIXELS} megapixels.`);
  }
}

function getCenterCrop(source, aspectRatio) {
  const width = Math.min(source.width, Math.round(source.height * aspectRatio));
  const height = Math.min(source.height, Math.round(source.width / aspectRatio));
  return {
    originX: Math.floor((source.width - width) / 2),
    originY: Math.floor((source.height - height) / 2),
    width,
    height,
  };
}

/** Names only the long edge, and only to shrink it: the manipulator would stretch or enlarge. */
function getResize({ width, height }, maxEdge) {
  if (Math.max(width, height) <= maxEdge) return null;
  return width > height ? { width: maxEdge } : { height: maxEdge };
}

/** Plans the full and the preview rendition of `source`. Each applies to the result before it. */
export function planRenditions(source, { aspectRatio, isRotated, isFlipped } = {}) {
  validatePixelCount(source);
  const crop = aspectRatio ? getCenterCrop(source, aspectRatio) : null;
  const { width, height } = crop ?? source;
  const size = isRotated ? { width: height, height: width } : { width, height };
  const { full, preview } = PHOTO_SIZES;
  return [
    { crop, isRotated, isFlipped, resize: getResize(size, full.maxEdge), quality: full.quality },
    { resize: getResize(size, preview.maxEdge), quality: preview.quality },
  ];
}
