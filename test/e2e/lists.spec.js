import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

test('client search ignores case, accents and word order', async ({ app, api }) => {
  await api.createClient();
  await api.createClient({ name: 'Zoë Müller' });
  await app.signIn();
  await app.getField('Search clients').pressSequentially('MULLER zoe');
  await expect(app.getControl(/^Ana Silva/)).toBeHidden();
  await expect(app.getControl(/^Zoë Müller/)).toBeVisible();
});

test('a list longer than one page scrolls to its last client', async ({ app, api, page }) => {
  await Promise.all(Array.from({ length: 150 }, () => api.createClient()));
  await api.createClient({ name: 'Zoë Müller' });
  await app.signIn();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(app.getText('Zoë Müller')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

test.describe('the client form', () => {
  test('explains each invalid field and keeps what was typed', async ({ app, page }) => {
    await app.signIn('/clients/new');
    await app.fillFields({ Email: 'ana@', 'Birth year': '90' });
    await app.tapControl('Save');
    await expect(page.getByRole('alert')).toHaveText([
      /Enter a name/,
      /like name@example.com/,
      /four-digit year/,
    ]);
    await expect(app.getField('Email')).toHaveValue('ana@');
  });

  test('warns about a second client with the same name', async ({ app, api }) => {
    await api.createClient();
    await app.signIn('/clients/new');
    await app.fillFields({ Name: ' ana  SILVA' });
    await expect(app.getText(/already have a client called Ana Silva/)).toBeVisible();
  });

  test('asks before discarding changes', async ({ app }) => {
    await app.signIn('/clients/new');
    await app.fillFields({ Name: 'Half typed' });
    await app.tapControl('Back');
    await app.tapControl('Keep editing');
    await expect(app.getField('Name')).toHaveValue('Half typed');

    await app.tapControl('Back');
    await app.tapControl('Discard');
    await expect(app.getText('No clients yet – add your first')).toBeVisible();
  });

  test('saves only its changed fields onto the current record', async ({ app, api, page }) => {
    const client = await api.createClient();
    await app.signIn(`/clients/${client.id}/edit`);
    await app.fillFields({ Notes: 'Typed here' });
    await api.fetchBody('PUT', `/clients/${client.id}`, {
      ...client,
      name: 'Renamed elsewhere',
      updatedAt: undefined,
    });
    await app.setVisibility('hidden');
    await Promise.all([page.waitForEvent('requestfinished'), app.setVisibility('visible')]);

    await app.tapControl('Save');

    await expect
      .poll(() => api.listRecords('clients'))
      .toMatchObject([{ name: 'Renamed elsewhere', notes: 'Typed here' }]);
  });
});

test('Sessions lists newest first, and filters', async ({ app, api, page }) => {
  await api.sendReport(
    await api.createVisit(await api.createClient({ name: 'Mailed Client' }), {
      sessionDate: '2026-01-01',
    }),
  );
  await api.createVisit(await api.createClient({ name: 'Unmailed Client' }), {
    sessionDate: '2026-02-01',
  });
  await api.createSession({
    clientId: (await api.createClient({ name: 'Class Client', isPractice: true })).id,
  });
  await app.signIn('/sessions');
  const names = page.getByText(/^\w+ Client$/).filter({ visible: true });
  await expect(names).toHaveText(['Class Client', 'Unmailed Client', 'Mailed Client']);

  for (const [filter, expected] of Object.entries({
    Drafts: 'Class',
    'Report not sent': 'Unmailed',
    Practice: 'Class',
  })) {
    await app.pickChoice('Filter', filter);
    await expect(names).toHaveText([`${expected} Client`]);
  }
  await app.pickChoice('Filter', 'Completed');
  await expect(names).toHaveCount(2);
  await app.fillFields({ 'Search by client': 'unm' });
  await expect(names).toHaveText(['Unmailed Client']);
});

test('the product library adds and edits products', async ({ app, api }) => {
  await app.signIn('/products');
  await app.tapControl('Add product');
  await app.fillFields({ Name: 'Oat Mask', Brand: 'Juniper' });
  await app.pickChoice('Category', 'Mask');
  await app.tapControl('Save');
  await expect(app.getControl('Masks', 'heading')).toBeVisible();

  await app.tapControl('Oat Mask Juniper');
  await app.fillFields({ Name: 'Oat Milk Mask' });
  await app.tapControl('Save');
  await expect
    .poll(() => api.listRecords('products'))
    .toMatchObject([{ name: 'Oat Milk Mask', brand: 'Juniper', category: 'mask' }]);
});
