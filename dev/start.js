import { networkInterfaces } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import cors from 'cors';
import express from 'express';
import { pino } from 'pino';
import { createApp } from '../server/app.js';
import { createSmtpMailer } from '../server/mail/smtpMailer.js';
import { openStorage } from '../server/storage/openStorage.js';
import { SAMPLE_LOGIN } from './sample/practice.js';
import { seedSamplePractice } from './sample/seed.js';
import { DEV_DIRECTORY, ROOT_DIRECTORY, spawnExpo } from './servers/expoCli.js';
import { createInbox } from './servers/inbox.js';
import { LOOPBACK_HOST, startHttpServer } from './servers/listen.js';
import { createPrinter } from './servers/printer.js';
import { startSmtpServer } from './servers/smtpServer.js';
import { loadDevSettings } from './settings.js';

const isPhoneMode = process.argv.includes('--phone');
const dataDirectory = resolve(process.env.DATA_DIR || join(ROOT_DIRECTORY, '.data'));
const { dataKey, ports } = await loadDevSettings(dataDirectory);
const appUrl = `http://localhost:${ports.app}`;
const printer = createPrinter();

function allowAppOrigin(app) {
  const origin = [appUrl, `http://${LOOPBACK_HOST}:${ports.app}`];
  return express().use(cors({ origin, exposedHeaders: ['Retry-After'], maxAge: 3600 }), app);
}

async function startBackend() {
  const inbox = await createInbox(join(dataDirectory, 'mail'));
  const smtpServer = await startSmtpServer(inbox.storeMessage);
  const api = await createApp({
    storage: openStorage(dataDirectory, dataKey),
    mailer: createSmtpMailer({
      connection: { host: LOOPBACK_HOST, port: smtpServer.port },
      from: 'Skinloupe <reports@skinloupe.example>',
    }),
    logger: pino({ level: 'warn' }),
  });
  const apiHost = isPhoneMode ? '0.0.0.0' : LOOPBACK_HOST;
  const apiServer = await startHttpServer(allowAppOrigin(api), { port: ports.api, host: apiHost });
  const mailServer = await startHttpServer(inbox.app, { port: ports.mail });
  await startHttpServer(allowAppOrigin(printer.app), { port: ports.printer });
  await seedSamplePractice(apiServer.url);
  return { apiUrl: apiServer.url, mailUrl: mailServer.url };
}

function startMetro() {
  const args = [
    'start',
    '--port',
    String(ports.app),
    ...(isPhoneMode ? ['--go'] : ['--web', '--localhost']),
  ];
  const metro = spawnExpo(args, {
    cwd: DEV_DIRECTORY,
    env: {
      EXPO_PUBLIC_DEV_API_PORT: ports.api,
      EXPO_PUBLIC_DEV_PRINTER_PORT: ports.printer,
    },
  });
  metro.once('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.once('exit', () => metro.kill());
}

/** Resolves once Metro serves the page and has built its bundle. */
async function waitForApp() {
  let response = null;
  while (!response?.ok) {
    await sleep(250);
    response = await fetch(appUrl, { headers: { Accept: 'text/html' } }).catch(() => null);
  }
  const [, bundlePath] = (await response.text()).match(/<script src="([^"]+)"/);
  if (!isPhoneMode) await (await fetch(appUrl + bundlePath)).arrayBuffer();
}

function listExpoGoUrls() {
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `exp://${address}:${ports.app}`);
}

// Exiting ends the servers here, Metro through the handler above, and Chromium through Playwright's.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit(0));

startMetro();
const [{ apiUrl, mailUrl }] = await Promise.all([startBackend(), waitForApp()]);

console.log(`
App: ${isPhoneMode ? listExpoGoUrls().join(' or ') : appUrl}
API: ${apiUrl}
Mail: ${mailUrl}
Sample login: ${SAMPLE_LOGIN.email} / ${SAMPLE_LOGIN.password}
`);
