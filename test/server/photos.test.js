import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { describeRefusal, test } from '../support/fixtures.js';
import { drawMarkedImage, SMALL_JPEG } from '../support/images.js';

const FULL_JPEG = await drawMarkedImage(1500, 2000).jpeg().toBuffer();

describe('a photo record', () => {
  test('is pending until its file is stored, whatever the request says', async ({ api }) => {
    const { body: photo } = await api.postPhoto(await api.createSession(), {
      uploadState: 'uploaded',
      storagePath: '/etc/hosts',
    });
    expect(photo).toMatchObject({
      uploadState: 'pending',
      storagePath: expect.stringContaining(photo.id),
    });
  });

  test('is refused for a client who never consented', async ({ api }) => {
    const client = await api.createClient({ consentAt: null });
    expect(
      describeRefusal(await api.postPhoto(await api.createSession({ clientId: client.id }))),
    ).toBe('422 consent_required');
  });

  test('is accepted after consent was withdrawn, since it may have been queued', async ({
    api,
  }) => {
    const client = await api.createClient({ consentWithdrawnAt: '2026-06-01T00:00:00.000Z' });
    expect((await api.postPhoto(await api.createSession({ clientId: client.id }))).status).toBe(
      201,
    );
  });

  test('beyond twelve is refused unless it is a replacement', async ({ api }) => {
    const session = await api.createSession();
    const [{ body: first }] = await Promise.all(
      Array.from({ length: 12 }, () => api.postPhoto(session)),
    );
    expect(describeRefusal(await api.postPhoto(session))).toBe('422 photo_limit');
    expect((await api.postPhoto(session, { replacesId: first.id })).status).toBe(201);
  });
});

describe('a photo file', () => {
  test('is returned as uploaded, and never cached', async ({ api }) => {
    const photo = await api.createUploadedPhoto(await api.createSession());
    const { body, headers } = await api.sendRequest('GET', `/photos/${photo.id}/file`);
    expect([body, headers.get('Cache-Control')]).toEqual([SMALL_JPEG, 'no-store']);
  });

  test('has an 800 px preview', async ({ api }) => {
    const photo = await api.createUploadedPhoto(await api.createSession(), {}, FULL_JPEG);
    const preview = await api.fetchBody('GET', `/photos/${photo.id}/file?size=preview`);
    expect(await sharp(preview).metadata()).toMatchObject({ width: 600, height: 800 });
  });

  test('is not changed by a second upload', async ({ api }) => {
    const photo = await api.createUploadedPhoto(await api.createSession());
    expect((await api.uploadFile(photo, FULL_JPEG)).body).toEqual(photo);
    expect(await api.fetchBody('GET', `/photos/${photo.id}/file`)).toEqual(SMALL_JPEG);
  });

  test.for([
    ['text', async () => Buffer.from('not a picture'), '415 wrong_file_type'],
    ['a PNG', () => drawMarkedImage(30, 40).png().toBuffer(), '415 wrong_file_type'],
    ['half a JPEG', async () => FULL_JPEG.subarray(0, FULL_JPEG.length / 2), '415 wrong_file_type'],
    ['4,001 px wide', () => drawMarkedImage(4001, 10).jpeg().toBuffer(), '413 too_large'],
  ])('that is %s is refused', async ([_title, createBytes, expected], { server, api }) => {
    const { body: photo } = await api.postPhoto(await api.createSession());
    expect([
      describeRefusal(await api.uploadFile(photo, await createBytes())),
      server.getFiles().size,
    ]).toEqual([expected, 0]);
  });

  test('deletes the photos that it replaces once it is stored', async ({ api }) => {
    const session = await api.createSession();
    const original = await api.createUploadedPhoto(session);
    const { body: retake } = await api.postPhoto(session, { replacesId: original.id });
    const { body: rotation } = await api.postPhoto(session, { replacesId: retake.id });
    expect(await api.listRecords('photos')).toHaveLength(3);

    await api.uploadFile(rotation);

    expect(await api.listRecords('photos')).toMatchObject([{ id: rotation.id }]);
  });

  test('does not replace a photo of another session', async ({ api }) => {
    const other = await api.createUploadedPhoto(await api.createSession());
    await api.createUploadedPhoto(await api.createSession(), { replacesId: other.id });
    expect(await api.listRecords('photos')).toHaveLength(2);
  });
});

test('the ZIP export holds the JSON, and photos named by client, date, phase and angle', async ({
  api,
}) => {
  await api.createVisit(await api.createClient({ name: '../Zoë/Silva' }));

  const files = unzipSync(await api.fetchBody('GET', '/export.zip'));

  const [jsonName, photoName] = Object.keys(files);
  expect(JSON.parse(Buffer.from(files[jsonName]))).toEqual(await api.fetchBody('GET', '/export'));
  expect(photoName).toMatch(
    /^photos\/Zoë Silva \(\w{8}\)\/2026-03-03 before front \(\w{8}\)\.jpg$/,
  );
  expect(Buffer.from(files[photoName])).toEqual(SMALL_JPEG);
});
