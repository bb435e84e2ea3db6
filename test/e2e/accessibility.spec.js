import { expect } from '@playwright/test';
import axe from 'axe-core';
import { STEP, STEP_TITLES } from '../../domain/session.js';
import { sizes } from '../../utils/theme.js';
import { ASSESSMENT, buildConditions } from '../support/records.js';
import { openDraft, test } from './support/fixtures.js';

async function listProblems(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  const findings = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  const smallTargets = await page
    .locator('button, [role=radio], [role=checkbox], [role=tab]')
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.textContent),
      sizes.touchTarget,
    );
  return { findings, smallTargets };
}

/** Polls, because a sheet has neither its role nor its contrast until it has faded in. */
async function auditScreen(page, name) {
  await expect.poll(() => listProblems(page), name).toEqual({ findings: [], smallTargets: [] });
}

/** Taps each `[name, role]` in turn, and audits what it opens. */
async function auditPath(app, controls) {
  for (const [name, role] of controls) {
    await app.tapControl(name, role);
    if (!['Back', 'Close'].includes(name)) await auditScreen(app.page, String(name));
  }
}

test('the signed-out screens are accessible', async ({ app, page }) => {
  await page.goto('/');
  await auditPath(app, [
    ['Create account'],
    ['I already have an account'],
    ['Sign in'],
    ['Forgot password?'],
  ]);
});

test('the client screens are accessible', async ({ app, api }) => {
  const client = await api.createClient({ isPractice: true });
  await api.createVisit(client);
  await api.createUploadedPhoto(await api.createVisit(client), { phase: 'after' });
  await app.signIn();
  await auditPath(app, [
    ['Sessions', 'tab'],
    ['Clients', 'tab'],
    [/^Ana Silva/],
    ['Edit'],
    ['Back'],
  ]);
  await auditPath(app, [['After, front photo'], ['Relabel'], ['Close'], ['Close']]);
  await auditPath(app, [['Progress', 'tab'], ['Wipe', 'tab'], [/Visit 1 · Before/], ['Close']]);
  await auditPath(app, [['Profile', 'tab'], ['Update health check'], ['Close']]);
  await auditPath(app, [
    ['Timeline', 'tab'],
    ['Before and after'],
    ['Back'],
    ['Report'],
    ['Email to client'],
  ]);
});

test('the session screens are accessible', async ({ app, api }) => {
  await openDraft(
    { app, api },
    { ...ASSESSMENT, conditions: buildConditions({ acne: 'marked' }), furthestStep: STEP.review },
  );
  await auditPath(
    app,
    Object.entries(STEP_TITLES).map(([step, title]) => [`Step ${step}: ${title}`, 'tab']),
  );
  await auditPath(app, [[/^Plan/], ['Add modality'], ['Close'], ['Add Serum'], ['Close']]);
  await auditPath(app, [['Step 1: Before photos', 'tab'], ['Take photos']]);
});

test('the settings screens and the lock are accessible', async ({ app, page }) => {
  await app.signIn();
  await auditPath(app, [
    ['Settings', 'tab'],
    [/^Product library/],
    ['Add product'],
    ['Back'],
    ['Back'],
  ]);
  for (const name of [/^Report header/, /^Sync /, 'Export all data', 'Delete account']) {
    await auditPath(app, [[name], ['Back']]);
  }
  await app.tapControl('Sign out');
  await page.getByRole('dialog').waitFor();
  await auditScreen(page, 'Sign out');
  await app.tapControl('Close');

  page.once('dialog', (prompt) => prompt.accept());
  await app.tapControl('Biometric unlock', 'switch');
  await expect(app.getControl('Biometric unlock', 'switch')).toBeChecked();
  await page.reload();
  await app.getText(/^Not recognized/).waitFor();
  await auditScreen(page, 'Lock');
});
