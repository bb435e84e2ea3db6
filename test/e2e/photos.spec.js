import { expect } from '@playwright/test';
import sharp from 'sharp';
import { drawMarkedImage, findMarkedQuadrant, SMALL_JPEG } from '../support/images.js';
import { FAULTS } from '../support/testServer.js';
import { openDraft, test } from './support/fixtures.js';

// For each EXIF orientation, how an upright picture's pixels are stored.
const STORED_ORIENTATIONS = {
  1: (image) => image,
  2: (image) => image.flop(),
  3: (image) => image.rotate(180),
  4: (image) => image.flip(),
  5: (image) => image.flop().rotate(270),
  6: (image) => image.rotate(270),
  7: (image) => image.flop().rotate(90),
  8: (image) => image.rotate(90),
};

/** Waits for `count` uploads, and describes each as "format widthxheight quadrant". */
async function describeUploads({ app, api }, count) {
  await expect(app.getImages('Uploaded')).toHaveCount(count);
  const descriptions = (await api.listRecords('photos')).map(async ({ id }) => {
    const bytes = await api.fetchBody('GET', `/photos/${id}/file`);
    const { format, width, height, exif } = await sharp(bytes).metadata();
    return `${format} ${width}x${height} ${await findMarkedQuadrant(bytes)}${exif ? ' with EXIF' : ''}`;
  });
  return (await Promise.all(descriptions)).sort();
}

test('all eight EXIF orientations come in upright and without metadata', async ({ app, api }) => {
  const files = {};
  for (const [orientation, storePixels] of Object.entries(STORED_ORIENTATIONS)) {
    files[`${orientation}.jpeg`] = await storePixels(drawMarkedImage(60, 80))
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .withMetadata({ orientation: Number(orientation) })
      .jpeg()
      .toBuffer();
  }
  await openDraft({ app, api });
  await app.importFiles(files);
  expect(await describeUploads({ app, api }, 8)).toEqual(Array(8).fill('jpeg 60x80 top left'));
});

test('any ordinary picture becomes a JPEG of at most 2000 px, never enlarged', async ({
  app,
  api,
}) => {
  await openDraft({ app, api });
  await app.importFiles({
    'tiny.png': await drawMarkedImage(16, 16).png().toBuffer(),
    'wide.webp': await drawMarkedImage(300, 100).webp().toBuffer(),
    'progressive.jpeg': await drawMarkedImage(400, 500).jpeg({ progressive: true }).toBuffer(),
    'cmyk.jpeg': await drawMarkedImage(500, 600).toColorspace('cmyk').jpeg().toBuffer(),
    '48-megapixel.jpeg': await drawMarkedImage(8000, 6000).jpeg().toBuffer(),
  });
  const sizes = ['16x16', '2000x1500', '300x100', '400x500', '500x600'];
  expect(await describeUploads({ app, api }, 5)).toEqual(
    sizes.map((size) => `jpeg ${size} top left`),
  );
});

test('damaged and oversized files are named, and the others come in', async ({
  app,
  api,
  page,
}) => {
  await openDraft({ app, api });
  await app.importFiles({
    'broken.jpeg': Buffer.from('not a picture'),
    'huge.jpeg': await sharp(SMALL_JPEG)
      .resize(11_000, 10_100, { kernel: 'nearest' })
      .jpeg({ optimiseCoding: false })
      .toBuffer(),
    'good.jpeg': SMALL_JPEG,
  });
  await expect(page.getByRole('alert')).toContainText(
    /broken.jpeg was not added.*damaged.*huge.jpeg was not added.*110 megapixels/,
  );
  await expect(app.getControl('Before, front photo')).toBeVisible();
});

test('the photo limit is explained', async ({ app, api, page }) => {
  await openDraft({ app, api });
  await app.importFiles(
    Object.fromEntries(
      Array.from({ length: 10 }, (_value, index) => [`photo-${index}.jpeg`, SMALL_JPEG]),
    ),
  );
  await expect(page.getByRole('alert')).toContainText(
    'photo-9.jpeg was not added. A session holds up to 12 photos',
  );
});

test('the camera can skip angles, and saves an unmirrored 3:4 frame', async ({ app, api }) => {
  await openDraft({ app, api });
  for (const name of ['Take photos', 'Skip', 'Take left photo']) await app.tapControl(name);
  await app.getControl('Take right photo').waitFor();
  await app.tapControl('Skip');

  await expect(app.getControl('Before, left photo')).toBeVisible();
  expect(await describeUploads({ app, api }, 1)).toEqual(['jpeg 360x480 top left']);
});

test('the baseline lies over the preview until the ghost is turned off', async ({ app, api }) => {
  const client = await api.createClient();
  await api.createVisit(client, { sessionDate: '2026-02-02' });
  await openDraft({ app, api }, { clientId: client.id });
  await app.tapControl('Take photos');
  await expect(app.getImages('Ghost of visit 1')).toBeVisible();

  await app.tapControl('Ghost on');
  await app.tapControl('Ghost dim');
  await expect(app.getImages('Ghost of visit 1')).toBeHidden();
});

test('without a camera, the step says so and offers the library', async ({ app, api, page }) => {
  await page.addInitScript(() => (navigator.mediaDevices.enumerateDevices = async () => []));
  await openDraft({ app, api });
  await expect(app.getText('No camera is available')).toBeVisible();
  await expect(app.getControl('Choose from library')).toBeEnabled();
});

for (const [action, expected] of [
  ['Rotate', 'jpeg 40x30 top right'],
  ['Flip', 'jpeg 30x40 top right'],
]) {
  test(`${action} replaces the photo`, async ({ app, api }) => {
    await openDraft({ app, api });
    await app.importFiles({ 'front.jpeg': SMALL_JPEG });
    await app.tapControl('Before, front photo');
    await app.tapControl(action);
    await app.getControl(action).click({ trial: true });
    await app.tapControl('Close');
    expect(await describeUploads({ app, api }, 1)).toEqual([expected]);
  });
}

test('a refused upload shows its cause and can be retried', async ({ app, api, page, server }) => {
  await openDraft({ app, api });
  server.injectFault(FAULTS.refusal, /^POST .*file/);
  await app.importFiles({ 'front.jpeg': SMALL_JPEG });
  await app.tapControl('Upload failed');
  await expect(page.getByRole('dialog')).toContainText('Injected photo_limit');

  server.clearFault();
  await app.tapControl('Retry');
  await expect(app.getImages('Uploaded')).toHaveCount(1);
});
