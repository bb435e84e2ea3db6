import { expect } from '@playwright/test';
import { PRODUCT_CATEGORIES } from '../../domain/products.js';
import { STEP } from '../../domain/session.js';
import { findMarkedQuadrant } from '../support/images.js';
import { readPdf } from '../support/pdf.js';
import { ASSESSMENT, COMPLETED_SESSION } from '../support/records.js';
import { openDraft, test } from './support/fixtures.js';

async function finishVisit(app) {
  await app.tapControl('Next');
  await app.takeThreePhotos();
  await app.tapControl('Next');
  await app.tapControl('Complete');
  await app.emailReport();
  await app.getText('Sent').waitFor();
}

async function startVisit(app, healthAnswer) {
  await app.tapControl(/^Ana Silva/);
  await app.tapControl('New session');
  await app.takeThreePhotos();
  await app.tapControl(healthAnswer);
  await app.tapControl('Next');
}

const readLastEmailedPdf = (server) =>
  readPdf(server.mailbox.messages.at(-1).attachments[0].content);

test('a first visit takes at most 58 taps', async ({ app, api, server }) => {
  const categories = Object.keys(PRODUCT_CATEGORIES);
  for (const category of categories) {
    await api.fetchBody('POST', '/products', { category, name: `House ${category}` });
  }
  await app.signIn();
  app.tapCount = 0;

  await app.tapControl('Add client');
  await app.fillFields({ Name: 'Ana Silva', Email: 'ana@example.com' });
  await app.tapControl('Photo consent', 'checkbox');
  await app.tapControl('Save');
  await startVisit(app, 'None apply');
  await app.answerQuestions([2, 2, 2, 2, 2]);
  await app.pickChoice('Skin type', 'Oily');
  await app.tapControl('Next');
  await app.answerQuestions(ASSESSMENT.fitzAnswers);
  await app.tapControl('Confirm Type IV');
  await app.tapControl('Next');
  for (const zone of ['Forehead', 'Nose', 'Cheeks', 'Chin']) {
    await app.pickChoice(`${zone} pore shape`, 'Congested');
  }
  await app.tapControl('Next');
  await app.rateConditions({ Acne: 'Moderate' });
  await app.tapControl('Next');
  for (const category of categories) await app.tapControl(`Use House ${category}`);
  await finishVisit(app);

  expect(app.tapCount).toBeLessThanOrEqual(58);
  const { text, images } = await readLastEmailedPdf(server);
  expect(text.match(/House \w+/g)).toHaveLength(6);
  expect(new Set(await Promise.all(images.map(findMarkedQuadrant)))).toEqual(new Set(['top left']));
});

test('a return visit takes at most 30 taps', async ({ app, api, server }) => {
  const { id } = await api.createVisit(await api.createClient({ healthFlags: [] }));
  await api.fetchBody('PUT', `/plans/${id}`, { treatment: 'Signature facial' });
  await app.signIn();
  app.tapCount = 0;

  await startVisit(app, 'No changes');
  for (const finding of ['oily', 'Type IV', 'pore shapes']) {
    await app.tapControl(`Keep ${finding} (March 3)`);
  }
  await expect(app.page.getByRole('radio', { checked: true })).toHaveCount(0);
  await app.rateConditions();
  await app.tapControl('Next');
  await app.tapControl('Start from last plan');
  await finishVisit(app);

  expect(app.tapCount).toBeLessThanOrEqual(30);
  expect((await readLastEmailedPdf(server)).text).toContain('Signature facial');
  expect(await api.listRecords('sessions')).toContainEqual(
    expect.objectContaining({ keptSteps: [2, 3, 4] }),
  );
});

test('a returning practice client gets the full assessment', async ({ app, api }) => {
  const client = await api.createClient({ isPractice: true });
  await api.createVisit(client, { sessionDate: '2026-02-02' });
  await openDraft({ app, api }, { clientId: client.id, currentStep: STEP.skinType });
  await expect(app.getControl('Skin type', 'radiogroup')).toBeVisible();
});

test('the skin type is suggested but never picked', async ({ app, api }) => {
  await openDraft({ app, api }, { currentStep: STEP.skinType });
  await app.answerQuestions([0, 0]);
  await expect(app.getText('The answers suggest dry skin')).toBeVisible();
  await expect(app.getChoice('Skin type', 'Dry')).not.toBeChecked();
});

test('an unsynced draft reopens at its step with its answers', async ({ app, api, page }) => {
  await openDraft({ app, api });
  await page.route('**/api/**', (route) => route.abort());
  await app.tapControl('Next');
  await app.pickChoice('Skin type', 'Dry');
  await app.getField('Teaching notes').pressSequentially('Show the flaking');
  await app.tapControl('Save draft');
  await app.getText('Draft saved').waitFor();

  await page.goto('/sessions');
  await app.tapControl(/Ana Silva/);

  await expect(app.getChoice('Skin type', 'Dry')).toBeChecked();
  await expect(app.getField('Teaching notes')).toHaveValue('Show the flaking');
});

test('a double tap on New session makes one draft, which is offered next time', async ({
  app,
  api,
}) => {
  await app.signIn(`/clients/${(await api.createClient()).id}`);
  await app.getControl('New session').dblclick();
  await app.tapControl('Save draft');
  await expect(app.getText(/^1 session since/)).toBeVisible();

  await app.tapControl('New session');
  await expect(app.getControl('Resume draft')).toBeVisible();
});

test('the session date can be changed, but not to the future', async ({ app, api, page }) => {
  await openDraft({ app, api });
  for (const isoDate of ['2026-02-14', '2999-01-01']) {
    await app.tapControl(/^Session date/);
    await page.getByLabel('Date', { exact: true }).fill(isoDate);
    await app.tapControl('Done');
  }
  await expect(app.getText('A session can’t be dated in the future.')).toBeVisible();
  await expect(app.getText('February 14, 2026')).toBeVisible();
});

test('a completed session locks its findings but not its teaching notes', async ({ app, api }) => {
  await openDraft({ app, api }, COMPLETED_SESSION);
  await app.tapControl('Step 2: Skin type', 'tab');
  await expect(app.getChoice('Skin type', 'Dry')).toBeDisabled();
  await expect(app.getField('Teaching notes')).toBeEditable();
});

test('a session can be deleted from Review', async ({ app, api }) => {
  await openDraft({ app, api }, COMPLETED_SESSION);
  await app.tapControl('Delete session');
  await app.tapControl('Delete');
  await expect(app.getControl('New session')).toBeVisible();
  await expect.poll(() => api.listRecords('sessions')).toEqual([]);
});
