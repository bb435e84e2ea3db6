import { afterAll, describe, expect } from 'vitest';
import { createPrinter } from '../../dev/servers/printer.js';
import { CONDITIONS } from '../../domain/conditions.js';
import { listFreeSlots } from '../../domain/photos.js';
import { test as baseTest } from '../support/fixtures.js';
import { drawSolidJpeg } from '../support/images.js';
import { readPdf } from '../support/pdf.js';
import { ASSESSMENT, buildConditions } from '../support/records.js';
import { NETWORK, startPhone } from '../support/testPhone.js';

const MARGIN_POINTS = 42;
const printer = createPrinter();
afterAll(printer.close);

const test = baseTest.extend({
  phone: async ({ server, api: _api }, provide) =>
    provide(await startPhone(server.url, { printer })),
});

async function printReport(phone, sessionId) {
  const { documents } = phone.workspace;
  const { bytes, missingPhotoCount } = await documents.printReport(
    await documents.loadReport(sessionId),
  );
  return { ...(await readPdf(bytes)), missingPhotoCount };
}

async function addVisitWithPhotos(phone, clientId, photoCount, fields) {
  const sessionId = await phone.addSession(clientId);
  const slots = [...listFreeSlots([], 'before').slice(0, 3), ...listFreeSlots([], 'after')];
  for (const [index, slot] of slots.slice(0, photoCount).entries()) {
    await phone.addPhoto(sessionId, slot, await drawSolidJpeg({ r: 20 * index, g: 120, b: 140 }));
  }
  await phone.records.updateSession(sessionId, { ...ASSESSMENT, ...fields });
  await phone.records.completeSession(sessionId);
  return sessionId;
}

describe('the report', () => {
  test.for([1, 6, 12])(
    'with %i photos is two pages that hold them all',
    async (photoCount, { phone }) => {
      const pdf = await printReport(phone, await addVisitWithPhotos(phone, undefined, photoCount));
      expect([pdf.pages.length, pdf.images.length]).toEqual([2, photoCount]);
    },
  );

  test('has its sections in order', async ({ phone }) => {
    await phone.records.saveProfile({ businessName: 'Juniper Studio' });
    const { text } = await printReport(
      phone,
      await phone.addCompletedSession(await phone.addClient({ isPractice: true })),
    );
    const parts = [
      'Juniper Studio',
      'Dana Reyes',
      'Ana Silva',
      'Practice',
      'Oily',
      'Type IV',
      'Congested',
      'Purifying facial',
      'Post-care',
      'Purifying cleanser',
      'not a medical diagnosis',
    ];
    expect(text).toMatch(new RegExp(parts.join('.*')));
  });

  test('shows the change since the last visit', async ({ phone }) => {
    const clientId = await phone.addClient();
    await phone.addCompletedSession(clientId, {
      sessionDate: '2026-03-03',
      conditions: buildConditions({ acne: 'moderate' }),
    });
    const { text } = await printReport(phone, await phone.addCompletedSession(clientId));
    expect(text).toMatch(/Compared with your visit on Mar 3, 2026.*Improved from moderate/);
  });

  test('prints nothing private', async ({ phone }) => {
    const clientId = await phone.addClient({
      notes: 'MARKER',
      allergies: 'MARKER',
      healthFlags: ['pacemaker'],
      birthYear: 1971,
    });
    const conditions = buildConditions({ aging: 'moderate', pigmentation: 'mild' });
    const { text } = await printReport(
      phone,
      await phone.addCompletedSession(clientId, { conditions, teachingNotes: { 2: 'MARKER' } }),
    );
    expect(text).toMatch(/Massage/);
    expect(text).not.toMatch(/MARKER|1971|pacemaker|microcurrent|aggressive/i);
  });

  test('leaves photos out after consent is withdrawn, and says so', async ({ phone }) => {
    const clientId = await phone.addClient();
    const sessionId = await phone.addCompletedSession(clientId);
    await phone.records.saveClient(clientId, { consentWithdrawnAt: new Date().toISOString() });
    expect(await printReport(phone, sessionId)).toMatchObject({
      images: [],
      text: expect.stringContaining('consent was withdrawn'),
    });
  });

  test('marks a photo that cannot be downloaded', async ({ api, phone }) => {
    const session = await api.createVisit(await api.createClient());
    await phone.sync();
    phone.injectFault(NETWORK.offline);
    expect(await printReport(phone, session.id)).toMatchObject({
      missingPhotoCount: 1,
      text: expect.stringContaining('Photo not available'),
    });
  });

  test.for([
    ['US', 792],
    ['GB', 842],
  ])('in region %s is %i points high', async ([region, expected], { phone }) => {
    phone.device.getRegion = () => region;
    const { pages } = await printReport(phone, await phone.addCompletedSession());
    expect(pages[0].height).toBeCloseTo(expected, -0.5);
  });

  test('holds extreme text without clipping, markup or a blank page', async ({ phone }) => {
    const name = `<b>"Zoë" & Дарья</b> 陈 🌸 ${'W'.repeat(80)}`.slice(0, 80);
    const notes =
      `${'W'.repeat(300)} <img src=x> ${'A long remark. '.repeat(120)}`.slice(0, 1996) + ' END';
    const conditions = Object.fromEntries(
      Object.keys(CONDITIONS).map((condition) => [condition, { severity: 'marked', notes }]),
    );
    await phone.records.saveProfile({ displayName: name, businessName: name });

    const pdf = await printReport(
      phone,
      await addVisitWithPhotos(phone, await phone.addClient({ name }), 12, { conditions }),
    );

    expect(pdf.text).toContain('<b>"Zoë" & Дарья</b>');
    expect([pdf.text.match(/END/g).length, pdf.images.length]).toEqual([5, 12]);
    expect(
      pdf.pages.filter(
        (page) => page.text.length < 50 || page.rightmostTextEdge > page.width - MARGIN_POINTS + 1,
      ),
    ).toEqual([]);
  });
});

test('the portfolio tells the story from first to latest, with nothing private', async ({
  phone,
}) => {
  const clientId = await phone.addClient({ notes: 'MARKER' });
  await addVisitWithPhotos(phone, clientId, 6, {
    sessionDate: '2026-01-06',
    conditions: buildConditions({ acne: 'marked' }),
  });
  await addVisitWithPhotos(phone, clientId, 6, {
    sessionDate: '2026-03-03',
    teachingNotes: { 3: 'MARKER' },
  });

  const pdf = await readPdf((await phone.workspace.documents.printPortfolio(clientId)).bytes);

  expect(pdf.text).toMatch(
    /Dana Reyes.*8 weeks apart.*Marked to none.*Visit 1.*Deep cleanse.*Visit 2/,
  );
  expect([pdf.images.length, pdf.text.includes('MARKER')]).toEqual([4, false]);
});
