import { test as baseTest } from 'vitest';
import { createApiClient } from '../../dev/apiClient.js';
import { createApiAccount } from './apiAccount.js';
import { startPhone } from './testPhone.js';
import { startTestServer } from './testServer.js';

/** Each test gets its own server, and whichever of these it names. `api` and the phones share an account. */
export const test = baseTest.extend({
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },
  anonymous: ({ server }, provide) => provide(createApiClient(server.url)),
  api: async ({ server }, provide) => provide(await createApiAccount(server.url)),
  phone: async ({ server, api: _api }, provide) => provide(await startPhone(server.url)),
  otherPhone: async ({ server, api: _api }, provide) => provide(await startPhone(server.url)),
});

export const describeRefusal = ({ status, body }) => `${status} ${body.error?.code}`;
