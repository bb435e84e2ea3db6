import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';
import { PRACTITIONER } from '../support/records.js';
import { FAULTS } from '../support/testServer.js';
import { test } from './support/fixtures.js';

test('a wrong password is named', async ({ app, page }) => {
  await page.goto('/');
  await app.submitSignIn({ ...PRACTITIONER, password: 'wrong password' });
  await expect(app.getText('Wrong email or password')).toBeVisible();
});

test('a dropped connection is named', async ({ app, page, server }) => {
  server.injectFault(FAULTS.dropConnection);
  await page.goto('/');
  await app.submitSignIn();
  await expect(app.getText('No connection')).toBeVisible();
});

test('a link opened while signed out leads to sign-in', async ({ app, page }) => {
  await page.goto('/products');
  await expect(app.getControl('Sign in')).toBeVisible();
});

test('a password reset with a pasted code lands in Clients', async ({ app, page, server }) => {
  await page.goto('/');
  await app.tapControl('Forgot password?');
  await app.getControl('Send code').waitFor();
  await app.getField('Email').pressSequentially(`${PRACTITIONER.email}\n`);
  await expect.poll(() => server.mailbox.messages).toHaveLength(1);
  const [, firstHalf, secondHalf] = server.mailbox.messages[0].text.match(/(\d{4})(\d{4})/);

  await app.fillFields({
    Code: ` ${firstHalf} ${secondHalf} `,
    'New password': 'another long password',
  });
  await app.getField('New password').press('Enter');

  await expect(app.getControl('Clients', 'heading')).toBeVisible();
});

test('a link opened while locked renders no client content until unlocking', async ({
  app,
  api,
  page,
}) => {
  const client = await api.createClient();
  await app.signIn('/settings');
  page.once('dialog', (prompt) => prompt.accept());
  await app.tapControl('Biometric unlock', 'switch');
  await expect(app.getControl('Biometric unlock', 'switch')).toBeChecked();

  await page.goto(`/clients/${client.id}`);
  await app.getText(/^Not recognized/).waitFor();
  expect(await page.content()).not.toContain('Ana Silva');

  page.once('dialog', (prompt) => prompt.accept());
  await app.tapControl('Use biometrics');
  await expect(app.getControl('New session')).toBeVisible();
});

test('the report header is saved to the account', async ({ app, api }) => {
  await app.signIn('/settings');
  await app.tapControl(/^Report header/);
  await app.fillFields({ 'Business name': 'Juniper Studio' });
  await app.tapControl('Save');
  await expect
    .poll(() => api.fetchBody('GET', '/account'))
    .toMatchObject({ displayName: 'Dana Reyes', businessName: 'Juniper Studio' });
});

test('the export shares JSON, or a ZIP with the photos', async ({ app, api }) => {
  await api.createVisit(await api.createClient());
  await app.signIn('/account/export');
  expect(JSON.parse((await app.shareFile('Export')).bytes).clients).toMatchObject([
    { name: 'Ana Silva' },
  ]);

  await app.pickChoice('What to include', 'Records and photos');
  expect(Object.keys(unzipSync((await app.shareFile('Export')).bytes))).toEqual([
    'skinloupe.json',
    expect.stringMatching(/\.jpg$/),
  ]);
});

test('deleting the account needs the word DELETE, and erases everything', async ({
  app,
  api,
  server,
}) => {
  await api.createVisit(await api.createClient());
  await app.signIn('/account/delete');
  await expect(app.getControl('Delete account')).toBeDisabled();
  await app.fillFields({ 'Type DELETE to confirm': 'DELETE' });
  await app.tapControl('Delete account');

  await expect(app.getText(/^The account was deleted/)).toBeVisible();
  expect(server.getFiles().size).toBe(0);
});
