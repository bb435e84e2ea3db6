import { test as baseTest, expect } from '@playwright/test';
import { createPrinter } from '../../../dev/servers/printer.js';
import { createApiAccount } from '../../support/apiAccount.js';
import { startTestServer } from '../../support/testServer.js';
import { serveWebApp } from '../../support/webApp.js';
import { AppDriver } from './AppDriver.js';

/** Collects errors, warnings, and requests to any origin but the app's own. */
function collectProblems(page, origin) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    const isFailedRequest = message.text().startsWith('Failed to load resource');
    if (['error', 'warning'].includes(message.type()) && !isFailedRequest) {
      problems.push(message.text());
    }
  });
  page.on('request', (request) => {
    if (request.url().startsWith('http') && !request.url().startsWith(origin)) {
      problems.push(request.url());
    }
  });
  return problems;
}

export const test = baseTest.extend({
  printer: [
    async ({}, provide) => {
      const printer = createPrinter();
      await provide(printer);
      await printer.close();
    },
    { scope: 'worker' },
  ],
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },
  baseURL: async ({ server, printer }, provide) => {
    const webApp = await serveWebApp({ apiHandler: server.handler, printerHandler: printer.app });
    await provide(webApp.url);
    await webApp.close();
  },
  api: async ({ server }, provide) => provide(await createApiAccount(server.url)),
  app: async ({ page, baseURL, api: _api }, provide) => {
    const problems = collectProblems(page, baseURL);
    await provide(new AppDriver(page));
    expect(problems).toEqual([]);
  },
});

/** Creates a draft with `fields` through the API, and opens it. */
export async function openDraft({ app, api }, fields) {
  const session = await api.createSession(fields);
  await app.signIn(`/session/${session.id}`);
  return session;
}

/** Creates a completed visit for a client with `clientFields`, and opens its report. */
export async function openReport({ app, api }, clientFields) {
  const session = await api.createVisit(await api.createClient(clientFields));
  await app.signIn(`/session/${session.id}/report`);
  return session;
}
