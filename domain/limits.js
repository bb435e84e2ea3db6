const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const MAX_NAME_LENGTH = 80;
export const MAX_TEXT_LENGTH = 2000;
export const MAX_LIST_LENGTH = 50;
export const MIN_BIRTH_YEAR = 1900;

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 15;

export const MAX_SESSION_PHOTOS = 12;
export const MAX_EXTRA_PHOTOS = 6;
export const MAX_IMPORT_MEGAPIXELS = 110;
export const MAX_UPLOAD_EDGE = 4000;

export const MAX_JSON_BYTES = 256 * KILOBYTE;
export const MAX_JPEG_BYTES = 8 * MEGABYTE;
export const MAX_PDF_BYTES = 7 * MEGABYTE;
export const MAX_PHOTO_CACHE_BYTES = 1024 * MEGABYTE;
