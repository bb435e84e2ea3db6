import { expect } from '@playwright/test';
import { STEP } from '../../domain/session.js';
import { ASSESSMENT, buildConditions } from '../support/records.js';
import { openDraft, openReport, test } from './support/fixtures.js';

const PLAN_DRAFT = { ...ASSESSMENT, currentStep: STEP.plan, furthestStep: STEP.review };

test('a held-back modality can be added knowingly, and Review repeats the caution', async ({
  app,
  api,
}) => {
  await openDraft(
    { app, api },
    {
      ...PLAN_DRAFT,
      conditions: buildConditions({ aging: 'moderate' }),
      currentStep: STEP.beforePhotos,
    },
  );
  await app.tapControl('Some apply');
  await app.tapControl('Pacemaker or heart condition', 'checkbox');
  await app.tapControl('Save');
  await app.tapControl('Step 6: Plan', 'tab');
  await expect(app.getControl('Modalities', 'group')).not.toContainText('Microcurrent');

  await app.tapControl('Add anyway: Microcurrent');
  await app.tapControl('Step 8: Review', 'tab');

  await expect(
    app.getText('Microcurrent is in the plan but not advised: Pacemaker or heart condition.'),
  ).toBeVisible();
});

test('an edited plan is offered the difference when findings change', async ({ app, api }) => {
  await openDraft({ app, api }, PLAN_DRAFT);
  await app.tapControl('Add modality');
  await app.fillFields({ 'Your own': 'Gua sha' });
  await app.tapControl('Add');
  await app.tapControl('Back');
  await app.pickChoice('Aging', 'Marked');
  await app.tapControl('Next');
  await expect(app.getControl('Modalities', 'group')).not.toContainText('Microcurrent');

  await app.tapControl('Apply changes');

  await expect(app.getControl('Modalities', 'group')).toContainText(/Gua sha.*Microcurrent/);
});

test('Review offers a pending difference too', async ({ app, api }) => {
  await openDraft({ app, api }, PLAN_DRAFT);
  await app.tapControl('Remove Steam');
  await app.tapControl('Back');
  await app.pickChoice('Pigmentation', 'Mild');
  await app.tapControl('Review');
  await expect(app.getText('Remove Mechanical exfoliation')).toBeVisible();
});

test('a double tap removes one modality', async ({ app, api }) => {
  await openDraft({ app, api }, PLAN_DRAFT);
  await app.getControl('Remove Steam').dblclick();
  await expect(app.getControl('Modalities', 'group')).toContainText(/^Mechanical exfoliation/);
});

test('a product line takes free text and a usage shortcut', async ({ app, api }) => {
  await openDraft({ app, api }, PLAN_DRAFT);
  await app.tapControl('Add Serum');
  await app.fillFields({ 'Product name': 'Night oil' });
  await app.pickChoice('Shortcuts', 'PM');
  await app.tapControl('Save');
  await expect(app.getControl('Night oil PM')).toBeVisible();
});

test('deleting a library product leaves it in the plans that use it', async ({ app, api }) => {
  await api.fetchBody('POST', '/products', { category: 'mask', name: 'Oat Mask' });
  await openDraft({ app, api }, PLAN_DRAFT);
  await app.tapControl('Use Oat Mask');
  await app.tapControl('Save draft');

  await app.tapControl('Settings', 'tab');
  for (const name of [/^Product library/, 'Oat Mask', 'Delete', 'Delete product']) {
    await app.tapControl(name);
  }
  await app.getText('No products yet').waitFor();
  await app.tapControl('Back');

  await app.tapControl('Sessions', 'tab');
  await app.tapControl(/Ana Silva/);
  await expect(app.getControl('Masks', 'group')).toContainText('Oat Mask');
});

test('the report says when its plan changed after it was sent', async ({ app, api }) => {
  await openReport({ app, api });
  await app.emailReport();
  await app.getText('Sent').waitFor();

  await app.tapControl('Edit plan');
  await app.fillFields({ Treatment: 'Express facial' });
  await app.tapControl('Done');

  await expect(
    app.getText('The plan or photos have changed since this report was sent.'),
  ).toBeVisible();
});
