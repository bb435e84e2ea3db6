import { rm } from 'node:fs/promises';
import { test as baseTest } from 'vitest';
import { createTemporaryDirectory, startServerProcess } from './serverProcess.js';
import { startMailbox } from './testServer.js';

async function provideDirectory({}, provide) {
  const directory = await createTemporaryDirectory();
  await provide(directory);
  await rm(directory, { recursive: true, force: true });
}

/** Fixtures for tests of the production server as a separate process. */
export const test = baseTest.extend({
  dataDirectory: provideDirectory,
  otherDirectory: provideDirectory,
  mailbox: async ({}, provide) => {
    const mailbox = await startMailbox();
    await provide(mailbox);
    await mailbox.close();
  },
  startServer: async ({ dataDirectory, mailbox }, provide) => {
    const servers = [];
    await provide(async (settings) => {
      const smtpUrl = `smtp://127.0.0.1:${mailbox.port}`;
      servers.push(
        await startServerProcess({ DATA_DIR: dataDirectory, SMTP_URL: smtpUrl, ...settings }),
      );
      return servers.at(-1);
    });
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  },
});
