import { describe, expect, vi } from 'vitest';
import { test } from '../support/fixtures.js';
import { SMALL_JPEG } from '../support/images.js';
import { CLIENT_FIELDS } from '../support/records.js';

const findKeys = (phone, pattern) =>
  [...phone.disk.values.keys()].filter((key) => pattern.test(key));

function corruptValues(phone, pattern) {
  for (const key of findKeys(phone, pattern)) {
    phone.disk.values.set(key, `1:AAAAAAAA${phone.disk.values.get(key).slice(10)}`);
  }
}

test('a visit made offline is whole after a restart', async ({ phone }) => {
  const sessionId = await phone.addCompletedSession();
  const visit = await phone.loadVisit(sessionId);
  await phone.launch();
  expect([await phone.loadVisit(sessionId), phone.store.countWaiting()]).toEqual([visit, 4]);
});

test('storage holds no readable text or photo', async ({ phone }) => {
  await phone.addCompletedSession();
  const values = [...phone.disk.values.values()].flatMap((text) => [
    Buffer.from(text),
    Buffer.from(text.slice(2), 'base64'),
  ]);
  const stored = Buffer.concat([...values, ...phone.disk.files.values()]);
  const secrets = [CLIENT_FIELDS.name, CLIENT_FIELDS.email, 'congested', SMALL_JPEG.subarray(-40)];
  expect([phone.disk.files.size, secrets.filter((secret) => stored.includes(secret))]).toEqual([
    2,
    [],
  ]);
});

test('launch lists synced sessions without reading their visits', async ({ api, phone }) => {
  await Promise.all(Array.from({ length: 30 }, () => api.createSession()));
  await phone.sync();
  const readValue = vi.spyOn(phone.disk.values, 'get');

  await phone.launch();

  expect([
    phone.store.listSessions().length,
    readValue.mock.calls.filter(([key]) => key.includes('.visit.')),
  ]).toEqual([30, []]);
});

test('an answer writes its visit and nothing else', async ({ phone }) => {
  const sessionId = await phone.addSession();
  const writeValue = vi.spyOn(phone.disk.values, 'set');
  await phone.records.updateSession(sessionId, { skinType: 'dry' });
  expect(writeValue.mock.calls.map(([key]) => key)).toEqual([
    expect.stringContaining(`visit.${sessionId}`),
  ]);
});

test('simultaneous saves are all stored', async ({ phone }) => {
  await Promise.all(Array.from({ length: 100 }, () => phone.addClient()));
  await phone.launch();
  expect(phone.store.listClients()).toHaveLength(100);
});

describe('an edit is refused', () => {
  test('on a deleted session', async ({ phone }) => {
    const sessionId = await phone.addSession();
    await phone.records.deleteSession(sessionId);
    await expect(phone.records.savePlan(sessionId, { treatment: 'Late' })).rejects.toThrow(
      'has been deleted',
    );
  });

  test('on the assessment of a completed session', async ({ phone }) => {
    const sessionId = await phone.addCompletedSession();
    await expect(phone.records.updateSession(sessionId, { skinType: 'dry' })).rejects.toThrow(
      'locked',
    );
  });

  test('with a future session date', async ({ phone }) => {
    const sessionId = await phone.addSession();
    await expect(
      phone.records.updateSession(sessionId, { sessionDate: '2999-01-01' }),
    ).rejects.toThrow('future');
  });
});

describe('when storage is full', () => {
  test('the save fails and the input stays for a retry', async ({ phone }) => {
    phone.isStorageFull = true;
    await expect(phone.addClient()).rejects.toThrow('Not saved on this phone');
    expect(phone.store.state.getState().saveError).not.toBeNull();

    phone.isStorageFull = false;
    await phone.store.persist();
    await phone.launch();
    expect(phone.store.listClients()).toHaveLength(1);
  });

  test('the input still reaches the server', async ({ api, phone }) => {
    phone.isStorageFull = true;
    await expect(phone.addClient()).rejects.toThrow();
    await phone.sync();
    expect(await api.listRecords('clients')).toHaveLength(1);
  });
});

describe('a crash', () => {
  test.for([1, 2, 3, 4])(
    'after %i writes of a client deletion leaves nothing of the client',
    async (writeCount, { phone }) => {
      const clientId = await phone.addClient();
      await phone.addCompletedSession(clientId);
      await phone.addCompletedSession(clientId);

      phone.writesUntilCrash = writeCount;
      await expect(phone.records.deleteClient(clientId)).rejects.toThrow();
      await phone.launch();
      await phone.sync();

      expect([
        phone.store.listClients(),
        phone.store.listSessions(),
        phone.disk.files.size,
      ]).toEqual([[], [], 0]);
    },
  );

  test('between a photo file and its record leaves no file', async ({ phone }) => {
    const sessionId = await phone.addSession();
    phone.writesUntilCrash = 2;
    await expect(phone.addPhoto(sessionId)).rejects.toThrow();
    expect(phone.disk.files.size).toBe(2);

    await phone.launch();

    expect(phone.disk.files.size).toBe(0);
  });
});

describe('an unreadable value', () => {
  test.for(['records', 'summaries', 'visit', 'journal', 'metadata'])(
    'named %s is reported, kept, and refilled',
    async (name, { api, phone }) => {
      const [session] = await Promise.all(Array.from({ length: 20 }, () => api.createSession()));
      await phone.sync();
      corruptValues(phone, new RegExp(`\\.${name}`));

      await phone.launch();
      await phone.loadVisit(session.id);
      await phone.sync();

      expect(phone.store.getMetadata().notices).toEqual(['unreadableData']);
      expect(findKeys(phone, /unreadable/)).not.toEqual([]);
      expect([phone.store.listClients().length, phone.store.listSessions().length]).toEqual([
        20, 20,
      ]);
      expect((await phone.loadVisit(session.id)).session).toEqual(session);
    },
  );

  test('does not cost the photo files of its visit', async ({ phone }) => {
    await phone.addCompletedSession();
    corruptValues(phone, /\.visit\./);
    await phone.launch();
    await phone.sync();
    expect(phone.disk.files.size).toBe(2);
  });

  test('results when two values trade keys', async ({ phone }) => {
    const sessionId = await phone.addSession();
    await phone.addSession();
    const [firstKey, secondKey] = findKeys(phone, /\.visit\./);
    phone.disk.values.set(firstKey, phone.disk.values.get(secondKey));
    await phone.launch();
    expect([await phone.loadVisit(sessionId), phone.store.getMetadata().notices]).toEqual([
      null,
      ['unreadableData'],
    ]);
  });
});

test('a value from a newer release stops the launch', async ({ phone }) => {
  phone.disk.values.set(findKeys(phone, /metadata/)[0], '2:AAAA');
  await expect(phone.launch()).rejects.toThrow('newer Skinloupe');
});
