import { expect } from '@playwright/test';
import { STEP } from '../../domain/session.js';
import { SMALL_JPEG } from '../support/images.js';
import { readPdf } from '../support/pdf.js';
import { ASSESSMENT, PRACTITIONER } from '../support/records.js';
import { refuseMessage } from '../support/testServer.js';
import { openDraft, openReport, test } from './support/fixtures.js';

const countStoredFiles = (page) =>
  page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('skinloupe-files'));
    return getResult(database.transaction('files').objectStore('files').count());
  });

test('acceptance 1: a new account is empty until a client is added', async ({ app, page }) => {
  await page.goto('/');
  await app.tapControl('Create account');
  await app.fillFields({
    'Your name': 'Sam Lee',
    Email: ' Sam@Example.com',
    Password: 'a long password',
  });
  await app.tapControl('Create account');
  await expect(app.getText('No clients yet – add your first')).toBeVisible();

  await app.tapControl('Add client');
  await app.fillFields({ Name: 'Test A' });
  await app.tapControl('Save');

  await expect(app.getControl(/^Test A/)).toBeVisible();
});

test('acceptance 2: photos are blocked without consent', async ({ app, api }) => {
  await api.createClient({ consentAt: null });
  await app.signIn();
  await app.tapControl(/^Ana Silva/);
  await app.tapControl('New session');

  await expect(app.getText('Record client consent first')).toBeVisible();
  await expect(app.getControl(/Take photos|Choose from library/)).toBeHidden();
  await app.tapControl('Record consent');
  await expect(app.getControl('Take photos')).toBeVisible();
});

test('acceptance 3: Fitzpatrick answers summing to 22 show Type IV', async ({ app, api }) => {
  await openDraft({ app, api }, { currentStep: STEP.fitzpatrick });
  await expect(app.getControl('Next')).toBeDisabled();
  await app.answerQuestions([2, 2, 2, 2, 2, 2, 2, 2, 3, 3]);
  await expect(app.getText('Total 22: Type IV')).toBeVisible();
  await expect(app.getControl('Next')).toBeEnabled();
});

test('acceptance 4: a missing pore zone disables Complete and is named', async ({ app, api }) => {
  const session = await api.createSession({
    ...ASSESSMENT,
    pores: { ...ASSESSMENT.pores, chin: null },
    currentStep: STEP.review,
  });
  await api.createUploadedPhoto(session);
  await app.signIn(`/session/${session.id}`);
  await expect(app.getControl('Complete')).toBeDisabled();

  await app.tapControl('Pore shape Pick a shape for chin');
  await app.pickChoice('Chin pore shape', 'Congested');
  await app.tapControl('Step 8: Review', 'tab');
  await expect(app.getControl('Complete')).toBeEnabled();
});

test('acceptance 5: moderate acne and sensitization suggest extractions and no steam', async ({
  app,
  api,
}) => {
  await openDraft({ app, api }, { skinType: 'oily', currentStep: STEP.conditions });
  await app.rateConditions({ Acne: 'Moderate', Sensitization: 'Moderate' });
  await app.tapControl('Next');
  await expect(app.getControl('Modalities', 'group')).toContainText('Extractions');
  await expect(app.getText(/steam/i)).toHaveCount(0);
});

test('acceptance 6: photos taken offline are pending until the connection returns', async ({
  app,
  api,
  context,
}) => {
  await openDraft({ app, api });
  await app.getControl('Take photos').waitFor();
  await context.setOffline(true);
  await app.takeThreePhotos();
  await expect(app.getImages('Pending')).toHaveCount(3);

  await context.setOffline(false);
  await expect(app.getImages('Uploaded')).toHaveCount(3, { timeout: 60_000 });
});

test('acceptance 7: the report is a PDF with analysis, plan, photos and header', async ({
  app,
  api,
}) => {
  await openReport({ app, api });
  const { name, bytes } = await app.shareFile('Share/Save');
  const { text, images } = await readPdf(bytes);

  expect(name).toBe('Skin report - Ana Silva - 2026-03-03.pdf');
  expect(text).toMatch(/Dana Reyes.*Oily.*Type IV.*Purifying facial/);
  expect(images).toHaveLength(1);
});

test('acceptance 8: emailing needs an address, and then delivers the PDF', async ({
  app,
  api,
  server,
}) => {
  await openReport({ app, api }, { email: null });
  await expect(app.getControl('Email to client')).toBeDisabled();

  await app.tapControl('Add address');
  await app.fillFields({ Email: 'Ana@Example.com ' });
  await app.tapControl('Save');
  await app.emailReport();

  await expect(app.getText('Sent')).toBeVisible();
  const [message] = server.mailbox.messages;
  expect(message.to.text).toBe('ana@example.com');
  expect((await readPdf(message.attachments[0].content)).text).toContain('Ana Silva');
});

test('acceptance 9: a mail error shows failed with Retry, and the session is unchanged', async ({
  app,
  api,
  server,
}) => {
  const session = await openReport({ app, api });
  server.mailbox.onMessage = refuseMessage;
  await app.emailReport();
  await expect(app.getText('Sending failed')).toBeVisible();
  expect(await api.listRecords('sessions')).toEqual([session]);

  server.mailbox.onMessage = async () => {};
  await app.tapControl('Retry');
  await expect(app.getText('Sent')).toBeVisible();
});

test('acceptance 10: six minutes away locks, and a failed biometric offers the password', async ({
  app,
  api,
  page,
}) => {
  await api.createSession({ currentStep: STEP.pores });
  await page.clock.install();
  await app.signIn('/settings');
  page.once('dialog', (prompt) => prompt.accept());
  await app.tapControl('Biometric unlock', 'switch');
  await expect(app.getControl('Biometric unlock', 'switch')).toBeChecked();
  await app.tapControl('Sessions', 'tab');
  await app.tapControl(/Ana Silva/);

  await app.setVisibility('hidden');
  await expect(page.getByTestId('privacy-cover')).toBeVisible();
  await page.clock.fastForward('06:00');
  page.once('dialog', (prompt) => prompt.dismiss());
  await app.setVisibility('visible');

  await expect(app.getText('Not recognized. Enter your password instead.')).toBeVisible();
  await expect(app.getText('Ana Silva')).toHaveCount(0);
  await app.fillFields({ Password: PRACTITIONER.password });
  await app.tapControl('Unlock');
  await expect(app.getControl('Pore shape', 'heading')).toBeVisible();
});

test('acceptance 11: a deleted client leaves no sessions or photos after a reload', async ({
  app,
  api,
  page,
  server,
}) => {
  const client = await api.createClient();
  await api.createVisit(client);
  await api.createVisit(client);
  await app.signIn(`/clients/${client.id}`);
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(2);
  expect(await countStoredFiles(page)).toBe(2);

  await app.tapControl('Delete');
  await expect(page.getByRole('dialog')).toContainText('2 sessions and 2 photos');
  await app.tapControl('Delete client');
  await app.getText('Client deleted').waitFor();
  await page.reload();

  await expect(app.getText('No clients yet – add your first')).toBeVisible();
  await app.getControl('Sync: Up to date').waitFor();
  await app.tapControl('Sessions', 'tab');
  await expect(app.getText('No sessions yet')).toBeVisible();
  expect([
    await api.listRecords('sessions'),
    server.getFiles().size,
    await countStoredFiles(page),
  ]).toEqual([[], 0, 0]);
});

test.describe(() => {
  test.use({ permissions: [] });

  test('acceptance 12: a denied camera is explained, and the library still works', async ({
    app,
    api,
    page,
  }) => {
    await openDraft({ app, api });
    await app.tapControl('Take photos');
    await expect(app.getText('Camera access is off')).toBeVisible();
    await Promise.all([
      page.waitForEvent('dialog').then((settings) => settings.accept()),
      app.tapControl('Open Settings'),
    ]);

    await app.importFiles({ 'front.jpeg': SMALL_JPEG });
    await expect(app.getControl('Before, front photo')).toBeVisible();
  });
});
