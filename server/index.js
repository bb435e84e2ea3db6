import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import { pino } from 'pino';
import { createApp } from './app.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { parseSettings } from './settings.js';
import { openStorage } from './storage/openStorage.js';

const IDLE_CONNECTION_POLL_MS = 100;

function createServer(app, { TLS_CERT, TLS_KEY }) {
  if (!TLS_CERT) return createHttpServer(app);
  try {
    return createHttpsServer({ cert: TLS_CERT, key: TLS_KEY }, app);
  } catch (cause) {
    throw new Error(`TLS_CERT and TLS_KEY must be a matching PEM pair (${cause.code})`, { cause });
  }
}

/** Finishes the requests in progress. The process exits once its event loop is empty. */
function stopServer(server) {
  server.close();
  // A keep-alive connection that was busy during close() would otherwise stay open.
  setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS).unref();
}

async function startServer(settings) {
  const logger = pino();
  const storage = openStorage(settings.DATA_DIR, settings.DATA_KEY);
  const mailer = createSmtpMailer({ connection: settings.SMTP_URL, from: settings.MAIL_FROM });
  const app = await createApp({ storage, mailer, logger, proxyCount: settings.TRUST_PROXY });
  const server = createServer(app, settings).listen(settings.PORT, settings.HOST);
  await once(server, 'listening');

  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stopServer(server));
  process.once('exit', () => storage.database.close());
  logger.info({ host: settings.HOST, port: server.address().port }, 'listening');
}

try {
  await startServer(parseSettings(process.env));
} catch (error) {
  console.error(`The server cannot start:\n${error.message}`);
  process.exitCode = 1;
}
