import { describe, expect, vi } from 'vitest';
import { createApiAccount } from '../support/apiAccount.js';
import { describeRefusal, test } from '../support/fixtures.js';
import { OTHER_PRACTITIONER, PRACTITIONER } from '../support/records.js';

const MINUTE_MS = 60_000;
const { email } = PRACTITIONER;

function advanceClock(durationMs) {
  const nowMs = Date.now() + durationMs;
  vi.spyOn(Date, 'now').mockReturnValue(nowMs);
}

async function repeatRequest(count, sendRequest) {
  const statuses = [];
  for (let index = 0; index < count; index += 1) statuses.push((await sendRequest()).status);
  return statuses;
}

describe('sign-in', () => {
  test('ignores the case and spaces of the email', async ({ api, anonymous }) => {
    const { user } = await anonymous.fetchBody('POST', '/auth/signin', {
      ...PRACTITIONER,
      email: ' DANA@Example.com ',
    });
    expect(user).toEqual(api.user);
  });

  test('accepts either encoding of an accented password', async ({ anonymous }) => {
    await anonymous.fetchBody('POST', '/auth/signup', {
      ...PRACTITIONER,
      password: 'crème brûlée'.normalize('NFC'),
    });
    const response = await anonymous.sendRequest('POST', '/auth/signin', {
      email,
      password: 'crème brûlée'.normalize('NFD'),
    });
    expect(response.status).toBe(200);
  });

  test.for([{ password: 'wrong password' }, { email: 'nobody@example.com' }])(
    'refuses %j',
    async (fields, { api }) => {
      const { status, body } = await api.sendRequest('POST', '/auth/signin', {
        ...PRACTITIONER,
        ...fields,
      });
      expect([status, body.error.message]).toEqual([401, 'Wrong email or password']);
    },
  );

  test('is limited to ten wrong passwords', async ({ api }) => {
    const statuses = await repeatRequest(11, () =>
      api.sendRequest('POST', '/auth/signin', { email, password: 'wrong' }),
    );
    expect(statuses).toEqual([...Array(10).fill(401), 429]);
  });
});

describe('sign-up', () => {
  test.for([
    [{}, '409 email_taken'],
    [{ email: 'new@example.com', password: 'x'.repeat(9) }, '400 invalid'],
    [{ email: 'new@example.com', password: 'x'.repeat(129) }, '400 invalid'],
    [{ email: 'new@example.com', displayName: ' ' }, '400 invalid'],
  ])('refuses case %#', async ([fields, expected], { api }) => {
    expect(
      describeRefusal(
        await api.sendRequest('POST', '/auth/signup', { ...PRACTITIONER, ...fields }),
      ),
    ).toBe(expected);
  });

  test('serves a class of 60 from one address', async ({ server }) => {
    const statuses = await Promise.all(
      Array.from({ length: 60 }, async (_value, index) => {
        const student = { ...PRACTITIONER, email: `student${index}@example.com` };
        const api = await createApiAccount(server.url, student);
        await api.fetchBody('POST', '/auth/signin', student);
        return (await api.sendRequest('GET', '/changes')).status;
      }),
    );
    expect(statuses).toEqual(Array(60).fill(200));
  });
});

describe('a token', () => {
  test('is revoked by sign-out', async ({ api }) => {
    await api.fetchBody('POST', '/auth/signout');
    expect(describeRefusal(await api.sendRequest('GET', '/account'))).toBe('401 unauthorized');
  });

  test('expires after 90 days', async ({ api }) => {
    advanceClock(91 * 24 * 60 * MINUTE_MS);
    expect(describeRefusal(await api.sendRequest('GET', '/account'))).toBe('401 unauthorized');
  });
});

describe('password reset', () => {
  const password = 'a brand new password';
  const confirmCode = (api, code) =>
    api.sendRequest('POST', '/auth/reset/confirm', { email, code, password });

  async function requestCode(server, api) {
    await api.fetchBody('POST', '/auth/reset', { email });
    const message = await vi.waitUntil(() => server.mailbox.messages.pop(), { timeout: 20_000 });
    return message.text.match(/\d{8}/)[0];
  }

  test('sets the new password from a code pasted with spaces', async ({ server, api }) => {
    const code = await requestCode(server, api);
    await confirmCode(api, ` ${code.slice(0, 4)} ${code.slice(4)}\n`);
    expect((await api.sendRequest('POST', '/auth/signin', { email, password })).status).toBe(200);
  });

  test('revokes older tokens', async ({ server, api }) => {
    await confirmCode(api, await requestCode(server, api));
    expect((await api.sendRequest('GET', '/account')).status).toBe(401);
  });

  test('accepts a code once', async ({ server, api }) => {
    const code = await requestCode(server, api);
    expect(await repeatRequest(2, () => confirmCode(api, code))).toEqual([200, 400]);
  });

  test('refuses a code after 15 minutes', async ({ server, api }) => {
    const code = await requestCode(server, api);
    advanceClock(16 * MINUTE_MS);
    expect((await confirmCode(api, code)).status).toBe(400);
  });

  test('refuses the right code after five wrong ones', async ({ server, api }) => {
    const code = await requestCode(server, api);
    await repeatRequest(5, () => confirmCode(api, code === '00000000' ? '11111111' : '00000000'));
    expect((await confirmCode(api, code)).status).toBe(400);
  });

  test('answers three requests an hour, with or without an account', async ({ anonymous }) => {
    expect(
      await repeatRequest(4, () => anonymous.sendRequest('POST', '/auth/reset', { email })),
    ).toEqual([202, 202, 202, 429]);
  });
});

describe('account deletion', () => {
  test('removes the records and files of that account alone', async ({ server, api }) => {
    const otherApi = await createApiAccount(server.url, OTHER_PRACTITIONER);
    await otherApi.createVisit(await otherApi.createClient());
    await api.createVisit(await api.createClient());

    await api.fetchBody('DELETE', '/account');

    const ownerIds = server
      .getDatabase()
      .prepare('SELECT owner_id FROM records UNION SELECT id FROM users')
      .pluck()
      .all();
    expect(ownerIds).toEqual([otherApi.user.id]);
    expect([...server.getFiles().keys()]).toEqual(
      Array(2).fill(expect.stringContaining(otherApi.user.id)),
    );
  });

  test('is reported to every token of the account', async ({ api }) => {
    await api.fetchBody('DELETE', '/account');
    expect(describeRefusal(await api.sendRequest('GET', '/changes'))).toBe('401 account_deleted');
  });
});
