import { MAX_JSON_BYTES } from '@skinloupe/domain/limits.js';
import express from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { ApiError, handleError } from './http/errors.js';
import { createAccountRouter } from './routes/account.js';
import { createAuthRouter } from './routes/auth.js';
import { createFileRouter } from './routes/files.js';
import { createRecordRouter } from './routes/records.js';
import { createAccountService } from './services/accounts.js';
import { createPasswordResetService } from './services/passwordResets.js';
import { createPhotoFileService } from './services/photoFiles.js';
import { createRecordService } from './services/records.js';
import { createReportService } from './services/reports.js';
import { createTokenService } from './services/tokens.js';
import { getMetadata } from './storage/database.js';
import { createFileDeletions } from './storage/fileDeletions.js';
import { createRecordTable } from './storage/recordTable.js';

// Headers and bodies carry tokens and client information, so neither is logged.
const LOG_SERIALIZERS = {
  req: ({ method, url }) => ({ method, path: url.split('?')[0] }),
  res: ({ statusCode }) => ({ statusCode }),
};

function createServices({ storage, mailer, logger }) {
  const dependencies = {
    ...storage,
    mailer,
    logger,
    getOwnerTable: createRecordTable(storage),
    fileDeletions: createFileDeletions(storage),
    tokens: createTokenService(storage),
  };
  const accounts = createAccountService(dependencies);
  const records = createRecordService(dependencies);
  return {
    ...dependencies,
    accounts,
    records,
    passwordResets: createPasswordResetService({ ...dependencies, accounts }),
    photoFiles: createPhotoFileService({ ...dependencies, records }),
    reports: createReportService(dependencies),
    epoch: getMetadata(storage.database, 'epoch'),
  };
}

/** Builds the Express app, without listening, and finishes the work that a crash interrupted. */
export async function createApp({ storage, mailer, logger, proxyCount = 0 }) {
  const services = createServices({ storage, mailer, logger });
  services.reports.failInterruptedSends();
  await services.fileDeletions.purgeDeletedData();

  const app = express();
  app.set('trust proxy', proxyCount);
  app.set('etag', false);
  app.use(pinoHttp({ logger, serializers: LOG_SERIALIZERS, wrapSerializers: false }));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({ limit: MAX_JSON_BYTES }));

  app.get('/health', (_request, response) => response.json({ status: 'ok' }));
  app.use(createAuthRouter(services));

  // Every route below reaches data only through `request.table`, which is bound to one owner.
  app.use((request, _response, next) => {
    request.token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
    request.table = services.getOwnerTable(services.tokens.authenticateToken(request.token));
    next();
  });
  app.use(createRecordRouter(services));
  app.use(createFileRouter(services));
  app.use(createAccountRouter(services));

  app.use((request) => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}
