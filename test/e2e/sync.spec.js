import { expect } from '@playwright/test';
import { createApiAccount } from '../support/apiAccount.js';
import { OTHER_PRACTITIONER, PRACTITIONER } from '../support/records.js';
import { FAULTS } from '../support/testServer.js';
import { openReport, test } from './support/fixtures.js';

async function addClient(app) {
  await app.tapControl('Add client');
  await app.fillFields({ Name: 'Test A' });
  await app.tapControl('Save');
}

test('a slow server does not hold up saving', async ({ app, api, server }) => {
  await app.signIn();
  server.injectFault(FAULTS.slow);
  await addClient(app);
  await expect(app.getControl(/^Test A/)).toBeVisible();
  await expect.poll(() => api.listRecords('clients')).toHaveLength(1);
});

test('a refused record needs attention, shows its cause and can be retried', async ({
  app,
  server,
}) => {
  await app.signIn();
  server.injectFault(FAULTS.refusal, /^PUT/);
  await addClient(app);
  await app.tapControl('Sync: 1 needs attention');
  await expect(app.getText('Injected photo_limit')).toBeVisible();

  server.clearFault();
  await app.tapControl('Retry');
  await expect(app.getText('Nothing is waiting')).toBeVisible();
});

test('a server error is retried without the user', async ({ app, server }) => {
  await app.signIn();
  server.injectFault(FAULTS.serverError, /^PUT/);
  await addClient(app);
  await app.tapControl('Sync: 1 waiting');
  await app.getText(/^The server had a problem/).waitFor();

  server.clearFault();
  await expect(app.getText('Nothing is waiting')).toBeVisible();
});

test('an expired token asks for the password and keeps the work', async ({ app, api, server }) => {
  await app.signIn();
  server.injectFault(FAULTS.unauthorized);
  await addClient(app);
  await app.tapControl('Enter password');
  await app.fillFields({ Password: PRACTITIONER.password });
  server.clearFault();
  await app.tapControl('Sign in');
  await expect.poll(() => api.listRecords('clients')).toHaveLength(1);
});

test('sign-out with an expired token offers to keep the data', async ({ app, server }) => {
  await app.signIn('/settings');
  server.injectFault(FAULTS.unauthorized);
  await app.tapControl('Sign out');
  await expect(app.getControl('Keep and sign out')).toBeVisible();
});

test('sign-out counts unsent work, and the next account sees none of it', async ({
  app,
  context,
  page,
  server,
}) => {
  await createApiAccount(server.url, OTHER_PRACTITIONER);
  await app.signIn();
  await context.setOffline(true);
  await addClient(app);
  await app.getControl('Sync: Offline · 1 waiting').waitFor();
  await app.tapControl('Settings', 'tab');
  await app.tapControl('Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 change');
  await app.tapControl('Keep and sign out');
  await app.getControl('Sign in').waitFor();

  await context.setOffline(false);
  await app.submitSignIn(OTHER_PRACTITIONER);
  await expect(app.getText('No clients yet – add your first')).toBeVisible();
});

test('full storage is shown, and the input stays', async ({ app, page }) => {
  await app.signIn();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await addClient(app);
  await expect(app.getControl('Try saving again')).toBeVisible();
  await expect(app.getField('Name')).toHaveValue('Test A');
});

test('without a connection the report can be shared but not emailed', async ({
  app,
  api,
  server,
  page,
}) => {
  await openReport({ app, api });
  await app.getImages('Before, front').waitFor();
  server.injectFault(FAULTS.dropConnection);
  await page.reload();

  await expect(app.getText('No connection, so emailing has to wait.')).toBeVisible();
  await expect(app.getControl('Email to client')).toBeDisabled();
  expect((await app.shareFile('Share/Save')).name).toMatch(/\.pdf$/);
});
