import { expect } from '@playwright/test';
import { SMALL_JPEG } from '../support/images.js';
import { readPdf } from '../support/pdf.js';
import { buildConditions } from '../support/records.js';
import { test } from './support/fixtures.js';

/** Opens a client with two visits, eight weeks apart. The second also has an after photo. */
async function openClient({ app, api }) {
  const client = await api.createClient();
  await api.createVisit(client, {
    sessionDate: '2026-01-06',
    conditions: buildConditions({ acne: 'marked' }),
  });
  await api.createUploadedPhoto(await api.createVisit(client), { phase: 'after' });
  await app.signIn(`/clients/${client.id}`);
}

const getTiles = (page) => page.getByRole('button', { name: /^(Before|After), .* photo$/ });
const measureWidths = (locator) =>
  locator.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().width),
  );

test('the grid groups by visit, newest first, and filters by phase', async ({ app, api, page }) => {
  await openClient({ app, api });
  await expect(app.getText(/^\w+ \d, 2026$/)).toHaveText(['March 3, 2026', 'January 6, 2026']);
  await expect(getTiles(page)).toHaveText(['Before', 'After', 'Before']);
  await app.tapControl('After', 'checkbox');
  await expect(getTiles(page)).toHaveText(['After']);
});

test('a long portfolio mounts only the photos near the screen', async ({ app, api, page }) => {
  const client = await api.createClient();
  await Promise.all(Array.from({ length: 40 }, () => api.createVisit(client)));
  await app.signIn(`/clients/${client.id}`);
  await getTiles(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(app.getText('Visit 1')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await getTiles(page).count()).toBeLessThan(20);
});

test('the viewer pages by swipe and by button, within one client', async ({ app, api, page }) => {
  await api.createVisit(await api.createClient({ name: 'Someone Else' }));
  await openClient({ app, api });
  await getTiles(page).first().click();
  await expect(app.getText('1 of 3')).toBeVisible();

  await app.dragHorizontally(page.getByTestId('photo-stage'), -150);
  await expect(app.getControl('After, front', 'heading')).toBeVisible();
  await app.tapControl('Next photo');
  await expect(app.getText('Visit 1 · January 6, 2026')).toBeVisible();
  await expect(app.getControl('Next photo')).toBeDisabled();
});

test('the viewer relabels a photo', async ({ app, api }) => {
  await openClient({ app, api });
  await app.tapControl('After, front photo');
  await app.tapControl('Relabel');
  await app.pickChoice('Angle', 'Right');
  await app.tapControl('Save');
  await expect(app.getControl('After, right', 'heading')).toBeVisible();
});

test('the viewer shares a photo', async ({ app, api }) => {
  await openClient({ app, api });
  await app.tapControl('After, front photo');
  expect(await app.shareFile('Share')).toEqual({
    name: '2026-03-03 after front.jpg',
    bytes: SMALL_JPEG,
  });
});

test('the viewer deletes a photo and moves to the next', async ({ app, api }) => {
  await openClient({ app, api });
  for (const name of ['After, front photo', 'Delete', 'Delete photo']) await app.tapControl(name);
  await expect(app.getText('2 of 2')).toBeVisible();
  await expect.poll(() => api.listRecords('photos')).toHaveLength(2);
});

test.describe('progress', () => {
  test.beforeEach(async ({ app, api }) => {
    await openClient({ app, api });
    await app.tapControl('Progress', 'tab');
    await expect(app.getImages(/^Before, front/)).toHaveCount(2);
  });

  test('shows the interval and the ratings', async ({ app }) => {
    await expect(app.getText('8 weeks apart')).toBeVisible();
    await expect(app.getImages('Acne: Marked, None')).toBeVisible();
  });

  test('asks for another session for an angle without two photos', async ({ app }) => {
    await app.pickChoice('Angle', 'Left');
    await expect(app.getText('Add another session to compare')).toBeVisible();
  });

  test('zooms both sides together', async ({ app }) => {
    const [width] = await measureWidths(app.getImages(/^Before, front/));
    await app.tapControl('Zoom in');
    await expect
      .poll(() => measureWidths(app.getImages(/^Before, front/)))
      .toEqual(Array(2).fill(expect.closeTo(width * 2.5, 0)));
  });

  test('has a wipe that follows a drag', async ({ app, page }) => {
    await app.tapControl('Wipe', 'tab');
    await page.getByTestId('comparison').hover();
    const getHandleX = async () => (await page.getByTestId('wipe-handle').boundingBox()).x;
    const startX = await getHandleX();
    await app.dragHorizontally(page.getByTestId('comparison'), 100);
    await expect.poll(getHandleX).toBeGreaterThan(startX + 60);
  });

  test('lets either side be any photo', async ({ app }) => {
    await app.tapControl(/Visit 1 · Before/);
    await app.pickChoice('Visit', 'Mar 3, 2026');
    await app.tapControl('After, front, Mar 3, 2026');
    await expect(app.getText('Same day')).toBeVisible();
  });

  test('shares the portfolio as a PDF', async ({ app }) => {
    const { bytes } = await app.shareFile('Share portfolio PDF');
    expect((await readPdf(bytes)).text).toMatch(/Ana Silva.*First and latest/);
  });
});

test('the timeline opens the before and after pair of one session', async ({ app, api }) => {
  await openClient({ app, api });
  await app.tapControl('Timeline', 'tab');
  await app.tapControl('Before and after');
  await expect(app.getImages(/front, Mar 3, 2026$/)).toHaveCount(2);
});

test('offline, a photo that is not on the phone says so until it can be downloaded', async ({
  app,
  api,
  context,
  page,
}) => {
  await api.createVisit(await api.createClient());
  await app.signIn();
  await context.setOffline(true);
  await app.tapControl(/^Ana Silva/);
  await expect(app.getText('Not on this phone')).toBeVisible();

  await context.setOffline(false);
  await expect(getTiles(page).locator('img')).toBeVisible();
});

test('withdrawing consent hides the photos and offers to delete them', async ({
  app,
  api,
  page,
}) => {
  await openClient({ app, api });
  await app.tapControl('Edit');
  await app.tapControl('Photo consent', 'checkbox');
  await app.tapControl('Save');
  await app.tapControl('Keep them hidden');
  await expect(app.getText(/hides 3 photos/)).toBeVisible();
  await expect(getTiles(page)).toHaveCount(0);

  await app.tapControl('Delete hidden photos');
  await app.tapControl('Delete photos');
  await expect.poll(() => api.listRecords('photos')).toEqual([]);
});
