import { promisify } from 'node:util';
import multer from 'multer';
import { ApiError } from './errors.js';

const TEXT_FIELD_LIMITS = { fields: 8, fieldSize: 1024 };

/** Returns middleware that reads the multipart field `file` into memory, as `request.file`. */
export function createUploadParser(maxBytes) {
  const limits = { ...TEXT_FIELD_LIMITS, files: 1, fileSize: maxBytes };
  const parseMultipart = promisify(multer({ limits }).single('file'));

  return async (request, response, next) => {
    try {
      await parseMultipart(request, response);
    } catch (cause) {
      throw cause.code === 'LIMIT_FILE_SIZE'
        ? new ApiError('too_large', `file: Exceeds the limit of ${maxBytes} bytes`)
        : new ApiError('invalid', `body: Malformed multipart data (${cause.message})`);
    }
    if (!request.file) throw new ApiError('invalid', 'file: Missing from the multipart body');
    next();
  };
}
