import { describe, expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { SMALL_JPEG } from '../support/images.js';
import { FRONT_SLOT, NETWORK } from '../support/testPhone.js';

const listStoredSizes = (phone, sessionId) =>
  [...phone.disk.files.keys()]
    .filter((path) => path.includes(sessionId))
    .map((path) => path.split('.').at(-1));

test('a retake leaves one photo on the phone and the server', async ({ server, phone }) => {
  const sessionId = await phone.addSession();
  await phone.addPhoto(sessionId);
  const retakeId = await phone.addPhoto(sessionId);
  await phone.sync();
  await phone.sync();
  const paths = [...phone.disk.files.keys(), ...server.getFiles().keys()];
  expect([paths, phone.store.getMetadata().notices]).toEqual([
    Array(4).fill(expect.stringContaining(retakeId)),
    [],
  ]);
});

test('deleting a retake does not bring back the photo that it replaced', async ({ phone }) => {
  const sessionId = await phone.addSession();
  await phone.addPhoto(sessionId);
  await phone.addPhoto(sessionId);
  await phone.workspace.photoEditor.deletePhoto((await phone.loadVisit(sessionId)).photos[0]);
  expect([(await phone.loadVisit(sessionId)).photos, phone.disk.files.size]).toEqual([[], 0]);
});

test('relabeling onto a taken slot swaps the two photos', async ({ phone }) => {
  const sessionId = await phone.addSession();
  const leftSlot = { ...FRONT_SLOT, angle: 'left' };
  const frontId = await phone.addPhoto(sessionId, FRONT_SLOT);
  const leftId = await phone.addPhoto(sessionId, leftSlot);

  await phone.workspace.photoEditor.relabelPhoto(
    { id: frontId, sessionId, ...FRONT_SLOT },
    leftSlot,
  );

  const { photos } = await phone.loadVisit(sessionId);
  expect(Object.fromEntries(photos.map(({ id, angle }) => [id, angle]))).toEqual({
    [frontId]: 'left',
    [leftId]: 'front',
  });
});

test('withdrawn consent stops new photos', async ({ phone }) => {
  const sessionId = await phone.addSession(
    await phone.addClient({ consentWithdrawnAt: '2026-02-01T00:00:00Z' }),
  );
  await expect(phone.addPhoto(sessionId)).rejects.toThrow('Record client consent first');
});

test('a completed session takes no new before photo', async ({ phone }) => {
  await expect(phone.addPhoto(await phone.addCompletedSession())).rejects.toThrow(
    'no new before photos',
  );
});

test('deleting a client removes the viewing copies too', async ({ phone }) => {
  const { session, photos } = await phone.loadVisit(await phone.addCompletedSession());
  await phone.workspace.viewingCopies.acquireCopy(photos[0], 'preview').uriPromise;
  expect(phone.disk.temporaryFiles.size).toBe(1);
  await phone.records.deleteClient(session.clientId);
  expect([phone.disk.files.size, phone.disk.temporaryFiles.size]).toEqual([0, 0]);
});

test('a pick that Android interrupted is imported at the next launch', async ({ phone }) => {
  const sessionId = await phone.addSession();
  await new Promise((resolve) => {
    phone.device.images.pickImages = () => new Promise(() => resolve());
    phone.workspace.photoImport.importFromLibrary({ sessionId, phase: 'after' });
  });

  await phone.launch();
  phone.disk.temporaryFiles.set('picked.jpg', SMALL_JPEG);
  phone.device.images.recoverPickedImages = async () => [
    { uri: 'picked.jpg', width: 0, height: 0 },
  ];
  await phone.sync();

  expect((await phone.loadVisit(sessionId)).photos).toMatchObject([
    { phase: 'after', angle: 'front' },
  ]);
});

describe('over the cache budget', () => {
  test('full sizes are evicted before previews', async ({ phone }) => {
    const sessionId = await phone.addCompletedSession();
    await phone.workspace.sync.syncAll();
    await phone.workspace.photoCache.evictFiles(1.5 * SMALL_JPEG.length);
    expect(listStoredSizes(phone, sessionId)).toEqual(['preview']);
  });

  test('a photo that is not uploaded is never evicted', async ({ phone }) => {
    const sessionId = await phone.addCompletedSession();
    phone.injectFault(NETWORK.refusal, /file/);
    await phone.workspace.sync.syncAll();
    await phone.workspace.photoCache.evictFiles(0);
    expect(listStoredSizes(phone, sessionId)).toEqual(['full', 'preview']);
  });

  test('an evicted photo comes back on demand', async ({ phone }) => {
    const { photos } = await phone.loadVisit(await phone.addCompletedSession());
    await phone.workspace.sync.syncAll();
    await phone.workspace.photoCache.evictFiles(0);
    expect(phone.disk.files.size).toBe(0);
    expect(Buffer.from(await phone.workspace.photoCache.loadPhoto(photos[0], 'full'))).toEqual(
      SMALL_JPEG,
    );
  });
});

test('a new phone downloads no photo until one is viewed', async ({ api, phone }) => {
  await api.createVisit(await api.createClient());
  await phone.sync();
  expect([phone.store.listSessions()[0].photoCount, phone.disk.files.size]).toEqual([1, 0]);
});

test('a truncated download is not cached', async ({ api, phone }) => {
  const photo = await api.createUploadedPhoto(await api.createSession());
  await phone.sync();
  phone.injectFault(
    async (sendRequest) => new Response(SMALL_JPEG.subarray(0, 100), await sendRequest()),
  );
  await expect(phone.workspace.photoCache.loadPhoto(photo, 'full')).rejects.toThrow(
    'No connection',
  );
  expect(phone.disk.files.size).toBe(0);
});

test('a second retake waits for the first, so that the original is deleted too', async ({
  api,
  phone,
}) => {
  const sessionId = await phone.addSession();
  await phone.addPhoto(sessionId);
  phone.injectFault(NETWORK.serverError, new RegExp(await phone.addPhoto(sessionId)));
  const latestId = await phone.addPhoto(sessionId);
  await phone.sync();
  phone.clearFault();
  await phone.sync();
  expect(await api.listRecords('photos')).toMatchObject([{ id: latestId }]);
});

test('deleting a replacement whose file never arrived brings back the original', async ({
  api,
  phone,
}) => {
  const session = await api.createSession();
  const original = await api.createUploadedPhoto(session);
  const { body: replacement } = await api.postPhoto(session, { replacesId: original.id });
  await phone.sync();
  await phone.workspace.photoEditor.deletePhoto(replacement);
  expect((await phone.loadVisit(session.id)).photos).toEqual([original]);
});

test('a retake does not wait for an original that the server has deleted', async ({
  api,
  phone,
}) => {
  const sessionId = await phone.addSession();
  await api.fetchBody('DELETE', `/photos/${await phone.addPhoto(sessionId)}`);
  const retakeId = await phone.addPhoto(sessionId);
  await phone.sync();
  expect(await api.listRecords('photos')).toMatchObject([{ id: retakeId }]);
});
