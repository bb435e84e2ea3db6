import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { expect, vi } from 'vitest';
import { createApiClient } from '../../dev/apiClient.js';
import { DATABASE_FILE_NAME } from '../../server/storage/database.js';
import { openStorage } from '../../server/storage/openStorage.js';
import { createApiAccount } from '../support/apiAccount.js';
import { describeRefusal } from '../support/fixtures.js';
import { SMALL_JPEG } from '../support/images.js';
import { test } from '../support/processFixtures.js';
import { COMPLETED_SESSION, PRACTITIONER } from '../support/records.js';
import { readDirectoryTree, runBackup, TEST_DATA_KEY } from '../support/serverProcess.js';
import { startPhone } from '../support/testPhone.js';

const MEGABYTE = 1024 * 1024;

async function listPhotoFiles(dataDirectory) {
  return [...(await readDirectoryTree(dataDirectory)).keys()].filter(
    (path) => !path.includes(DATABASE_FILE_NAME),
  );
}

test('commits are flushed to disk', ({ dataDirectory }) => {
  const { database } = openStorage(dataDirectory, TEST_DATA_KEY);
  const SYNCHRONOUS_FULL = 2;
  expect(database.pragma('synchronous', { simple: true })).toBe(SYNCHRONOUS_FULL);
  database.close();
});

test('acknowledged writes and uploads survive SIGKILL', async ({ startServer }) => {
  const server = await startServer();
  const api = await createApiAccount(server.url);
  const photos = [];
  async function uploadUntilKilled() {
    for (;;) {
      photos.push(await api.createUploadedPhoto(await api.createSession()));
      if (photos.length >= 12) server.stop('SIGKILL');
    }
  }
  await Promise.allSettled([uploadUntilKilled(), uploadUntilKilled(), uploadUntilKilled()]);

  const { fetchBody } = createApiClient((await startServer()).url, api.token);
  const files = await Promise.all(photos.map(({ id }) => fetchBody('GET', `/photos/${id}/file`)));
  expect(files).toEqual(Array(Math.max(12, photos.length)).fill(SMALL_JPEG));
});

test('a send cut off by SIGKILL becomes failed, with an unknown outcome', async ({
  startServer,
  mailbox,
}) => {
  const server = await startServer();
  const api = await createApiAccount(server.url);
  mailbox.onMessage = () => server.stop('SIGKILL');
  await expect(api.sendReport(await api.createSession(COMPLETED_SESSION))).rejects.toThrow();

  const { reportSends } = await createApiClient((await startServer()).url, api.token).fetchBody(
    'GET',
    '/export',
  );
  expect(reportSends).toMatchObject([
    { status: 'failed', error: expect.stringContaining('may already') },
  ]);
});

test('SIGTERM finishes the request in progress', async ({ startServer, mailbox, skip }) => {
  skip(process.platform === 'win32', 'Windows has no SIGTERM');
  const server = await startServer();
  const api = await createApiAccount(server.url);
  let exitCode;
  mailbox.onMessage = async () => {
    exitCode = server.stop('SIGTERM');
    await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 10_000);
  };

  const { body: send } = await api.sendReport(await api.createSession(COMPLETED_SESSION));

  expect([send.status, await exitCode]).toEqual(['sent', 0]);
});

test('a broken-off upload leaves no file', async ({ startServer, dataDirectory }) => {
  const server = await startServer();
  const api = await createApiAccount(server.url);
  const { body: photo } = await api.postPhoto(await api.createSession());
  const request = createRequest(`${server.url}/photos/${photo.id}/file`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${api.token}`,
      'Content-Type': 'multipart/form-data; boundary=b',
    },
  });

  request.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
  request.write(SMALL_JPEG, () => request.destroy());
  await once(request, 'error');
  await vi.waitUntil(() => server.logLines.at(-1).includes('/file'), 10_000);

  expect([await api.listRecords('photos'), await listPhotoFiles(dataDirectory)]).toEqual([
    [photo],
    [],
  ]);
});

test('files listed for deletion before a crash are removed at the next start', async ({
  startServer,
  dataDirectory,
}) => {
  const server = await startServer();
  const api = await createApiAccount(server.url);
  await api.createUploadedPhoto(await api.createSession());
  await server.stop('SIGKILL');
  const database = new Database(join(dataDirectory, DATABASE_FILE_NAME));
  database.prepare('INSERT INTO file_deletions VALUES (?)').run(`photos/${api.user.id}`);
  database.close();

  await startServer();

  expect(await listPhotoFiles(dataDirectory)).toEqual([]);
});

test('a database newer than the server is refused', async ({ startServer, dataDirectory }) => {
  new Database(join(dataDirectory, DATABASE_FILE_NAME)).exec('PRAGMA user_version = 999').close();
  await expect(startServer()).rejects.toThrow('schema version 999');
});

test('oversized bodies are refused within a 256 MB heap', async ({ startServer }) => {
  const api = await createApiAccount((await startServer()).url);
  const session = await api.createSession(COMPLETED_SESSION);
  const { body: photo } = await api.postPhoto(session);

  const responses = await Promise.all([
    api.sendRequest('POST', '/clients', { name: 'x'.repeat(256 * 1024) }),
    api.uploadFile(photo, Buffer.alloc(8 * MEGABYTE + 1)),
    api.uploadFile(photo, Buffer.alloc(300 * MEGABYTE)),
    api.sendReport(session, { pdf: Buffer.alloc(7 * MEGABYTE + 1) }),
  ]);

  expect(responses.map(describeRefusal)).toEqual(Array(4).fill('413 too_large'));
});

test('after a restore, a phone sends back what the backup lacks', async ({
  otherDirectory,
  startServer,
  dataDirectory,
}) => {
  const server = await startServer();
  await createApiAccount(server.url);
  const phone = await startPhone(server.url);
  const deletedClientId = await phone.addClient({ name: 'Deleted after the backup' });
  await phone.addCompletedSession(await phone.addClient({ name: 'Before' }));
  await phone.sync();
  await runBackup(dataDirectory, otherDirectory);
  await phone.records.deleteClient(deletedClientId);
  await phone.addCompletedSession(await phone.addClient({ name: 'After' }));
  await phone.sync();
  await server.stop();

  await startServer({ DATA_DIR: otherDirectory, PORT: String(server.port) });
  expect(await phone.sync()).toMatchObject({ code: 'unauthorized' });
  await phone.account.signIn(PRACTITIONER);
  await phone.sync();

  const newPhone = await startPhone(server.url);
  const visits = await Promise.all(
    newPhone.store.listSessions().map(({ id }) => newPhone.loadVisit(id)),
  );
  const files = await Promise.all(
    visits.map(({ photos }) => newPhone.workspace.photoCache.loadPhoto(photos[0], 'full')),
  );
  expect(newPhone.store.listClients().map(({ name }) => name)).toEqual(['After', 'Before']);
  expect(files.map((bytes) => Buffer.from(bytes))).toEqual([SMALL_JPEG, SMALL_JPEG]);
});
