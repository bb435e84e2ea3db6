import { CONDITIONS, SEVERITIES } from './conditions.js';
import { formatDate } from './dates.js';
import { describeSlot, findMainPhoto, PHASES } from './photos.js';
import { compareSessions, isCompleted } from './session.js';

/**
 * Builds a client's history: visits from oldest to newest, numbered from 1, with each photo
 * carrying the `sessionDate` and `visitNumber` that its caption needs.
 */
export function buildHistory(visits) {
  return [...visits]
    .sort((left, right) => compareSessions(left.session, right.session))
    .map((visit, index) => {
      const visitNumber = index + 1;
      const { sessionDate } = visit.session;
      const photos = visit.photos.map((photo) => ({ ...photo, sessionDate, visitNumber }));
      return { ...visit, visitNumber, photos };
    });
}

/** `photo` comes from a history. */
export const describePhoto = (photo) => `${describeSlot(photo)}, ${formatDate(photo.sessionDate)}`;

export const listCompletedVisits = (history) =>
  history.filter((visit) => isCompleted(visit.session));

/**
 * Returns the first and the latest before photo of `angle`, or null unless two completed sessions
 * have one. After photos would mislead, because skin is flushed right after a treatment.
 */
export function findProgressPair(history, angle) {
  const photos = listCompletedVisits(history)
    .map((visit) => findMainPhoto(visit.photos, 'before', angle))
    .filter(Boolean);
  return photos.length >= 2 ? [photos[0], photos.at(-1)] : null;
}

/** Returns one visit's before and after photo of `angle`, or null if either is missing. */
export function findVisitPair(history, sessionId, angle) {
  const photos = history.find(({ session }) => session.id === sessionId)?.photos ?? [];
  const pair = Object.keys(PHASES).map((phase) => findMainPhoto(photos, phase, angle));
  return pair.every(Boolean) ? pair : null;
}

/** Returns the photo to frame a new one by: the client's baseline, or this visit's before photo. */
export function findGhostPhoto(history, sessionId, { phase, angle }) {
  const isAfter = phase === 'after';
  return history
    .filter(({ session }) => (session.id === sessionId) === isAfter)
    .map((visit) => findMainPhoto(visit.photos, 'before', angle))
    .find(Boolean);
}

/** Returns the practitioner's ratings across completed visits: one series for each condition. */
export function buildRatingSeries(history) {
  const sessions = listCompletedVisits(history).map((visit) => visit.session);
  return {
    dates: sessions.map((session) => session.sessionDate),
    series: Object.entries(CONDITIONS).map(([condition, { label }]) => ({
      label,
      ratings: sessions.map((session) => SEVERITIES[session.conditions[condition].severity]),
    })),
  };
}

export function describeRatingScale(dates) {
  const period = `${formatDate(dates[0])} to ${formatDate(dates.at(-1))}`;
  return `The practitioner’s ratings at ${dates.length} visits, ${period}. The four lines run from none at the bottom to marked at the top.`;
}

export function describeRatingTrend(ratings) {
  const first = ratings[0].label;
  const latest = ratings.at(-1).label;
  return first === latest ? latest : `${first} to ${latest.toLowerCase()}`;
}
