import { listVisiblePhotos } from '../../domain/photos.js';
import { findLastDelivery } from '../../domain/reportSends.js';
import { compareSessions } from '../../domain/session.js';
import { compareStrings } from '../../domain/text.js';
import { countUnsent } from './entries.js';

// A visit is the entries of one session: the session, its plan, its photos and its sends.

export const listLiveEntries = (entries, kind) =>
  entries.filter((entry) => entry.kind === kind && entry.record);

function getPhotoState({ record, error }) {
  return { ...record, uploadState: error ? 'failed' : (record.uploadState ?? 'pending'), error };
}

/** Returns the visit as screens read it, or null while it has no session. */
export function buildVisit(entries) {
  const session = listLiveEntries(entries, 'sessions')[0]?.record;
  if (!session) return null;
  return {
    session,
    plan: listLiveEntries(entries, 'plans')[0]?.record ?? null,
    photos: listVisiblePhotos(listLiveEntries(entries, 'photos').map(getPhotoState)),
    sends: listLiveEntries(entries, 'reportSends')
      .map((entry) => entry.record)
      .sort((left, right) => compareStrings(left.updatedAt, right.updatedAt)),
  };
}

/** Returns what lists and the sync queue need. Without a session it has no `clientId`. */
export function summarizeVisit(sessionId, entries) {
  const summary = { id: sessionId, ...countUnsent(entries) };
  const visit = buildVisit(entries);
  if (!visit) return summary;
  const { clientId, sessionDate, createdAt, status } = visit.session;
  return {
    ...summary,
    clientId,
    sessionDate,
    createdAt,
    status,
    photoCount: visit.photos.length,
    isReportSent: Boolean(findLastDelivery(visit.sends)),
  };
}

/** Orders summaries from newest to oldest, then those without a session. */
export function compareSummaries(left, right) {
  if (left.clientId && right.clientId) return compareSessions(right, left);
  return Number(!left.clientId) - Number(!right.clientId);
}

export const hasUnsentWork = (summary) => summary.waitingCount + summary.failedCount > 0;
