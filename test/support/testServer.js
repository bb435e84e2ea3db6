import { randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import express from 'express';
import { simpleParser } from 'mailparser';
import { pino } from 'pino';
import { LOOPBACK_HOST, startHttpServer } from '../../dev/servers/listen.js';
import { startSmtpServer } from '../../dev/servers/smtpServer.js';
import { createApp } from '../../server/app.js';
import { createSmtpMailer } from '../../server/mail/smtpMailer.js';
import { createCipher } from '../../server/storage/cipher.js';
import { markAsBackup } from '../../server/storage/createBackup.js';
import { openDatabase } from '../../server/storage/database.js';
import { deleteSubtree } from './memoryFiles.js';

const respondWithError = (status, code) => (_request, response) =>
  response.status(status).json({ error: { code, message: `Injected ${code}` } });

/** Express handlers for `injectFault`. */
export const FAULTS = {
  slow: (_request, _response, next) => sleep(1000).then(next),
  unauthorized: respondWithError(401, 'unauthorized'),
  refusal: respondWithError(422, 'photo_limit'),
  serverError: respondWithError(500, 'internal'),
  dropConnection: (request) => request.socket.destroy(),
};

function createMemoryFileStore(files) {
  return {
    async stageFile(bytes) {
      const stagedPath = `staging/${randomUUID()}`;
      files.set(stagedPath, bytes);
      return stagedPath;
    },
    commitFile(stagedPath, path) {
      files.set(path, files.get(stagedPath));
      files.delete(stagedPath);
    },
    readFile: async (path) => files.get(path),
    removePath: async (path) => deleteSubtree(files, path),
  };
}

/** A real SMTP server. `onMessage` can be replaced to refuse or stall deliveries. */
export async function startMailbox(options) {
  const mailbox = { messages: [], onMessage: async () => {} };
  const smtpServer = await startSmtpServer(async (raw) => {
    await mailbox.onMessage();
    mailbox.messages.push(await simpleParser(raw));
  }, options);
  return Object.assign(mailbox, smtpServer);
}

export async function refuseMessage() {
  throw Object.assign(new Error('Mailbox unavailable'), { responseCode: 451 });
}

/** The real Express app on in-memory storage, behind a fault injector. */
export async function startTestServer({ mailTimeoutMs } = {}) {
  const mailbox = await startMailbox();
  const cipher = createCipher(randomBytes(32).toString('hex'));
  const mailer = createSmtpMailer({
    connection: { host: LOOPBACK_HOST, port: mailbox.port },
    from: 'Skinloupe <reports@example.com>',
    timeoutMs: mailTimeoutMs,
  });
  const requests = [];
  let instance;
  let fault = null;

  async function openInstance(database, files) {
    instance?.database.close();
    const storage = { database, cipher, files: createMemoryFileStore(files) };
    instance = {
      database,
      files,
      app: await createApp({ storage, mailer, logger: pino({ enabled: false }) }),
    };
  }

  await openInstance(openDatabase(':memory:', cipher), new Map());
  const handler = express().use((request, response) => {
    const requestLine = `${request.method} ${request.url}`;
    requests.push(requestLine);
    const forwardRequest = () => instance.app(request, response);
    if (fault?.pattern.test(requestLine)) fault.handle(request, response, forwardRequest);
    else forwardRequest();
  });
  const httpServer = await startHttpServer(handler);

  return {
    url: httpServer.url,
    handler,
    mailbox,
    requests,
    getApp: () => instance.app,
    getDatabase: () => instance.database,
    getFiles: () => instance.files,

    /** Passes requests whose "METHOD /path" matches `pattern` to `handle`, one of FAULTS. */
    injectFault(handle, pattern = /./) {
      fault = { handle, pattern };
    },
    clearFault() {
      fault = null;
    },

    createBackup() {
      const snapshot = openDatabase(instance.database.serialize(), cipher);
      markAsBackup(snapshot);
      const backup = { bytes: snapshot.serialize(), files: new Map(instance.files) };
      snapshot.close();
      return backup;
    },
    restoreBackup: ({ bytes, files }) => openInstance(openDatabase(bytes, cipher), new Map(files)),

    async close() {
      await Promise.all([httpServer.close(), mailbox.close()]);
      instance.database.close();
    },
  };
}
