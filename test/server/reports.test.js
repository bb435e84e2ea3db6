import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { createApiAccount, SMALL_PDF } from '../support/apiAccount.js';
import { describeRefusal, test } from '../support/fixtures.js';
import { COMPLETED_SESSION } from '../support/records.js';
import { refuseMessage, startTestServer } from '../support/testServer.js';

test('mails the PDF to the client, with the practitioner as Reply-To', async ({ server, api }) => {
  const { body: send } = await api.sendReport(await api.createSession(COMPLETED_SESSION));

  expect(send).toMatchObject({ status: 'sent', error: null, sentAt: expect.any(String) });
  expect(server.mailbox.messages).toMatchObject([
    {
      to: { text: 'ana@example.com' },
      replyTo: { value: [{ name: 'Dana Reyes', address: 'dana@example.com' }] },
      attachments: [{ filename: 'Skin report - Ana Silva - 2026-03-03.pdf', content: SMALL_PDF }],
    },
  ]);
});

test('a line break in a name adds no mail header', async ({ server, api }) => {
  await api.fetchBody('PUT', '/account', { displayName: 'Dana\r\nX-Injected: yes' });
  await api.sendReport(await api.createSession(COMPLETED_SESSION));
  expect(server.mailbox.messages[0].headers.has('x-injected')).toBe(false);
});

test('repeating the id of a sent report mails nothing', async ({ server, api }) => {
  const session = await api.createSession(COMPLETED_SESSION);
  const { body: send } = await api.sendReport(session);
  expect((await api.sendReport(session, { id: send.id })).body).toEqual(send);
  expect(server.mailbox.messages).toHaveLength(1);
});

test('repeating the id during a send answers sending', async ({ server, api }) => {
  const session = await api.createSession(COMPLETED_SESSION);
  const id = randomUUID();
  let repeatedResponse;
  server.mailbox.onMessage = async () => {
    repeatedResponse = await api.sendReport(session, { id });
  };
  await api.sendReport(session, { id });
  expect(repeatedResponse.body.status).toBe('sending');
});

test('repeating the id of a refused report mails it', async ({ server, api }) => {
  const session = await api.createSession(COMPLETED_SESSION);
  server.mailbox.onMessage = refuseMessage;
  const { body: failedSend } = await api.sendReport(session);
  expect(failedSend).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('Nothing was sent'),
  });

  server.mailbox.onMessage = async () => {};
  expect((await api.sendReport(session, { id: failedSend.id })).body.status).toBe('sent');
});

test('a stalled SMTP server gives a failure with an unknown outcome', async () => {
  const server = await startTestServer({ mailTimeoutMs: 500 });
  onTestFinished(server.close);
  server.mailbox.onMessage = () => new Promise(() => {});
  const api = await createApiAccount(server.url);

  const { body: send } = await api.sendReport(await api.createSession(COMPLETED_SESSION));

  expect(send).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('may already have been delivered'),
  });
});

test.for([
  [{}, {}, '422 not_completed'],
  [COMPLETED_SESSION, { toEmail: 'stranger@example.com' }, '422 wrong_recipient'],
  [COMPLETED_SESSION, { toEmail: 'ana@example.com, stranger@example.com' }, '400 invalid'],
  [COMPLETED_SESSION, { pdf: Buffer.from('MZ') }, '415 wrong_file_type'],
])(
  'refuses case %# without mailing',
  async ([sessionFields, sendFields, expected], { server, api }) => {
    const response = await api.sendReport(await api.createSession(sessionFields), sendFields);
    expect([describeRefusal(response), server.mailbox.messages]).toEqual([expected, []]);
  },
);

test('an account can mail 100 reports a day', async ({ api }) => {
  const session = await api.createSession(COMPLETED_SESSION);
  const responses = await Promise.all(Array.from({ length: 101 }, () => api.sendReport(session)));
  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(100).fill(200), 429]);
});
