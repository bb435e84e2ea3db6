import { resetRequestSchema } from '@skinloupe/domain/accountSchemas.js';
import { rateLimit } from 'express-rate-limit';
import { ApiError } from './errors.js';

const MINUTE_MS = 60_000;

function createLimiter(message, options) {
  return rateLimit({
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new ApiError('rate_limited', message)),
    ...options,
  });
}

const getEmailKey = (request) => resetRequestSchema.parse(request.body).email;

export function createAuthLimiters() {
  return {
    // A class of 60 behind one router gets ten attempts each.
    perAddress: createLimiter('Too many requests from this network. Try again in a minute.', {
      windowMs: MINUTE_MS,
      limit: 600,
    }),
    wrongPasswords: createLimiter('Too many wrong passwords. Try again in 15 minutes.', {
      windowMs: 15 * MINUTE_MS,
      limit: 10,
      keyGenerator: getEmailKey,
      skipSuccessfulRequests: true,
    }),
    resetRequests: createLimiter('Too many codes requested. Try again in an hour.', {
      windowMs: 60 * MINUTE_MS,
      limit: 3,
      keyGenerator: getEmailKey,
    }),
  };
}
