import { describe, expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { FRONT_SLOT, NETWORK, startPhone } from '../support/testPhone.js';

const getCounts = ({ store }) => ({ waiting: store.countWaiting(), failed: store.countFailed() });

test('a whole visit reaches another phone', async ({ phone, otherPhone }) => {
  const sessionId = await phone.addCompletedSession();
  await phone.sync();
  await otherPhone.sync();
  expect(await otherPhone.loadVisit(sessionId)).toEqual(await phone.loadVisit(sessionId));
});

test('a sync with nothing new is one request', async ({ server, phone }) => {
  await phone.addCompletedSession();
  await phone.sync();
  server.requests.length = 0;
  await phone.sync();
  expect(server.requests).toEqual([expect.stringContaining('GET /changes')]);
});

test('an edit made during a request survives its reply', async ({ api, phone }) => {
  const clientId = await phone.addClient();
  phone.injectFault(async (sendRequest) => {
    await phone.records.saveClient(clientId, { notes: 'During' });
    return sendRequest();
  }, /^PUT/);
  await phone.sync();
  await phone.sync();
  expect(await api.listRecords('clients')).toMatchObject([{ notes: 'During' }]);
});

test('an edit from a slow clock beats the version that it saw', async ({ server, api }) => {
  const client = await api.createClient();
  const slowPhone = await startPhone(server.url, { getTime: () => Date.parse('2020-01-01') });
  await slowPhone.records.saveClient(client.id, { notes: 'Slow' });
  await slowPhone.sync();
  expect(await api.listRecords('clients')).toMatchObject([{ notes: 'Slow' }]);
});

test('paging through a stale draft overwrites no answer', async ({ phone, otherPhone }) => {
  const sessionId = await phone.addSession();
  await phone.sync();
  await otherPhone.sync();
  await phone.records.updateSession(sessionId, { skinType: 'dry' });
  await phone.sync();

  await otherPhone.records.goToStep(sessionId, 4);
  await otherPhone.sync();

  expect((await otherPhone.loadVisit(sessionId)).session).toMatchObject({
    skinType: 'dry',
    currentStep: 4,
  });
});

describe('a failed push', () => {
  test.for(['offline', 'lostReply', 'captivePortal', 'unauthorized', 'rateLimited', 'serverError'])(
    'keeps waiting after %s',
    async (faultName, { phone }) => {
      await phone.addClient();
      phone.injectFault(NETWORK[faultName], /^PUT/);
      await phone.sync();
      expect(getCounts(phone)).toEqual({ waiting: 1, failed: 0 });
    },
  );

  test('of one record does not hold up the others', async ({ api, phone }) => {
    const failingId = await phone.addClient({ name: 'Fails' });
    await phone.addClient({ name: 'Passes' });
    phone.injectFault(NETWORK.serverError, new RegExp(failingId));
    await phone.sync();
    expect(await api.listRecords('clients')).toMatchObject([{ name: 'Passes' }]);
  });

  test('of consent keeps its photo waiting instead of failing it', async ({ phone }) => {
    const clientId = await phone.addClient({ consentAt: null });
    const sessionId = await phone.addSession(clientId);
    await phone.sync();
    await phone.records.saveClient(clientId, { consentAt: new Date().toISOString() });
    await phone.addPhoto(sessionId);
    phone.injectFault(NETWORK.serverError, /clients/);
    await phone.sync();
    expect(getCounts(phone)).toEqual({ waiting: 2, failed: 0 });
  });

  test('is marked failed by a proxy’s 413', async ({ phone }) => {
    await phone.addPhoto(await phone.addSession());
    phone.injectFault(async () => new Response('<h1>Too large</h1>', { status: 413 }), /file/);
    await phone.sync();
    expect(getCounts(phone)).toEqual({ waiting: 0, failed: 1 });
  });

  test.for([
    ['Retry', (phone) => phone.workspace.sync.retryFailed()],
    ['an edit', (phone, clientId) => phone.records.saveClient(clientId, { notes: 'Edited' })],
  ])('that was refused stays failed until %s', async ([_title, requeue], { phone }) => {
    const clientId = await phone.addClient();
    await phone.addSession(clientId);
    phone.injectFault(NETWORK.refusal, /clients/);
    await phone.sync();
    phone.clearFault();
    await phone.sync();
    expect(getCounts(phone)).toEqual({ waiting: 1, failed: 1 });

    await requeue(phone, clientId);
    await phone.sync();
    expect(getCounts(phone)).toEqual({ waiting: 0, failed: 0 });
  });
});

test('a thirteenth photo from a second phone stays there, visibly failed', async ({
  api,
  phone,
}) => {
  const session = await api.createSession();
  await phone.sync();
  await Promise.all(Array.from({ length: 12 }, () => api.postPhoto(session)));
  const photoId = await phone.addPhoto(session.id, FRONT_SLOT);

  await phone.sync();

  const photo = (await phone.loadVisit(session.id)).photos.find(({ id }) => id === photoId);
  expect(photo).toMatchObject({
    uploadState: 'failed',
    error: expect.stringContaining('up to 12 photos'),
  });
  expect(phone.disk.files.size).toBe(2);
});

test('a deletion elsewhere drops unsent work, and says so', async ({ api, phone }) => {
  const client = await api.createClient();
  await phone.sync();
  await phone.addCompletedSession(client.id);
  await api.fetchBody('DELETE', `/clients/${client.id}`);

  await phone.sync();

  expect([
    phone.store.listSessions(),
    phone.disk.files.size,
    phone.store.getMetadata().notices,
  ]).toEqual([[], 0, ['droppedWork']]);
});
