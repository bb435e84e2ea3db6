import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { CLIENT_FIELDS } from '../support/records.js';
import { NETWORK } from '../support/testPhone.js';

async function sendReport(phone, sessionId, sendId) {
  await phone.workspace.reportSender.sendReport({
    sessionId,
    toEmail: CLIENT_FIELDS.email,
    sendId,
  });
  return (await phone.loadVisit(sessionId)).sends.at(-1);
}

test('a session that has never synced can be emailed', async ({ phone }) => {
  expect((await sendReport(phone, await phone.addCompletedSession())).status).toBe('sent');
});

test('a lost reply is shown as an unknown outcome', async ({ phone }) => {
  phone.injectFault(NETWORK.lostReply, /send-report/);
  const send = await sendReport(phone, await phone.addCompletedSession());
  expect(send).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('may already have been delivered'),
  });
});

test('retrying after a lost reply and a restart mails nothing more', async ({ server, phone }) => {
  const sessionId = await phone.addCompletedSession();
  phone.injectFault(NETWORK.lostReply, /send-report/);
  await sendReport(phone, sessionId);
  phone.clearFault();
  await phone.launch();

  const [unconfirmedSend] = (await phone.loadVisit(sessionId)).sends;
  const send = await sendReport(phone, sessionId, unconfirmedSend.id);

  expect([send.status, server.mailbox.messages.length]).toEqual(['sent', 1]);
});

test('sync never repeats a failed send', async ({ server, phone }) => {
  phone.injectFault(NETWORK.offline, /send-report/);
  await sendReport(phone, await phone.addCompletedSession());
  phone.clearFault();
  await phone.sync();
  expect([server.mailbox.messages, phone.store.countUnsent()]).toEqual([[], 0]);
});

test('an address that changed on another phone is not mailed unconfirmed', async ({
  server,
  api,
  phone,
}) => {
  const client = await api.createClient();
  const session = await api.createVisit(client);
  await phone.sync();
  await api.fetchBody('PUT', `/clients/${client.id}`, {
    name: client.name,
    email: 'new@example.com',
  });

  expect([(await sendReport(phone, session.id)).status, server.mailbox.messages]).toEqual([
    'failed',
    [],
  ]);
});
