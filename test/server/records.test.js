import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { describeRefusal, test } from '../support/fixtures.js';
import { COMPLETED_SESSION } from '../support/records.js';

const sessionDate = '2026-03-03';

describe('writing', () => {
  test('fills omitted fields with their empty defaults', async ({ api }) => {
    expect(await api.createSession()).toMatchObject({
      status: 'draft',
      currentStep: 1,
      skinType: null,
      fitzScore: null,
      fitzAnswers: Array(10).fill(null),
      pores: { chin: null },
      conditions: { acne: { severity: null, notes: '' } },
    });
  });

  test('ignores unknown fields and the owner in the body', async ({ api }) => {
    const client = await api.createClient({ ownerId: randomUUID(), isAdmin: true });
    expect([client.ownerId, client.isAdmin]).toEqual([api.user.id, undefined]);
  });

  test('can be repeated without a second change', async ({ api }) => {
    const client = await api.createClient();
    const { cursor } = await api.fetchBody('GET', '/changes');
    await api.fetchBody('PUT', `/clients/${client.id}`, client);
    expect((await api.fetchBody('GET', `/changes?since=${cursor}`)).changes).toEqual([]);
  });

  test('answers an older edit with the stored winner', async ({ api }) => {
    const client = await api.createClient();
    const olderEdit = { ...client, name: 'Older', updatedAt: '2020-01-01T00:00:00.000Z' };
    expect(await api.fetchBody('PUT', `/clients/${client.id}`, olderEdit)).toEqual(client);
  });

  test('at the same moment as a refused write still succeeds', async ({ api }) => {
    const { id } = await api.createClient();
    const clientIds = [id, randomUUID(), id, randomUUID()];
    const responses = await Promise.all(
      clientIds.map((clientId) => api.sendRequest('POST', '/sessions', { clientId, sessionDate })),
    );
    expect(responses.map(({ status }) => status)).toEqual([201, 409, 201, 409]);
    expect(await api.listRecords('sessions')).toHaveLength(2);
  });

  test('a client again keeps its sessions', async ({ api }) => {
    const session = await api.createSession();
    await api.fetchBody('PUT', `/clients/${session.clientId}`, { name: 'Renamed' });
    expect(await api.listRecords('sessions')).toEqual([session]);
  });

  test('a plan gives it the id of its session', async ({ api }) => {
    const session = await api.createSession();
    expect((await api.fetchBody('POST', '/plans', { sessionId: session.id })).id).toBe(session.id);
  });

  test('a completed session needs no photo on the server', async ({ api }) => {
    expect((await api.createSession(COMPLETED_SESSION)).status).toBe('completed');
  });
});

describe('refusals', () => {
  test.for([
    ['/clients', { name: ' ' }, 'name'],
    ['/clients', { name: 'x'.repeat(81) }, 'name'],
    ['/clients', { name: 'Ana', notes: 'x'.repeat(2001) }, 'notes'],
    ['/clients', { name: 'Ana', id: '../other' }, 'id'],
    ['/products', { name: 'Gel', category: 'toner' }, 'category'],
    ['/sessions', { clientId: randomUUID(), sessionDate: '2026-02-30' }, 'sessionDate'],
    ['/plans', { sessionId: randomUUID(), postCare: Array(51).fill('Rest') }, 'postCare'],
  ])('name the invalid field in case %#', async ([path, fields, fieldName], { api }) => {
    const { status, body } = await api.sendRequest('POST', path, fields);
    expect([status, body.error.message.split(':')[0]]).toEqual([400, fieldName]);
  });

  test('a session before its client is parent_missing', async ({ api }) => {
    const response = await api.sendRequest('POST', '/sessions', {
      clientId: randomUUID(),
      sessionDate,
    });
    expect(describeRefusal(response)).toBe('409 parent_missing');
  });

  test('completion without the assessment is incomplete', async ({ api }) => {
    const session = await api.createSession();
    const response = await api.sendRequest('PUT', `/sessions/${session.id}`, {
      ...session,
      status: 'completed',
    });
    expect(describeRefusal(response)).toBe('422 incomplete');
  });

  test('a session cannot move to another client', async ({ api }) => {
    const session = await api.createSession();
    const { id: clientId } = await api.createClient();
    expect(
      describeRefusal(
        await api.sendRequest('PUT', `/sessions/${session.id}`, { clientId, sessionDate }),
      ),
    ).toBe('400 invalid');
  });
});

describe('deleting', () => {
  test('a client cascades to its sessions, plans, photos, sends and files', async ({
    server,
    api,
  }) => {
    const client = await api.createClient();
    await api.sendReport(await api.createVisit(client));

    await api.fetchBody('DELETE', `/clients/${client.id}`);

    expect(await api.fetchBody('GET', '/export')).toMatchObject({
      clients: [],
      sessions: [],
      plans: [],
      photos: [],
      reportSends: [],
    });
    expect(server.getFiles().size).toBe(0);
  });

  test('can be repeated', async ({ api }) => {
    const { id } = await api.createClient();
    await api.fetchBody('DELETE', `/clients/${id}`);
    expect((await api.sendRequest('DELETE', `/clients/${id}`)).status).toBe(204);
  });

  test('an unknown id refuses a create that arrives late', async ({ api }) => {
    const id = randomUUID();
    await api.fetchBody('DELETE', `/clients/${id}`);
    expect(describeRefusal(await api.sendRequest('PUT', `/clients/${id}`, { name: 'Late' }))).toBe(
      '410 deleted',
    );
  });

  test('a client refuses new sessions under it', async ({ api }) => {
    const { id: clientId } = await api.createClient();
    await api.fetchBody('DELETE', `/clients/${clientId}`);
    expect(
      describeRefusal(await api.sendRequest('POST', '/sessions', { clientId, sessionDate })),
    ).toBe('410 deleted');
  });
});

describe('with more records than fit in a page', () => {
  async function createLargeSessions(api) {
    const teachingNotes = Object.fromEntries(
      Array.from({ length: 50 }, (_value, index) => [index, 'x'.repeat(2000)]),
    );
    const sessions = await Promise.all(
      Array.from({ length: 15 }, () => api.createSession({ teachingNotes })),
    );
    return sessions.map(({ id }) => id).sort();
  }

  test('the list continues from next', async ({ api }) => {
    const ids = await createLargeSessions(api);
    const first = await api.fetchBody('GET', '/sessions');
    const second = await api.fetchBody('GET', `/sessions?after=${first.next}`);
    expect([[...first.items, ...second.items].map(({ id }) => id), second.next]).toEqual([
      ids,
      null,
    ]);
  });

  test('the change feed continues from its cursor', async ({ api }) => {
    const ids = await createLargeSessions(api);
    const first = await api.fetchBody('GET', '/changes?since=0');
    const second = await api.fetchBody('GET', `/changes?since=${first.cursor}`);
    const sessionChanges = [...first.changes, ...second.changes].filter(
      ({ kind }) => kind === 'sessions',
    );
    expect([first.more, second.more, sessionChanges.map(({ id }) => id).sort()]).toEqual([
      true,
      false,
      ids,
    ]);
  });

  test('the export holds them all', async ({ api }) => {
    const ids = await createLargeSessions(api);
    expect((await api.fetchBody('GET', '/export')).sessions.map(({ id }) => id)).toEqual(ids);
  });
});
