import { MAX_IMPORT_MEGAPIXELS } from '../../domain/limits.js';
import { PHOTO_SIZES } from '../../domain/photos.js';
import { UserError } from '../errors.js';

export function validatePixelCount({ width, height }) {
  if (width * height > MAX_IMPORT_MEGAPIXELS * 1e6) {
    throw new UserError(`It is larger than ${MAX_IMPORT_MEGAPIXELS} megapixels.`);
  }
}

/** Names only the long edge, and only to shrink it: the manipulator would stretch or enlarge. */
function getResize({ width, height }, maxEdge) {
  if (Math.max(width, height) <= maxEdge) return null;
  return width > height ? { width: maxEdge } : { height: maxEdge };
}

/** Plans the full and the preview rendition of `source`. Each applies to the result before it. */
export function planRenditions(source, { isRotated, isFlipped } = {}) {
  validatePixelCount(source);
  const { width, height } = source;
  const size = isRotated ? { width: height, height: width } : { width, height };
  const { full, preview } = PHOTO_SIZES;
  return [
    { isRotated, isFlipped, resize: getResize(size, full.maxEdge), quality: full.quality },
    { resize: getResize(size, preview.maxEdge), quality: preview.quality },
  ];
}
