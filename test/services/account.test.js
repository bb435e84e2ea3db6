import { describe, expect, vi } from 'vitest';
import { test } from '../support/fixtures.js';
import { OTHER_PRACTITIONER, PRACTITIONER } from '../support/records.js';
import { NETWORK } from '../support/testPhone.js';

const listStoredKeys = ({ disk }) => Object.values(disk).flatMap((map) => [...map.keys()]);

test('sign-out erases the account from the phone', async ({ phone }) => {
  const visit = await phone.loadVisit(await phone.addCompletedSession());
  await phone.workspace.viewingCopies.acquireCopy(visit.photos[0], 'full').uriPromise;
  await phone.account.signOut({ shouldKeepData: false });
  expect(listStoredKeys(phone)).toEqual(['skinloupe.installed']);
});

test('a sign-out that a crash interrupts is finished at launch', async ({ phone }) => {
  await phone.addCompletedSession();
  phone.writesUntilCrash = 2;
  await expect(phone.account.signOut({ shouldKeepData: false })).rejects.toThrow();
  await phone.launch();
  expect([phone.workspace, listStoredKeys(phone)]).toEqual([null, ['skinloupe.installed']]);
});

test('a reply that arrives after sign-out stores nothing', async ({ api, phone }) => {
  await api.createClient();
  phone.injectFault(async (sendRequest) => {
    const page = await (await sendRequest()).json();
    await phone.account.signOut({ shouldKeepData: false });
    return Response.json(page);
  }, /changes/);
  await phone.sync();
  expect(listStoredKeys(phone)).toEqual(['skinloupe.installed']);
});

describe('unsent work kept on a shared phone', () => {
  async function switchAccounts(phone) {
    await phone.addClient();
    await phone.account.signOut({ shouldKeepData: true });
    await phone.account.signUp(OTHER_PRACTITIONER);
    await phone.sync();
  }

  test('is neither shown nor sent by the next account', async ({ server, phone }) => {
    await switchAccounts(phone);
    expect([
      phone.store.listClients(),
      server.requests.filter((line) => line.startsWith('PUT')),
    ]).toEqual([[], []]);
  });

  test('is sent when its owner returns', async ({ api, phone }) => {
    await switchAccounts(phone);
    await phone.account.signOut({ shouldKeepData: false });
    await phone.account.signIn(PRACTITIONER);
    await phone.sync();
    expect(await api.listRecords('clients')).toHaveLength(1);
  });
});

test('keeping work that cannot be stored leaves the account signed in', async ({ phone }) => {
  phone.isStorageFull = true;
  await expect(phone.addClient()).rejects.toThrow();
  await expect(phone.account.signOut({ shouldKeepData: true })).rejects.toThrow('Not saved');
  expect(phone.store.listClients()).toHaveLength(1);
});

test('secrets that outlive a reinstall sign nobody in', async ({ phone }) => {
  phone.disk.values.clear();
  await phone.launch();
  expect(phone.workspace).toBeNull();
});

test('a failed read of the key does not replace it', async ({ phone }) => {
  await phone.addClient();
  vi.spyOn(phone.device.secrets, 'getSecret').mockRejectedValue(new Error('Keychain is locked'));
  await expect(phone.account.signIn(PRACTITIONER)).rejects.toThrow('Keychain is locked');
  await phone.launch();
  expect(phone.store.listClients()).toHaveLength(1);
});

describe('account deletion', () => {
  test('erases another phone at its next contact', async ({ phone, otherPhone }) => {
    await otherPhone.addCompletedSession();
    await phone.account.deleteAccount();
    await otherPhone.sync();
    await expect.poll(() => listStoredKeys(otherPhone)).toEqual(['skinloupe.installed']);
  });

  test('can be repeated after a lost reply', async ({ phone }) => {
    phone.injectFault(NETWORK.lostReply);
    await expect(phone.account.deleteAccount()).rejects.toThrow('No connection');
    phone.clearFault();
    await phone.account.deleteAccount();
    expect(listStoredKeys(phone)).toEqual(['skinloupe.installed']);
  });
});
