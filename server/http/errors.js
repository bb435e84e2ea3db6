import { MAX_JSON_BYTES } from '@skinloupe/domain/limits.js';
import { ZodError } from 'zod';

const STATUS_BY_CODE = {
  invalid: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  account_deleted: 401,
  not_found: 404,
  email_taken: 409,
  parent_missing: 409,
  deleted: 410,
  too_large: 413,
  wrong_file_type: 415,
  consent_required: 422,
  photo_limit: 422,
  incomplete: 422,
  not_completed: 422,
  wrong_recipient: 422,
  rate_limited: 429,
  internal: 500,
};

export class ApiError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
  }
}

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) {
    const [{ path, message }] = error.issues;
    return new ApiError('invalid', `${path.join('.') || 'body'}: ${message}`);
  }
  // Express and its body parser mark faults in the request with a 4xx status.
  if (error.status === 413) {
    return new ApiError('too_large', `body: Exceeds the limit of ${MAX_JSON_BYTES} bytes`);
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError('invalid', 'The request path or JSON body is malformed');
  }
  return new ApiError('internal', 'Internal server error');
}

export function handleError(error, request, response, _next) {
  const { status, code, message } = convertToApiError(error);
  if (status === 500) request.log.error({ stack: error.stack }, 'request failed');
  // A stream that has started can signal failure only by breaking the connection.
  if (response.headersSent) response.destroy();
  else response.status(status).json({ error: { code, message } });
}
