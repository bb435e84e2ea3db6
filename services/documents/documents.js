import { fromByteArray } from 'base64-js';
import pLimit from 'p-limit';
import { formatIsoDate } from '../../domain/dates.js';
import { buildHistory } from '../../domain/progress.js';
import { buildPortfolio, buildReport } from '../../domain/report.js';
import { findPreviousSession } from '../../domain/session.js';
import { UserError } from '../errors.js';
import { renderPortfolioHtml } from './portfolioHtml.js';
import { renderReportHtml } from './reportHtml.js';

const PRINT_TIMEOUT_MS = 45_000;
const LETTER_REGIONS = [
  'US',
  'CA',
  'MX',
  'PR',
  'PH',
  'CL',
  'CO',
  'CR',
  'DO',
  'GT',
  'PA',
  'SV',
  'VE',
];

// In points.
const LETTER = { width: 612, height: 792, margin: 42 };
const A4 = { width: 595, height: 842, margin: 42 };

/** Returns the ids of the visits that a report reads: its own and the previous one. */
function listReportVisitIds(store, sessionId) {
  const summary = store.getSummary(sessionId);
  const previous = findPreviousSession(store.listClientSessions(summary.clientId), summary);
  return previous ? [sessionId, previous.id] : [sessionId];
}

/** Builds client PDFs, as `{fileName, mimeType, bytes, missingPhotoCount}`. */
export function createDocuments({ device, store, loadPhoto }) {
  // Simultaneous print jobs can hang on Android.
  const runExclusive = pLimit(1);

  /** iOS prints only inline images. Returns null for a photo that cannot be loaded. */
  async function loadImageUri(photo) {
    try {
      return `data:image/jpeg;base64,${fromByteArray(await loadPhoto(photo, 'preview'))}`;
    } catch (error) {
      if (error instanceof UserError) return null;
      throw error;
    }
  }

  function createPdf(html) {
    const paper = LETTER_REGIONS.includes(device.getRegion() ?? 'US') ? LETTER : A4;
    return new Promise((resolve, reject) => {
      const rejectPrint = (cause) =>
        reject(new UserError('The PDF could not be made. Try again.', { cause }));
      const timer = setTimeout(rejectPrint, PRINT_TIMEOUT_MS);
      device.printer
        .createPdf(html, paper)
        .then(resolve, rejectPrint)
        .finally(() => clearTimeout(timer));
    });
  }

  async function printDocument(content, figures, renderHtml) {
    const photos = new Map(figures.map(({ photo }) => [photo.id, photo]));
    const uris = await Promise.all([...photos.values()].map(loadImageUri));
    const imageUris = new Map([...photos.keys()].map((id, index) => [id, uris[index]]));
    return {
      fileName: content.letterhead.fileName,
      mimeType: 'application/pdf',
      bytes: await runExclusive(createPdf, renderHtml(content, imageUris)),
      missingPhotoCount: uris.filter((uri) => uri === null).length,
    };
  }

  function loadReport(sessionId) {
    const sessionIds = listReportVisitIds(store, sessionId);
    return store.runWithVisits(sessionIds, () => {
      const [visit, previousVisit] = sessionIds.map(store.getVisit);
      return buildReport({
        profile: store.getProfile(),
        client: store.getClient(visit.session.clientId),
        visit,
        previousSession: previousVisit?.session,
      });
    });
  }

  const printReport = (report) =>
    printDocument(report, [...report.photoPairs.flat(), ...report.closeUps], renderReportHtml);

  async function printPortfolio(clientId) {
    const sessionIds = store.listClientSessions(clientId).map(({ id }) => id);
    const visits = await store.runWithVisits(sessionIds, () => sessionIds.map(store.getVisit));
    const portfolio = buildPortfolio({
      profile: store.getProfile(),
      client: store.getClient(clientId),
      history: buildHistory(visits.filter(Boolean)),
      isoDate: formatIsoDate(device.getTime()),
    });
    const figures = [...portfolio.comparisons, ...portfolio.visits].flatMap((pair) => pair.figures);
    return printDocument(portfolio, figures, renderPortfolioHtml);
  }

  return { loadReport, printReport, printPortfolio };
}
