import { expect } from 'vitest';
import { test as baseTest } from '../support/fixtures.js';
import { PRACTITIONER } from '../support/records.js';
import { NETWORK, startPhone } from '../support/testPhone.js';

const MINUTE_MS = 60_000;

const test = baseTest.extend({
  clock: ({}, provide) => provide({ nowMs: Date.now() }),
  phone: async ({ server, api: _api, clock }, provide) => {
    const phone = await startPhone(server.url, {
      biometrics: { authenticate: async () => true },
      getTime: () => clock.nowMs,
    });
    await phone.account.lock.setEnabled(true);
    await provide(phone);
  },
});

const getLockState = (phone) => phone.account.lock.state.getState();

test('the app is locked at launch', async ({ phone }) => {
  await phone.launch();
  expect(getLockState(phone).isLocked).toBe(true);
});

test.for([
  ['background', 4, false],
  ['background', 5, true],
  ['background', -1, true],
  ['inactive', 60, false],
])('%s for %i minutes locks: %s', ([appState, minutes, expected], { phone, clock }) => {
  phone.account.lock.handleAppState(appState);
  clock.nowMs += minutes * MINUTE_MS;
  phone.account.lock.handleAppState('active');
  expect(getLockState(phone).isLocked).toBe(expected);
});

test('the password unlocks without a connection', async ({ phone }) => {
  phone.injectFault(NETWORK.offline);
  await phone.launch();
  await phone.account.lock.unlockWithPassword(PRACTITIONER.password);
  expect(getLockState(phone).isLocked).toBe(false);
});

test('three wrong passwords cause a delay that survives a restart', async ({ phone, clock }) => {
  for (let count = 0; count < 3; count += 1) {
    await expect(phone.account.lock.unlockWithPassword('wrong')).rejects.toThrow('Wrong password');
  }
  await phone.launch();
  await expect(phone.account.lock.unlockWithPassword(PRACTITIONER.password)).rejects.toThrow(
    'in 5 seconds',
  );

  clock.nowMs += 5000;
  await phone.account.lock.unlockWithPassword(PRACTITIONER.password);
  expect(getLockState(phone).isLocked).toBe(false);
});

test('turning the lock on needs a successful prompt', async ({ phone }) => {
  await phone.account.lock.setEnabled(false);
  phone.device.biometrics.authenticate = async () => false;
  await expect(phone.account.lock.setEnabled(true)).rejects.toThrow('stays off');
  expect(getLockState(phone).isEnabled).toBe(false);
});
