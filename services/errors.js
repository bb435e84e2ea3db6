import { ZodError } from 'zod';

/** An error whose message is written for the user. */
export class UserError extends Error {}

/** The request received no response. */
export class ConnectionError extends UserError {
  constructor(cause) {
    super('No connection', { cause });
  }
}

/** The request received a refusal, or a response that did not come from the Skinloupe API. */
export class ApiError extends UserError {
  constructor({ status, code, message, retryAfterMs }) {
    super(code === 'internal' ? 'The server had a problem. Try again in a moment.' : message);
    this.status = status;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
    this.isTransient =
      code === 'unexpected_response' || status >= 500 || status === 408 || status === 429;
  }
}

export class StorageError extends UserError {
  constructor(cause) {
    super('Not saved on this phone. Its storage may be full.', { cause });
  }
}

export function describeError(error) {
  if (error instanceof UserError) return error.message;
  if (error instanceof ZodError) return error.issues[0].message;
  return `Something went wrong: ${error.message}`;
}
