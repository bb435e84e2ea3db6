import { CONDITIONS, SEVERITIES } from './conditions.js';
import { hasConsent } from './consent.js';
import { formatDate, formatInterval, formatLongDate } from './dates.js';
import { FITZPATRICK_TYPES } from './fitzpatrick.js';
import { describeModality } from './modalities.js';
import { ANGLES, describeSlot, findMainPhoto, listExtraPhotos, PHASES } from './photos.js';
import { PORE_SHAPES, PORE_ZONES } from './pores.js';
import { formatProductName, groupByCategory } from './products.js';
import { buildRatingSeries, findProgressPair, listCompletedVisits } from './progress.js';
import { SKIN_TYPES } from './skinType.js';
import { sanitizeFileName } from './text.js';

// This module is the allow-list for client documents: renderers receive only the fields that it
// copies by name. Never spread a record into a result.

const MAX_PORTFOLIO_VISITS = 12;
const EMPTY_PLAN = { treatment: '', modalities: [], products: [], postCare: [], postCareNotes: '' };

const REPORT_TITLE = 'Skin report';

const buildFileName = (title, client, isoDate) =>
  `${title} - ${sanitizeFileName(client.name)} - ${isoDate}.pdf`;

export const getReportFileName = (client, session) =>
  buildFileName(REPORT_TITLE, client, session.sessionDate);

function buildLetterhead(title, { profile, client }, isoDate) {
  return {
    title,
    fileName: buildFileName(title, client, isoDate),
    practitionerName: profile.displayName,
    businessName: profile.businessName,
    clientName: client.name,
    isPractice: client.isPractice,
    date: formatLongDate(isoDate),
    footer: `This assessment was made by the practitioner, ${profile.displayName}. It is not a medical diagnosis.`,
  };
}

const buildFigure = ({ id, sessionId }, caption) => ({ photo: { id, sessionId }, caption });

function buildAngleFigures(photos, angle) {
  return Object.keys(PHASES)
    .map((phase) => findMainPhoto(photos, phase, angle))
    .filter(Boolean)
    .map((photo) => buildFigure(photo, describeSlot(photo)));
}

function describeChange(severity, previousSeverity) {
  if (severity === previousSeverity) return 'No change';
  const isLower = SEVERITIES[severity].level < SEVERITIES[previousSeverity].level;
  return `${isLower ? 'Improved' : 'Up'} from ${previousSeverity}`;
}

function buildFindings(session, previousSession) {
  return {
    skinType: SKIN_TYPES[session.skinType],
    fitzpatrick: {
      label: `Type ${session.fitzType}`,
      description: FITZPATRICK_TYPES[session.fitzType].description,
    },
    poreShapes: session.pores,
    pores: Object.entries(PORE_ZONES).map(([zone, { label }]) => {
      const shape = PORE_SHAPES[session.pores[zone]];
      return { label, description: `${shape.label} (${shape.meaning.toLowerCase()})` };
    }),
    previousDate: previousSession ? formatDate(previousSession.sessionDate) : null,
    conditions: Object.entries(CONDITIONS).map(([condition, { label, descriptions }]) => {
      const { severity, notes } = session.conditions[condition];
      const previousSeverity = previousSession?.conditions[condition].severity;
      return {
        label,
        severity: SEVERITIES[severity],
        description: descriptions[severity],
        notes: notes.trim(),
        change: previousSeverity ? describeChange(severity, previousSeverity) : null,
      };
    }),
  };
}

function buildRoutine(products) {
  return groupByCategory(products)
    .filter((group) => group.products.length > 0)
    .map((group) => ({
      label: group.label,
      lines: group.products.map((line) => ({ name: formatProductName(line), usage: line.usage })),
    }));
}

/** Builds the content of a completed session's report, for the preview and for the PDF. */
export function buildReport({ profile, client, visit, previousSession }) {
  const plan = visit.plan ?? EMPTY_PLAN;
  const photos = hasConsent(client) ? visit.photos : [];
  const arePhotosWithheld = photos.length < visit.photos.length;
  return {
    letterhead: buildLetterhead(REPORT_TITLE, { profile, client }, visit.session.sessionDate),
    photoPairs: Object.keys(ANGLES)
      .map((angle) => buildAngleFigures(photos, angle))
      .filter((figures) => figures.length > 0),
    closeUps: listExtraPhotos(photos).map((photo) => buildFigure(photo, describeSlot(photo))),
    photoNote: arePhotosWithheld ? 'Photos are left out because consent was withdrawn.' : null,
    findings: buildFindings(visit.session, previousSession),
    treatment: plan.treatment.trim(),
    modalities: plan.modalities.map(describeModality).map(({ label, purpose }) => ({
      label,
      purpose,
    })),
    postCare: plan.postCare,
    postCareNotes: plan.postCareNotes.trim(),
    routine: buildRoutine(plan.products),
  };
}

/** Builds the content of a client's portfolio. `history` comes from `buildHistory`. */
export function buildPortfolio({ profile, client, history, isoDate }) {
  const visits = listCompletedVisits(history).map((visit) =>
    hasConsent(client) ? visit : { ...visit, photos: [] },
  );
  const firstRecentIndex = visits.length - (MAX_PORTFOLIO_VISITS - 1);
  return {
    letterhead: buildLetterhead('Skin portfolio', { profile, client }, isoDate),
    comparisons: Object.entries(ANGLES)
      .map(([angle, { label }]) => ({ label, pair: findProgressPair(visits, angle) }))
      .filter(({ pair }) => pair)
      .map(({ label, pair }) => ({
        title: label,
        detail: formatInterval(pair[0].sessionDate, pair[1].sessionDate),
        figures: pair.map((photo) => buildFigure(photo, formatDate(photo.sessionDate))),
      })),
    ratings: buildRatingSeries(visits),
    visits: visits
      .filter((_visit, index) => index === 0 || index >= firstRecentIndex)
      .map(({ visitNumber, session, plan, photos }) => ({
        title: `Visit ${visitNumber} · ${formatDate(session.sessionDate)}`,
        detail: plan?.treatment ?? '',
        figures: buildAngleFigures(photos, 'front'),
      })),
  };
}
